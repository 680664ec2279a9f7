from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.rate_limits import enforce_rate_limit, get_client_ip
from core.serializers import CamelCaseSerializer
from core.views import PublicAPIView
from users.authentication import get_request_user
from users.serializers.passkey_options import (
    REGISTRATION,
    AuthenticationCeremonySerializer,
    PasskeyCeremonySerializer,
    RegistrationCeremonySerializer,
)
from users.serializers.passkeys import (
    PasskeyAuthenticationSerializer,
    PasskeyRegistrationSerializer,
    PasskeySerializer,
)
from users.serializers.sessions import SignInSerializer
from users.services import passkeys
from users.services.sessions import start_session
from users.views.sessions import create_sign_in_response


def _create_union(name: str, *members: type[CamelCaseSerializer]) -> PolymorphicProxySerializer:
    return PolymorphicProxySerializer(name, list(members), resource_type_field_name=None)


class PasskeyOptionsView(PublicAPIView):
    @extend_schema(
        operation_id="create_passkey_options",
        request=PasskeyCeremonySerializer,
        responses=_create_union(
            "PasskeyOptions", RegistrationCeremonySerializer, AuthenticationCeremonySerializer
        ),
    )
    def post(self, request: Request) -> Response:
        """Start a ceremony. Registration needs a bearer token; authentication ignores it."""
        body = PasskeyCeremonySerializer.parse_data(request.data)
        enforce_rate_limit(scope="passkey_options_ip", identity=get_client_ip(request))
        if body["ceremony"] == REGISTRATION:
            body["options"] = passkeys.create_registration_options(user=get_request_user(request))
            return Response(RegistrationCeremonySerializer(body).data)
        body["options"] = passkeys.create_authentication_options()
        return Response(AuthenticationCeremonySerializer(body).data)


class PasskeyVerifyView(PublicAPIView):
    @extend_schema(
        operation_id="verify_passkey",
        request=_create_union(
            "PasskeyVerify", PasskeyRegistrationSerializer, PasskeyAuthenticationSerializer
        ),
        responses=_create_union("PasskeyVerifyResult", PasskeySerializer, SignInSerializer),
    )
    def post(self, request: Request) -> Response:
        """Finish a ceremony. Registration returns a Passkey, and authentication a SignIn."""
        if PasskeyCeremonySerializer.parse_data(request.data)["ceremony"] == REGISTRATION:
            return _finish_registration(request)
        return _finish_authentication(request)


def _finish_registration(request: Request) -> Response:
    user = get_request_user(request)
    credential = PasskeyRegistrationSerializer.parse_data(request.data)["credential"]
    passkey = passkeys.register_passkey(user=user, credential=credential)
    return Response(PasskeySerializer(passkey).data)


def _finish_authentication(request: Request) -> Response:
    credential = PasskeyAuthenticationSerializer.parse_data(request.data)["credential"]
    user = passkeys.authenticate_passkey(credential=credential)
    return create_sign_in_response(user, start_session(user=user))
