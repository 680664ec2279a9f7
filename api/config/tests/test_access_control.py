"""Runs over every operation of the OpenAPI schema, so a new endpoint is covered by default."""

import pytest
from drf_spectacular.generators import EndpointEnumerator

from core.tests.helpers import read_streamed_body
from surveys.models import Photo
from surveys.tests.factories import build_jpeg, build_survey_request, create_survey_with_photo
from users.tests.factories import PasskeyFactory

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/email/start",
    "POST /auth/email/verify",
    "POST /auth/passkey/options",
    "POST /auth/passkey/verify",
    "POST /auth/refresh",
    "POST /auth/signout",
}

OTHER_USER_STATUS_BY_OPERATION = {
    "GET /account": 200,
    "PATCH /account": 200,
    "DELETE /account": 204,
    "GET /account/export": 200,
    "GET /account/passkeys": 200,
    "DELETE /account/passkeys/{id}": 404,
    "GET /impact": 200,
    "GET /surveys": 200,
    "PUT /surveys/{id}": 404,
    "DELETE /surveys/{id}": 204,
    "GET /surveys/{id}/photos/{photo_id}": 404,
    "POST /surveys/{id}/photos/{photo_id}": 404,
    "GET /taxa": 200,
}

for_each_private_operation = pytest.mark.parametrize("operation", OTHER_USER_STATUS_BY_OPERATION)


@pytest.fixture
def owner_ids(user):
    create_survey_with_photo(user)
    photo = Photo.objects.get()
    passkey = PasskeyFactory(user=user)
    return {"user": user.id, "survey": photo.survey_id, "photo": photo.id, "passkey": passkey.id}


def call_operation(client, operation, owner_ids):
    method, template = operation.split()
    resource_id = owner_ids["passkey" if "passkeys" in template else "survey"]
    path = template.format(id=resource_id, photo_id=owner_ids["photo"])
    match method:
        case "PUT":
            return client.put(path, build_survey_request(revision=2, siteName="Overwritten"))
        case "PATCH":
            return client.patch(path, {"id": owner_ids["user"], "displayName": "Overwritten"})
        case "POST":
            return client.post(path, build_jpeg(), content_type="image/jpeg")
    return client.generic(method, path)


def read_owner_state(client, owner_ids):
    paths = ["/account", "/account/passkeys", "/surveys", "/impact"]
    photo = call_operation(client, "GET /surveys/{id}/photos/{photo_id}", owner_ids)
    return [client.get(path).json() for path in paths], read_streamed_body(photo)


def test_every_operation_is_classified():
    endpoints = EndpointEnumerator().get_api_endpoints()

    operations = {f"{method} {path}" for path, _, method, _ in endpoints}

    assert operations - PUBLIC_OPERATIONS == set(OTHER_USER_STATUS_BY_OPERATION)


@for_each_private_operation
def test_request_without_token_returns_401(anonymous_client, operation, owner_ids):
    assert call_operation(anonymous_client, operation, owner_ids).status_code == 401


@for_each_private_operation
def test_token_of_deleted_account_returns_401(user_client, operation, owner_ids):
    user_client.delete("/account")

    assert call_operation(user_client, operation, owner_ids).status_code == 401


@for_each_private_operation
def test_other_user_reads_nothing_of_owner(other_user_client, operation, owner_ids):
    response = call_operation(other_user_client, operation, owner_ids)

    body = read_streamed_body(response) if response.streaming else response.content
    assert response.status_code == OTHER_USER_STATUS_BY_OPERATION[operation]
    assert [name for name, value in owner_ids.items() if str(value).encode() in body] == []


@for_each_private_operation
def test_other_user_changes_nothing_of_owner(user_client, other_user_client, operation, owner_ids):
    expected_state = read_owner_state(user_client, owner_ids)

    call_operation(other_user_client, operation, owner_ids)

    assert read_owner_state(user_client, owner_ids) == expected_state
