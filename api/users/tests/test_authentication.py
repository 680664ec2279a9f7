from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from core.tests.helpers import get_errors
from users.errors import InvalidToken
from users.selectors import lock_user
from users.services.sessions import start_session
from users.tests.factories import create_access_token, create_bearer_client


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_access_token_subject_is_profile_id(user):
    assert read_claims(create_access_token(user))["sub"] == str(user.id)


def test_expired_access_token_returns_401_with_one_error(user_client, clock):
    clock.shift(timedelta(minutes=16))

    response = user_client.get("/account")

    assert (response.status_code, get_errors(response)) == (401, [(None, "invalid_token")])


def test_access_token_tolerates_clock_skew(user_client, clock):
    clock.shift(timedelta(seconds=-20))

    assert user_client.get("/account").status_code == 200


def test_refresh_token_is_not_accepted_as_bearer_token(user):
    client = create_bearer_client(start_session(user=user).refresh_token)

    assert client.get("/account").status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 64, "HS256"), (None, "none")])
def test_token_without_our_signature_returns_401(user, key, algorithm):
    token = jwt.encode(read_claims(create_access_token(user)), key, algorithm)

    assert create_bearer_client(token).get("/account").status_code == 401


@pytest.mark.parametrize("token", ["", "a.b.c", "two words", "é"])
def test_malformed_token_returns_401(db, token):
    assert create_bearer_client(token).get("/account").status_code == 401


def test_lock_user_raises_invalid_token_for_deleted_user(db):
    with pytest.raises(InvalidToken):
        lock_user(uuid4())
