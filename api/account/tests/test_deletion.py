from uuid import uuid4

import pytest

from core.tests.helpers import run_concurrently
from surveys.models import Photo, Survey
from surveys.tests.factories import (
    build_survey_request,
    create_survey,
    create_survey_with_photo,
    list_stored_files,
)
from users.models import EmailChallenge, Passkey, PasskeyChallenge, Session, User
from users.services.email_codes import create_email_code
from users.services.passkey_challenges import create_challenge
from users.services.sessions import start_session
from users.tests.email_requests import post_verify, request_code
from users.tests.factories import PasskeyFactory, create_client


def test_deletion_removes_every_row_of_account(user, user_client):
    create_survey_with_photo(user)
    create_email_code(email=user.email)
    create_challenge(user=user)
    PasskeyFactory(user=user)

    response = user_client.delete("/account")

    assert response.status_code == 204
    models = [User, Session, Passkey, PasskeyChallenge, EmailChallenge, Survey, Photo]
    assert [model for model in models if model.objects.exists()] == []


def test_deletion_removes_photo_files(user, user_client, django_capture_on_commit_callbacks):
    create_survey_with_photo(user)
    assert list_stored_files() != []

    with django_capture_on_commit_callbacks(execute=True):
        user_client.delete("/account")

    assert list_stored_files() == []


def test_deletion_lowers_global_totals(user, user_client, other_user, other_user_client):
    create_survey(user)
    create_survey(other_user)

    user_client.delete("/account")

    assert other_user_client.get("/impact").json()["globalTotals"]["surveys"] == 1


def test_refresh_token_of_deleted_account_returns_401(user, user_client, anonymous_client):
    body = {"refreshToken": start_session(user=user).refresh_token}

    user_client.delete("/account")

    response = anonymous_client.post("/auth/refresh", body)
    assert response.status_code == 401
    assert response.json()["errors"][0]["code"] == "account_deleted"


def test_refresh_token_of_user_absent_from_a_backup_returns_invalid_token(user, anonymous_client):
    body = {"refreshToken": start_session(user=user).refresh_token}
    user.delete()

    response = anonymous_client.post("/auth/refresh", body)

    assert response.json()["errors"][0]["code"] == "invalid_token"


def test_address_of_deleted_account_gets_new_profile(user, user_client):
    user_client.delete("/account")

    sign_in = post_verify(request_code(user.email), user.email).json()

    assert sign_in["profile"]["id"] != str(user.id)


@pytest.mark.django_db(transaction=True)
def test_writes_concurrent_with_deletion_succeed_or_return_401(user, other_user_client):
    clients = [create_client(user) for _ in range(6)]
    refresh_body = {"refreshToken": start_session(user=user).refresh_token}

    responses = run_concurrently(
        [
            lambda: clients[0].delete("/account"),
            lambda: clients[1].delete("/account"),
            lambda: clients[2].put(f"/surveys/{uuid4()}", build_survey_request()),
            lambda: clients[3].patch("/account", {"units": "imperial"}),
            lambda: clients[4].post("/auth/passkey/options", {"ceremony": "registration"}),
            lambda: clients[5].post("/auth/refresh", refresh_body),
        ]
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert other_user_client.get("/impact").json()["globalTotals"]["surveys"] == 0
