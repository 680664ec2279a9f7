from uuid import UUID

import webauthn
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound
from webauthn.helpers import bytes_to_base64url, structs
from webauthn.helpers.exceptions import WebAuthnException

from users.errors import DuplicatePasskey, InvalidPasskey, UnknownPasskey
from users.models import Passkey, User
from users.selectors import lock_user
from users.services.passkey_challenges import (
    CHALLENGE_LIFETIME,
    consume_challenge,
    create_challenge,
)

CEREMONY_TIMEOUT_MS = int(CHALLENGE_LIFETIME.total_seconds() * 1000)
# WebAuthn's limit, which py_webauthn does not check.
MAX_CREDENTIAL_ID_BYTES = 1023


@transaction.atomic
def create_registration_options(*, user: User) -> structs.PublicKeyCredentialCreationOptions:
    return webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_RP_ID,
        rp_name="Clearfathom",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=create_challenge(user=lock_user(user.id)),
        timeout=CEREMONY_TIMEOUT_MS,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id))
            for passkey in user.passkeys.all()
        ],
    )


def create_authentication_options() -> structs.PublicKeyCredentialRequestOptions:
    return webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_RP_ID,
        challenge=create_challenge(user=None),
        timeout=CEREMONY_TIMEOUT_MS,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )


def register_passkey(*, user: User, credential: structs.RegistrationCredential) -> Passkey:
    challenge = consume_challenge(user=user, client_data_json=credential.response.client_data_json)
    try:
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_RP_ID,
            expected_origin=_get_expected_origins(),
            require_user_verification=True,
        )
    except WebAuthnException as error:
        raise InvalidPasskey from error
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidPasskey

    with transaction.atomic():
        passkey, is_created = Passkey.objects.get_or_create(
            credential_id=registration.credential_id,
            defaults={
                "user": lock_user(user.id),
                "public_key": registration.credential_public_key,
                "sign_count": registration.sign_count,
            },
        )
    if not is_created:
        raise DuplicatePasskey
    return passkey


def authenticate_passkey(*, credential: structs.AuthenticationCredential) -> User:
    challenge = consume_challenge(user=None, client_data_json=credential.response.client_data_json)
    # The signature does not cover userHandle, so only the credential id identifies the user.
    passkey = Passkey.objects.select_related("user").filter(credential_id=credential.raw_id).first()
    if passkey is None:
        raise UnknownPasskey
    try:
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_RP_ID,
            expected_origin=_get_expected_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    # A malformed public key passes registration, and raises ValueError or TypeError here.
    except (WebAuthnException, ValueError, TypeError) as error:
        raise InvalidPasskey from error
    Passkey.objects.filter(id=passkey.id).update(
        sign_count=authentication.new_sign_count, last_used_at=timezone.now()
    )
    return passkey.user


def delete_passkey(*, user: User, passkey_id: UUID) -> None:
    deleted_count, _ = user.passkeys.filter(id=passkey_id).delete()
    if deleted_count == 0:
        raise NotFound


def _get_expected_origins() -> list[str]:
    """iOS reports the web origin; Android reports the hash of the app's signing certificate."""
    android_origins = [
        "android:apk-key-hash:" + bytes_to_base64url(bytes.fromhex(fingerprint.replace(":", "")))
        for fingerprint in settings.ANDROID_CERT_FINGERPRINTS
    ]
    return [settings.PASSKEY_WEB_ORIGIN, *android_origins]
