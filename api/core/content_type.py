from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, Scope


class BareContentTypeMiddleware:
    """Removes the parameters of Content-Type, because every body is UTF-8 JSON or a JPEG.

    DRF would decode the body with any Python codec that `charset` names, and Django raises on a
    malformed parameter before its own error handling starts.
    """

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        if scope["type"] == "http":
            scope = scope.copy()
            scope["headers"] = [
                (name, value.partition(b";")[0] if name == b"content-type" else value)
                for name, value in scope["headers"]
            ]
        await self.application(scope, receive, send)
