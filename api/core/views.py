from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.selectors import is_database_reachable, is_redis_reachable
from core.serializers import HealthSerializer


class PublicAPIView(APIView):
    permission_classes = [AllowAny]

    def perform_authentication(self, request: Request) -> None:
        """Authenticate only when `request.user` is read, so that a stale token is ignored."""


class HealthView(PublicAPIView):
    @extend_schema(
        operation_id="get_health", auth=[], responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """Report which services are reachable. Uploads work without Redis, so it stays 200."""
        health = {"redis": is_redis_reachable(), "database": is_database_reachable()}
        return Response(
            HealthSerializer(health).data,
            status.HTTP_200_OK if health["database"] else status.HTTP_503_SERVICE_UNAVAILABLE,
        )
