"""Stored passkeys, and the members of WebAuthn's credential JSON that verification reads."""

from typing import Any

from rest_framework import serializers
from webauthn.helpers import structs

from core.fields import StrictCharField
from core.serializers import CamelCaseSerializer
from users.serializers.fields import Base64UrlField, LiteralField
from users.serializers.passkey_options import AUTHENTICATION, REGISTRATION


class PasskeySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField(allow_null=True)


class AuthenticatorResponseSerializer(CamelCaseSerializer):
    # WebAuthn's spelling, which camelCase conversion cannot produce.
    clientDataJSON = Base64UrlField(source="client_data_json")  # noqa: N815


class AttestationSerializer(AuthenticatorResponseSerializer):
    attestation_object = Base64UrlField()


class AssertionSerializer(AuthenticatorResponseSerializer):
    authenticator_data = Base64UrlField()
    signature = Base64UrlField()


class CredentialSerializer(CamelCaseSerializer):
    id = StrictCharField()
    raw_id = Base64UrlField()
    type = LiteralField("public-key")


class RegistrationCredentialSerializer(CredentialSerializer):
    response = AttestationSerializer()

    def validate(self, attrs: dict[str, Any]) -> structs.RegistrationCredential:
        response = structs.AuthenticatorAttestationResponse(**attrs["response"])
        return structs.RegistrationCredential(attrs["id"], attrs["raw_id"], response)


class AuthenticationCredentialSerializer(CredentialSerializer):
    response = AssertionSerializer()

    def validate(self, attrs: dict[str, Any]) -> structs.AuthenticationCredential:
        response = structs.AuthenticatorAssertionResponse(**attrs["response"])
        return structs.AuthenticationCredential(attrs["id"], attrs["raw_id"], response)


class PasskeyRegistrationSerializer(CamelCaseSerializer):
    ceremony = LiteralField(REGISTRATION)
    credential = RegistrationCredentialSerializer()


class PasskeyAuthenticationSerializer(CamelCaseSerializer):
    ceremony = LiteralField(AUTHENTICATION)
    credential = AuthenticationCredentialSerializer()
