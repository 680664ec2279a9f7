"""Schemathesis, with the seed and checks of schemathesis.toml."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings

from config.asgi import django_application
from local_deployment.environment import API_DIRECTORY
from surveys.tests.factories import build_survey_request, create_survey_with_photo
from users.tests.authenticator import SoftwareAuthenticator
from users.tests.email_requests import EMAIL, request_code
from users.tests.factories import PasskeyFactory, create_access_token
from users.tests.passkey_requests import get_options

pytestmark = pytest.mark.django_db(transaction=True)

schema = schemathesis.openapi.from_path(
    API_DIRECTORY / "openapi.yaml",
    config=schemathesis.Config.from_path(API_DIRECTORY / "schemathesis.toml"),
)
schema.app = django_application

# Generated values almost never satisfy the rules that relate these fields.
DEPENDENT_SURVEY_FIELDS = [
    "geometryType",
    "transectLengthM",
    "transectWidthM",
    "date",
    "startTime",
    "minDepthM",
    "maxDepthM",
    "debrisFree",
    "debrisCounts",
]


@pytest.fixture
def authorization_headers(user):
    create_survey_with_photo(user)
    PasskeyFactory(user=user)
    return {"Authorization": f"Bearer {create_access_token(user)}"}


def post_and_validate(path, body, headers=None):
    return schema[path]["POST"].Case(body=body).call_and_validate(headers=headers).status_code


@schema.parametrize()
# All the cases of one operation share one account.
@settings(suppress_health_check=list(HealthCheck))
def test_generated_request_gets_conforming_response(case, authorization_headers):
    case.call_and_validate(headers=authorization_headers)


def test_generated_survey_with_valid_dependent_fields_gets_conforming_response(
    authorization_headers,
):
    valid_survey = build_survey_request()
    statuses = []

    @seed(1)
    @settings(
        max_examples=50, database=None, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(schema["/surveys/{id}"]["PUT"].as_strategy())
    def put_survey(case):
        case.body.update({name: valid_survey[name] for name in DEPENDENT_SURVEY_FIELDS})
        statuses.append(case.call_and_validate(headers=authorization_headers).status_code)

    put_survey()

    assert statuses.count(200) >= 5


def test_email_sign_in_response_conforms():
    status = post_and_validate("/auth/email/verify", {"email": EMAIL, "code": request_code()})

    assert status == 200


def test_passkey_registration_response_conforms(user_client, authorization_headers):
    credential = SoftwareAuthenticator().create_credential(get_options(user_client, "registration"))
    body = {"ceremony": "registration", "credential": credential}

    status = post_and_validate("/auth/passkey/verify", body, authorization_headers)

    assert status == 200
