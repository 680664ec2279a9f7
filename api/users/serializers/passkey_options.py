"""WebAuthn's PublicKeyCredentialCreationOptionsJSON and PublicKeyCredentialRequestOptionsJSON."""

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from users.serializers.fields import Base64UrlField, LiteralField

REGISTRATION = "registration"
AUTHENTICATION = "authentication"


class PasskeyCeremonySerializer(CamelCaseSerializer):
    ceremony = serializers.ChoiceField([REGISTRATION, AUTHENTICATION])


class PasskeyRelyingPartySerializer(CamelCaseSerializer):
    id = serializers.CharField()
    name = serializers.CharField()


class PasskeyUserSerializer(CamelCaseSerializer):
    id = Base64UrlField()
    name = serializers.CharField()
    display_name = serializers.CharField()


class PasskeyAlgorithmSerializer(CamelCaseSerializer):
    type = LiteralField("public-key")
    alg = serializers.IntegerField()


class PasskeyDescriptorSerializer(CamelCaseSerializer):
    type = LiteralField("public-key")
    id = Base64UrlField()


class AuthenticatorSelectionSerializer(CamelCaseSerializer):
    resident_key = LiteralField("required")
    require_resident_key = serializers.BooleanField()
    user_verification = LiteralField("required")


class RegistrationOptionsSerializer(CamelCaseSerializer):
    rp = PasskeyRelyingPartySerializer()
    user = PasskeyUserSerializer()
    challenge = Base64UrlField()
    pub_key_cred_params = PasskeyAlgorithmSerializer(many=True)
    timeout = serializers.IntegerField()
    exclude_credentials = PasskeyDescriptorSerializer(many=True)
    authenticator_selection = AuthenticatorSelectionSerializer()
    attestation = LiteralField("none")


class AuthenticationOptionsSerializer(CamelCaseSerializer):
    rp_id = serializers.CharField()
    challenge = Base64UrlField()
    timeout = serializers.IntegerField()
    user_verification = LiteralField("required")


class RegistrationCeremonySerializer(CamelCaseSerializer):
    ceremony = LiteralField(REGISTRATION)
    options = RegistrationOptionsSerializer()


class AuthenticationCeremonySerializer(CamelCaseSerializer):
    ceremony = LiteralField(AUTHENTICATION)
    options = AuthenticationOptionsSerializer()
