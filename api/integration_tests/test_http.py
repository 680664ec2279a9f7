import contextlib

import requests

PLAIN_HTTP = {"X-Forwarded-Proto": "http"}


def test_plain_http_redirects_to_https(first_api):
    response = first_api.send_request("GET", "/account", headers=PLAIN_HTTP)

    assert response.headers["Location"] == f"https://{first_api.address}/account"


def test_health_answers_over_plain_http(first_api):
    response = first_api.send_request("GET", "/health", headers=PLAIN_HTTP)

    assert response.json() == {"database": True, "redis": True}


def test_oversized_chunked_body_returns_413_without_token(first_api):
    chunks = (bytes(100_000) for _ in range(3))

    assert first_api.send_request("PATCH", "/account", data=chunks).status_code == 413


def test_aborted_requests_do_not_exhaust_connection_pool(first_api, session):
    for timeout_ms in range(1, 41):
        with contextlib.suppress(requests.RequestException):
            first_api.send_request(
                "GET", "/account/export", session=session, timeout=timeout_ms / 1000
            )

    assert first_api.send_request("GET", "/account", session=session).status_code == 200
