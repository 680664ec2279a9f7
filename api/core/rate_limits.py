"""Fixed-window rate limits on atomic cache counters. DRF's throttles lose concurrent requests."""

import hashlib
import time

from django.conf import settings
from django.core.cache import cache
from redis import RedisError
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.errors import ServiceUnavailable


def get_client_ip(request: Request) -> str:
    """Return the client's address, trusting only NUM_PROXIES entries of X-Forwarded-For."""
    return BaseThrottle().get_ident(request)


def enforce_rate_limit(*, scope: str, identity: str) -> None:
    """Count one request by `identity`, and raise Throttled above RATE_LIMITS[scope]."""
    identity_hash = hashlib.sha256(identity.encode()).hexdigest()
    for max_request_count, window in settings.RATE_LIMITS[scope]:
        window_seconds = int(window.total_seconds())
        window_index, elapsed_seconds = divmod(int(time.time()), window_seconds)
        key = f"rate:{scope}:{identity_hash}:{window_seconds}:{window_index}"
        if _increment_counter(key, timeout_seconds=2 * window_seconds) > max_request_count:
            raise Throttled(wait=window_seconds - elapsed_seconds)


def _increment_counter(key: str, *, timeout_seconds: int) -> int:
    try:
        cache.add(key, 0, timeout_seconds)
        return cache.incr(key)
    except RedisError as error:
        raise ServiceUnavailable from error
