from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError
from redis import RedisError

from core.tests.helpers import get_errors
from users.models import EmailChallenge, User
from users.tests.email_requests import post_start, request_code

pytestmark = pytest.mark.django_db


def exhaust_ip_limit():
    for index in range(200):
        assert post_start(f"member{index}@example.org").status_code == 204


def test_start_returns_same_response_for_known_and_unknown_address(user):
    responses = [post_start(user.email), post_start("unknown@example.org")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_start_creates_no_user():
    post_start()

    assert not User.objects.exists()


def test_start_normalizes_recipient(mailoutbox):
    post_start("  Maya@Example.ORG ")

    assert mailoutbox[0].to == ["maya@example.org"]


def test_start_stores_only_hash_of_code():
    code = request_code()

    assert code not in EmailChallenge.objects.values_list().get()


@pytest.mark.parametrize("email", ["maya", "maya@", "a@example.org\nBcc: b@example.org", 7])
def test_start_rejects_invalid_address(email):
    assert get_errors(post_start(email)) == [("email", "invalid")]


def test_start_ignores_invalid_bearer_token():
    assert post_start(HTTP_AUTHORIZATION="Bearer expired").status_code == 204


def test_start_limits_address_to_5_sends_in_15_minutes():
    for _ in range(5):
        request_code()

    response = post_start(" MAYA@example.org", REMOTE_ADDR="192.0.2.7")

    assert (response.status_code, response["Retry-After"]) == (429, "900")
    assert get_errors(response) == [(None, "throttled")]


def test_start_limits_address_to_20_sends_a_day(clock):
    for _ in range(20):
        request_code()
        clock.shift(timedelta(minutes=15))

    assert post_start().status_code == 429


def test_start_limits_each_ip_address_to_200_sends_an_hour():
    exhaust_ip_limit()

    assert post_start().status_code == 429


def test_ip_limit_does_not_affect_other_ip_address():
    exhaust_ip_limit()

    assert post_start(REMOTE_ADDR="192.0.2.7").status_code == 204


def test_start_returns_503_when_rate_limit_store_is_unreachable(mailoutbox):
    with patch("core.rate_limits.cache.add", side_effect=RedisError):
        response = post_start()

    assert (response.status_code, get_errors(response)) == (503, [(None, "service_unavailable")])
    assert mailoutbox == []


def test_start_returns_503_when_broker_is_unreachable():
    with patch("users.tasks.send_sign_in_email.delay", side_effect=OperationalError):
        assert post_start().status_code == 503
