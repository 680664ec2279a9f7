import json
import re

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)

from core.error_handlers import format_error
from core.errors import PayloadTooLarge


class BodyLimitMiddleware:
    """Answers 413 to an oversized body, which Django would spool to disk before authentication.

    The keys of `max_bytes_by_path` are regular expressions that match a whole path.
    """

    def __init__(
        self,
        application: ASGI3Application,
        *,
        default_max_bytes: int,
        max_bytes_by_path: dict[str, int],
    ) -> None:
        self.application = application
        self.default_max_bytes = default_max_bytes
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        max_bytes = self.get_max_bytes(scope["path"])
        content_length = int(dict(scope["headers"]).get(b"content-length", 0))
        try:
            _check_size(content_length, max_bytes)
            await self.application(scope, _limit_receive(receive, max_bytes), send)
        except PayloadTooLarge as error:
            await _send_error(send, error)

    def get_max_bytes(self, path: str) -> int:
        for pattern, max_bytes in self.max_bytes_by_path.items():
            if re.fullmatch(pattern, path):
                return max_bytes
        return self.default_max_bytes


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise PayloadTooLarge(f"The request body exceeds {max_bytes} bytes.")


def _limit_receive(receive: ASGIReceiveCallable, max_bytes: int) -> ASGIReceiveCallable:
    """Count the received bytes, since a chunked request has no Content-Length."""
    byte_count = 0

    async def receive_within_limit() -> ASGIReceiveEvent:
        nonlocal byte_count
        message = await receive()
        if message["type"] == "http.request":
            byte_count += len(message.get("body", b""))
            _check_size(byte_count, max_bytes)
        return message

    return receive_within_limit


async def _send_error(send: ASGISendCallable, error: PayloadTooLarge) -> None:
    body = json.dumps(format_error(error)).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send(
        {
            "type": "http.response.start",
            "status": error.status_code,
            "headers": headers,
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": body, "more_body": False})
