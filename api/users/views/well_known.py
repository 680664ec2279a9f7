"""The files with which iOS and Android associate the app with the passkey domain."""

from django.conf import settings
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicAPIView


class AppleAssociationView(PublicAPIView):
    schema = None

    def get(self, request: Request) -> Response:
        return Response({"webcredentials": {"apps": [settings.IOS_APP_ID]}})


class AndroidAssetLinksView(PublicAPIView):
    schema = None

    def get(self, request: Request) -> Response:
        statement = {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.ANDROID_PACKAGE_NAME,
                "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
            },
        }
        return Response([statement])
