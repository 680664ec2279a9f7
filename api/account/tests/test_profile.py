import pytest

from core.tests.helpers import get_errors
from users.models import User
from users.services.profiles import update_profile


def test_patch_stores_trimmed_display_name(user_client):
    user_client.patch("/account", {"displayName": "  Inés Ortega "})

    assert user_client.get("/account").json()["displayName"] == "Inés Ortega"


def test_patch_keeps_omitted_field(user_client):
    profile = user_client.patch("/account", {"units": "imperial"}).json()

    assert (profile["displayName"], profile["units"]) == ("Maya Reyes", "imperial")


def test_patch_ignores_email(user, user_client):
    profile = user_client.patch("/account", {"email": "new@example.org"}).json()

    assert profile["email"] == user.email


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("displayName", "x" * 121, "max_length"),
        ("displayName", None, "null"),
        ("units", "nautical", "invalid_choice"),
    ],
)
def test_patch_rejects_invalid_value(user_client, field, value, expected_code):
    assert get_errors(user_client.patch("/account", {field: value})) == [(field, expected_code)]


def test_update_keeps_concurrent_change_counter_increment(user):
    User.objects.filter(id=user.id).update(change_counter=7)

    update_profile(user=user, units="imperial")

    assert User.objects.get(id=user.id).change_counter == 7
