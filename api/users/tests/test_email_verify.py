from datetime import timedelta

import pytest

from core.tests.helpers import get_errors
from users.models import User
from users.tests.email_requests import get_wrong_code, post_verify, request_code
from users.tests.factories import create_bearer_client

pytestmark = pytest.mark.django_db


def test_first_sign_in_creates_profile():
    response = post_verify(request_code())

    assert response.json()["profile"] == {
        "id": str(User.objects.get().id),
        "email": "maya@example.org",
        "displayName": "",
        "units": "metric",
        "createdAt": "2027-01-09T12:00:00Z",
    }


def test_verify_returns_usable_access_token():
    sign_in = post_verify(request_code()).json()

    response = create_bearer_client(sign_in["accessToken"]).get("/account")

    assert response.json() == sign_in["profile"]


def test_verify_matches_existing_user_ignoring_case_and_spaces(user):
    response = post_verify(request_code(user.email), f" {user.email.upper()} ")

    assert response.json()["profile"]["id"] == str(user.id)


def test_verify_ignores_whitespace_in_code():
    code = request_code()

    assert post_verify(f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "abcdef", 123456])
def test_verify_rejects_malformed_code(code):
    assert get_errors(post_verify(code)) == [("code", "invalid")]


def test_verify_rejects_wrong_code():
    response = post_verify(get_wrong_code(request_code()))

    assert (response.status_code, get_errors(response)) == (400, [("code", "wrong_code")])
    assert not User.objects.exists()


def test_verify_rejects_code_of_another_address():
    response = post_verify(request_code(), "other@example.org")

    assert get_errors(response) == [("code", "expired_code")]


def test_code_is_single_use():
    code = request_code()
    post_verify(code)

    assert get_errors(post_verify(code)) == [("code", "expired_code")]


def test_code_is_valid_until_10_minutes(clock):
    code = request_code()
    clock.shift(timedelta(minutes=9, seconds=59))

    assert post_verify(code).status_code == 200


def test_code_expires_at_10_minutes(clock):
    code = request_code()
    clock.shift(timedelta(minutes=10))

    assert get_errors(post_verify(code)) == [("code", "expired_code")]


def test_new_code_replaces_previous_code():
    previous_code = request_code()
    request_code()

    assert get_errors(post_verify(previous_code)) == [("code", "wrong_code")]
