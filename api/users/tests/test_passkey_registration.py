import pytest

from core.tests.helpers import get_errors
from users.models import Passkey
from users.tests.authenticator import USER_PRESENT_FLAG, SoftwareAuthenticator
from users.tests.factories import PasskeyFactory
from users.tests.passkey_requests import (
    get_options,
    post_credential,
    post_options,
    register_authenticator,
)

INVALID_PASSKEY = [("credential", "invalid_passkey")]


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator()


def test_options_require_discoverable_credential_and_user_verification(user_client):
    assert get_options(user_client, "registration")["authenticatorSelection"] == {
        "residentKey": "required",
        "requireResidentKey": True,
        "userVerification": "required",
    }


def test_options_exclude_only_own_credentials(user, user_client):
    PasskeyFactory(user=user, credential_id=b"own")
    PasskeyFactory()

    options = get_options(user_client, "registration")

    assert options["excludeCredentials"] == [{"type": "public-key", "id": "b3du"}]


def test_options_require_bearer_token(anonymous_client):
    assert post_options(anonymous_client, "registration").status_code == 401


def test_registration_stores_passkey(user, user_client, authenticator):
    response = register_authenticator(user_client, authenticator)

    assert response.json() == {
        "id": str(user.passkeys.get().id),
        "createdAt": "2027-01-09T12:00:00Z",
        "lastUsedAt": None,
    }


def test_registration_requires_bearer_token(user_client, anonymous_client, authenticator):
    credential = authenticator.create_credential(get_options(user_client, "registration"))

    assert post_credential(anonymous_client, "registration", credential).status_code == 401


def test_registration_rejects_challenge_of_other_user(
    user_client, other_user_client, authenticator
):
    credential = authenticator.create_credential(get_options(user_client, "registration"))

    response = post_credential(other_user_client, "registration", credential)

    assert get_errors(response) == [("credential", "expired_challenge")]


def test_registration_does_not_reassign_credential(other_user, user_client, authenticator):
    PasskeyFactory(user=other_user, credential_id=authenticator.credential_id)

    response = register_authenticator(user_client, authenticator)

    assert get_errors(response) == [("credential", "duplicate_passkey")]
    assert Passkey.objects.get().user == other_user


def test_registration_accepts_android_origin(user_client, authenticator, settings):
    settings.ANDROID_CERT_FINGERPRINTS = [":".join(["FB"] * 32)]
    authenticator.origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"

    assert register_authenticator(user_client, authenticator).status_code == 200


def test_registration_rejects_unknown_origin(user_client, authenticator):
    authenticator.origin = "https://other.example.org"

    assert get_errors(register_authenticator(user_client, authenticator)) == INVALID_PASSKEY


def test_registration_requires_user_verification(user_client, authenticator):
    authenticator.flags = USER_PRESENT_FLAG

    assert get_errors(register_authenticator(user_client, authenticator)) == INVALID_PASSKEY


def test_registration_rejects_credential_id_over_1023_bytes(user_client, authenticator):
    authenticator.credential_id = bytes(1024)

    assert get_errors(register_authenticator(user_client, authenticator)) == INVALID_PASSKEY


@pytest.mark.parametrize("member", ["clientDataJSON", "attestationObject"])
def test_registration_rejects_corrupt_response_member(user_client, authenticator, member):
    credential = authenticator.create_credential(get_options(user_client, "registration"))
    credential["response"][member] = "AAAA"

    assert get_errors(post_credential(user_client, "registration", credential)) == INVALID_PASSKEY
