from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicAPIView
from users.models import User
from users.serializers.sessions import RefreshTokenSerializer, SignInSerializer, TokenPairSerializer
from users.services.sessions import refresh_session, revoke_session
from users.tokens import TokenPair


def create_sign_in_response(user: User, token_pair: TokenPair) -> Response:
    return Response(SignInSerializer({**asdict(token_pair), "profile": user}).data)


class RefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refresh_session",
        auth=[],
        request=RefreshTokenSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Rotate the refresh token. Until its successor is used, a replay returns the same one."""
        token_pair = refresh_session(**RefreshTokenSerializer.parse_data(request.data))
        return Response(TokenPairSerializer(token_pair).data)


class SignOutView(PublicAPIView):
    @extend_schema(
        operation_id="revoke_session",
        auth=[],
        request=RefreshTokenSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Revoke the session's refresh and access tokens."""
        revoke_session(**RefreshTokenSerializer.parse_data(request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
