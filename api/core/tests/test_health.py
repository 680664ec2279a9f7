from unittest.mock import patch

from django.db import OperationalError
from redis import RedisError


def test_health_reports_reachable_services(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": True})


def test_health_stays_200_without_redis(anonymous_client):
    with patch("core.selectors.cache.get", side_effect=RedisError):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


def test_health_returns_503_without_database(anonymous_client):
    with patch("core.selectors.connection.cursor", side_effect=OperationalError):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": False, "redis": True})
