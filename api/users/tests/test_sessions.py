from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from core.tests.helpers import get_errors, run_concurrently
from users.services.sessions import start_session
from users.tests.factories import create_bearer_client


@pytest.fixture
def token_pair(user):
    return start_session(user=user)


def post_refresh(refresh_token):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token})


def post_sign_out(refresh_token):
    return APIClient().post("/auth/signout", {"refreshToken": refresh_token})


def rotate_token(refresh_token):
    return post_refresh(refresh_token).json()["refreshToken"]


def test_refresh_returns_usable_access_token(token_pair, clock):
    clock.shift(timedelta(days=1))

    access_token = post_refresh(token_pair.refresh_token).json()["accessToken"]

    assert create_bearer_client(access_token).get("/account").status_code == 200


def test_refresh_rotates_refresh_token(token_pair):
    assert rotate_token(token_pair.refresh_token) != token_pair.refresh_token


def test_replay_returns_same_successor_while_successor_is_unused(token_pair, clock):
    successor = rotate_token(token_pair.refresh_token)
    clock.shift(timedelta(days=3))

    assert rotate_token(token_pair.refresh_token) == successor


def test_replay_is_refused_after_successor_is_used(token_pair):
    rotate_token(rotate_token(token_pair.refresh_token))

    response = post_refresh(token_pair.refresh_token)

    assert (response.status_code, get_errors(response)) == (401, [(None, "invalid_token")])


def test_refused_replay_keeps_session(token_pair):
    latest_token = rotate_token(rotate_token(token_pair.refresh_token))
    post_refresh(token_pair.refresh_token)

    assert post_refresh(latest_token).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_return_same_successor(token_pair):
    successors = run_concurrently([lambda: rotate_token(token_pair.refresh_token)] * 5)

    assert len(set(successors)) == 1


def test_refresh_extends_session(token_pair, clock):
    clock.shift(timedelta(days=89))
    successor = rotate_token(token_pair.refresh_token)
    clock.shift(timedelta(days=89))

    assert post_refresh(successor).status_code == 200


def test_session_expires_90_days_after_last_use(token_pair, clock):
    clock.shift(timedelta(days=90, minutes=1))

    assert post_refresh(token_pair.refresh_token).status_code == 401


def test_refresh_refuses_access_token(token_pair):
    assert post_refresh(token_pair.access_token).status_code == 401


def test_refresh_ignores_expired_bearer_token(token_pair, clock):
    clock.shift(timedelta(hours=1))
    client = create_bearer_client(token_pair.access_token)

    response = client.post("/auth/refresh", {"refreshToken": token_pair.refresh_token})

    assert response.status_code == 200


def test_sign_out_revokes_refresh_token(token_pair):
    post_sign_out(token_pair.refresh_token)

    assert post_refresh(token_pair.refresh_token).status_code == 401


def test_sign_out_revokes_access_token(token_pair):
    post_sign_out(token_pair.refresh_token)

    assert create_bearer_client(token_pair.access_token).get("/account").status_code == 401


def test_sign_out_with_previous_token_revokes_successor(token_pair):
    successor = rotate_token(token_pair.refresh_token)

    post_sign_out(token_pair.refresh_token)

    assert post_refresh(successor).status_code == 401


def test_sign_out_keeps_other_sessions(token_pair, user_client):
    post_sign_out(token_pair.refresh_token)

    assert user_client.get("/account").status_code == 200


def test_sign_out_is_idempotent(token_pair):
    statuses = [post_sign_out(token_pair.refresh_token).status_code for _ in range(2)]

    assert statuses == [204, 204]
