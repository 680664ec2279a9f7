from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin

from core.transactions import release_connection


class ReleaseConnectionMiddleware(MiddlewareMixin):
    """Releases the connection before the response is sent: slow clients would exhaust the pool."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        release_connection()
        return response


class NoStoreMiddleware(MiddlewareMixin):
    """Defaults Cache-Control to no-store, because Android's HTTP client caches responses."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.setdefault("Cache-Control", "no-store")
        return response
