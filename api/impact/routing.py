from django.urls import path

from impact.consumers import LiveEventConsumer

websocket_urlpatterns = [path("ws", LiveEventConsumer.as_asgi())]
