from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from core.rate_limits import get_client_ip
from core.views import PublicAPIView
from users.emails import select_language
from users.serializers.email_codes import EmailStartSerializer, EmailVerifySerializer
from users.serializers.sessions import SignInSerializer
from users.services.email_codes import authenticate_email_code
from users.services.email_delivery import send_email_code
from users.services.sessions import start_session
from users.views.sessions import create_sign_in_response


class EmailStartView(PublicAPIView):
    @extend_schema(
        operation_id="send_email_code",
        auth=[],
        parameters=[
            OpenApiParameter(
                "Accept-Language",
                location=OpenApiParameter.HEADER,
                description="The message's language: en (the default), es, fr or id.",
            )
        ],
        request=EmailStartSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Send a sign-in code. Known and unknown addresses get the same response."""
        send_email_code(
            email=EmailStartSerializer.parse_data(request.data)["email"],
            language=select_language(request.headers.get("Accept-Language", "")),
            client_ip=get_client_ip(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailVerifyView(PublicAPIView):
    @extend_schema(
        operation_id="verify_email_code",
        auth=[],
        request=EmailVerifySerializer,
        responses=SignInSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a session. The first sign-in creates the profile."""
        user = authenticate_email_code(**EmailVerifySerializer.parse_data(request.data))
        return create_sign_in_response(user, start_session(user=user))
