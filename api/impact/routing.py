from typing import Any

from django.urls import path

from impact.consumers import LiveEventConsumer

# django-stubs types path() for HTTP views only, and Channels passes it ASGI applications.
websocket_urlpatterns: list[Any] = [
    path("ws", LiveEventConsumer.as_asgi()),  # type: ignore[arg-type]
]
