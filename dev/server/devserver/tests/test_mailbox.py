import pytest
from rest_framework.test import APIClient

from users.tests.email_requests import post_start, post_verify

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def use_mailbox(settings):
    settings.EMAIL_BACKEND = "devserver.mailbox.MailboxBackend"


def get_mailbox(query="", **extra):
    return APIClient(HTTP_HOST="localhost:8000").get(f"/dev/mailbox{query}", **extra)


def test_mailbox_returns_working_code_for_address():
    post_start("maya@example.org")
    post_start("other@example.org")

    code = get_mailbox("?email=Maya@example.org").json()["code"]

    assert post_verify(code, "maya@example.org").status_code == 200


def test_mailbox_without_address_returns_latest_message():
    post_start("first@example.org")
    post_start("second@example.org")

    assert get_mailbox().json()["email"] == "second@example.org"


def test_empty_mailbox_returns_204():
    assert get_mailbox().status_code == 204


def test_address_without_message_returns_404():
    assert get_mailbox("?email=maya@example.org").status_code == 404


@pytest.mark.parametrize("extra", [{"REMOTE_ADDR": "192.0.2.7"}, {"HTTP_HOST": "example.org"}])
def test_mailbox_is_served_only_to_loopback(extra):
    post_start()

    assert get_mailbox(**extra).status_code == 404
