from functools import cache
from typing import Any, Self

from redis import ConnectionPool


class SharedConnectionPool(ConnectionPool):
    """One pool per process. Under ASGI, Django's cache would build one for each request."""

    @classmethod
    @cache
    def from_url(cls, url: str, **options: Any) -> Self:
        return super().from_url(url, **options)
