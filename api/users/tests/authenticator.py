import hashlib
import json
import secrets
from typing import Any

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_DATA_FLAG = 0x40


class SoftwareAuthenticator:
    """A WebAuthn authenticator that holds one ES256 credential."""

    def __init__(self, origin: str | None = None) -> None:
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = origin or settings.PASSKEY_WEB_ORIGIN
        self.flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG
        # Synced passkeys always report 0.
        self.sign_count = 0

    def create_credential(self, options: dict[str, Any]) -> dict[str, Any]:
        authenticator_data = (
            self._encode_authenticator_data(options["rp"]["id"], self.flags | ATTESTED_DATA_FLAG)
            + bytes(16)  # AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + self._encode_cose_key()
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._encode_credential(
            clientDataJSON=self._encode_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_assertion(self, options: dict[str, Any]) -> dict[str, Any]:
        client_data = self._encode_client_data("webauthn.get", options)
        authenticator_data = self._encode_authenticator_data(options["rpId"], self.flags)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._encode_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def _encode_client_data(self, ceremony_type: str, options: dict[str, Any]) -> bytes:
        data = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def _encode_authenticator_data(self, rp_id: str, flags: int) -> bytes:
        rp_id_hash = hashlib.sha256(rp_id.encode()).digest()
        return rp_id_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def _encode_cose_key(self) -> bytes:
        point = self.private_key.public_key().public_numbers()
        # kty EC2, alg ES256, crv P-256, x, y
        return encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})

    def _encode_credential(self, **response: bytes) -> dict[str, Any]:
        return {
            "id": bytes_to_base64url(self.credential_id),
            "rawId": bytes_to_base64url(self.credential_id),
            "type": "public-key",
            "clientExtensionResults": {},
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
