from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

from core.transactions import release_connection

GetResponse = Callable[[HttpRequest], HttpResponseBase]


class ReleaseConnectionMiddleware:
    """Releases the connection before the response is sent: slow clients would exhaust the pool."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        release_connection()
        return response


class NoStoreMiddleware:
    """Defaults Cache-Control to no-store, because Android's HTTP client caches responses."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response
