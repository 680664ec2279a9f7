from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from impact.consumers import LiveEventConsumer

# django-stubs types path() for HTTP views only, and Channels passes it ASGI applications.
websocket_urlpatterns: list[Any] = [
    path("ws", LiveEventConsumer.as_asgi()),  # type: ignore[arg-type]
    # URLRouter raises, and the handshake answers 500, when no pattern matches.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
