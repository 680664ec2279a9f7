from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from core.tests.helpers import get_errors, run_concurrently
from users.services.sessions import start_session
from users.tests.factories import create_bearer_client


@pytest.fixture
def tokens(user):
    return start_session(user=user)


def post_refresh(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def post_sign_out(refresh_token):
    return APIClient().post("/auth/signout", {"refreshToken": refresh_token})


def rotate_token(refresh_token):
    return post_refresh(refresh_token).json()["refreshToken"]


def test_refresh_returns_usable_access_token(tokens, clock):
    clock.shift(timedelta(days=1))

    access_token = post_refresh(tokens.refresh_token).json()["accessToken"]

    assert create_bearer_client(access_token).get("/account").status_code == 200


def test_refresh_rotates_refresh_token(tokens):
    assert rotate_token(tokens.refresh_token) != tokens.refresh_token


def test_replay_returns_same_successor_while_successor_is_unused(tokens, clock):
    successor = rotate_token(tokens.refresh_token)
    clock.shift(timedelta(days=3))

    assert rotate_token(tokens.refresh_token) == successor


def test_replay_is_refused_after_successor_is_used(tokens):
    rotate_token(rotate_token(tokens.refresh_token))

    response = post_refresh(tokens.refresh_token)

    assert (response.status_code, get_errors(response)) == (401, [(None, "invalid_token")])


def test_refused_replay_keeps_session(tokens):
    latest_token = rotate_token(rotate_token(tokens.refresh_token))
    post_refresh(tokens.refresh_token)

    assert post_refresh(latest_token).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_return_same_successor(tokens):
    successors = run_concurrently([lambda: rotate_token(tokens.refresh_token)] * 5)

    assert len(set(successors)) == 1


def test_refresh_extends_session(tokens, clock):
    clock.shift(timedelta(days=89))
    successor = rotate_token(tokens.refresh_token)
    clock.shift(timedelta(days=89))

    assert post_refresh(successor).status_code == 200


def test_session_expires_90_days_after_last_use(tokens, clock):
    clock.shift(timedelta(days=90, minutes=1))

    assert post_refresh(tokens.refresh_token).status_code == 401


def test_refresh_refuses_access_token(tokens):
    assert post_refresh(tokens.access_token).status_code == 401


def test_refresh_ignores_expired_bearer_token(tokens, clock):
    clock.shift(timedelta(hours=1))
    client = create_bearer_client(tokens.access_token)

    assert client.post("/auth/refresh", {"refreshToken": tokens.refresh_token}).status_code == 200


def test_sign_out_revokes_refresh_token(tokens):
    post_sign_out(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 401


def test_sign_out_revokes_access_token(tokens):
    post_sign_out(tokens.refresh_token)

    assert create_bearer_client(tokens.access_token).get("/account").status_code == 401


def test_sign_out_with_previous_token_revokes_successor(tokens):
    successor = rotate_token(tokens.refresh_token)

    post_sign_out(tokens.refresh_token)

    assert post_refresh(successor).status_code == 401


def test_sign_out_keeps_other_sessions(tokens, user_client):
    post_sign_out(tokens.refresh_token)

    assert user_client.get("/account").status_code == 200


def test_sign_out_is_idempotent(tokens):
    statuses = [post_sign_out(tokens.refresh_token).status_code for _ in range(2)]

    assert statuses == [204, 204]
