from datetime import timedelta

import pytest
from rest_framework.test import APIClient
from webauthn.helpers import bytes_to_base64url

from core.tests.helpers import get_errors, run_concurrently
from users.tests.authenticator import USER_PRESENT_FLAG, SoftwareAuthenticator
from users.tests.factories import create_bearer_client
from users.tests.passkey_requests import (
    get_options,
    post_credential,
    post_options,
    register_authenticator,
)

INVALID_PASSKEY = [("credential", "invalid_passkey")]
EXPIRED_CHALLENGE = [("credential", "expired_challenge")]


@pytest.fixture
def authenticator(user_client):
    authenticator = SoftwareAuthenticator()
    register_authenticator(user_client, authenticator)
    return authenticator


def create_assertion(authenticator):
    return authenticator.get_assertion(get_options(APIClient(), "authentication"))


def post_assertion(assertion):
    return post_credential(APIClient(), "authentication", assertion)


def test_assertion_starts_session_for_credential_owner(user, authenticator):
    sign_in = post_assertion(create_assertion(authenticator)).json()

    assert create_bearer_client(sign_in["accessToken"]).get("/account").json()["id"] == str(user.id)


def test_assertion_records_last_use(user_client, authenticator):
    post_assertion(create_assertion(authenticator))

    assert user_client.get("/account/passkeys").json()[0]["lastUsedAt"] == "2027-01-09T12:00:00Z"


def test_authentication_ignores_invalid_bearer_token(authenticator):
    client = create_bearer_client("expired")
    assertion = authenticator.get_assertion(get_options(client, "authentication"))

    assert post_credential(client, "authentication", assertion).status_code == 200


def test_user_handle_does_not_select_user(user, other_user, authenticator):
    assertion = create_assertion(authenticator)
    assertion["response"]["userHandle"] = bytes_to_base64url(other_user.id.bytes)

    assert post_assertion(assertion).json()["profile"]["id"] == str(user.id)


def test_challenge_is_single_use(authenticator):
    assertion = create_assertion(authenticator)
    post_assertion(assertion)

    assert get_errors(post_assertion(assertion)) == EXPIRED_CHALLENGE


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_consume_challenge_once(authenticator):
    assertion = create_assertion(authenticator)

    statuses = run_concurrently([lambda: post_assertion(assertion).status_code] * 3)

    assert sorted(statuses) == [200, 400, 400]


def test_challenge_expires_at_5_minutes(authenticator, clock):
    assertion = create_assertion(authenticator)
    clock.shift(timedelta(minutes=5))

    assert get_errors(post_assertion(assertion)) == EXPIRED_CHALLENGE


def test_signature_by_another_key_is_rejected(authenticator):
    authenticator.private_key = SoftwareAuthenticator().private_key

    assert get_errors(post_assertion(create_assertion(authenticator))) == INVALID_PASSKEY


def test_unknown_origin_is_rejected(authenticator):
    authenticator.origin = "https://other.example.org"

    assert get_errors(post_assertion(create_assertion(authenticator))) == INVALID_PASSKEY


def test_user_verification_is_required(authenticator):
    authenticator.flags = USER_PRESENT_FLAG

    assert get_errors(post_assertion(create_assertion(authenticator))) == INVALID_PASSKEY


def test_repeated_nonzero_sign_count_is_rejected(authenticator):
    authenticator.sign_count = 7
    post_assertion(create_assertion(authenticator))

    assert get_errors(post_assertion(create_assertion(authenticator))) == INVALID_PASSKEY


def test_deleted_passkey_is_rejected(user, authenticator):
    user.passkeys.all().delete()

    response = post_assertion(create_assertion(authenticator))

    assert get_errors(response) == [("credential", "unknown_passkey")]


def test_options_are_rate_limited(anonymous_client, settings):
    settings.RATE_LIMITS = {"passkey_options_ip": [(1, timedelta(hours=1))]}

    statuses = [post_options(anonymous_client, "authentication").status_code for _ in range(2)]

    assert statuses == [200, 429]
