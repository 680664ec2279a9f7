from unittest.mock import patch

import pytest

from core.tests.helpers import get_errors


def patch_raw_body(client, body, content_type="application/json"):
    return client.generic("PATCH", "/account", body, content_type=content_type)


def test_unknown_path_returns_json_404(anonymous_client):
    response = anonymous_client.get("/account/")

    assert response.status_code == 404
    assert response.json() == {
        "type": "client_error",
        "errors": [{"code": "not_found", "detail": "Not found.", "attr": None}],
    }


def test_disallowed_host_returns_json_400(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.org"]

    response = anonymous_client.get("/health")

    assert (response.status_code, get_errors(response)) == (400, [(None, "parse_error")])


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe", id="not UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b"null", id="null"),
        pytest.param(b"[]", id="array"),
        pytest.param(rb'{"units": "\ud800"}', id="echoed lone surrogate"),
        pytest.param(rb'{"displayName": "\u0000"}', id="NUL"),
    ],
)
def test_invalid_body_returns_400(user_client, body):
    assert patch_raw_body(user_client, body).status_code == 400


def test_json_body_over_256_kb_returns_413(user_client):
    response = user_client.patch("/account", {"displayName": "x" * 256 * 1024})

    assert (response.status_code, get_errors(response)) == (413, [(None, "payload_too_large")])


def test_non_json_body_returns_415(user_client):
    assert patch_raw_body(user_client, "metric", "text/plain").status_code == 415


def test_query_string_with_1001_parameters_returns_400(user_client):
    assert user_client.get("/taxa?" + "q=a&" * 1001).status_code == 400


def test_unhandled_exception_returns_500_without_its_message(user_client):
    user_client.raise_request_exception = False

    with patch("account.views.list_passkeys", side_effect=RuntimeError("internal state")):
        response = user_client.get("/account/passkeys")

    assert (response.status_code, get_errors(response)) == (500, [(None, "error")])
    assert b"internal state" not in response.content
