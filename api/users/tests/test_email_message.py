from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from users.tests.email_requests import post_start, request_code

pytestmark = pytest.mark.django_db


def test_message_has_code_and_brand_in_text_and_html(mailoutbox):
    code = request_code()

    html, media_type = mailoutbox[0].alternatives[0]
    assert media_type == "text/html"
    for content in (mailoutbox[0].body, html):
        assert code in content
        assert "Clearfathom" in content


@pytest.mark.parametrize(
    ("accept_language", "expected_heading"),
    [
        ("", "Your sign-in code"),
        ("de-DE", "Your sign-in code"),
        (";;q=", "Your sign-in code"),
        ("ES-mx", "Tu código de acceso"),
        ("de, en;q=0.5, fr;q=0.8", "Votre code de connexion"),
        ("id", "Kode masuk Anda"),
    ],
)
def test_message_language_follows_accept_language(mailoutbox, accept_language, expected_heading):
    post_start(HTTP_ACCEPT_LANGUAGE=accept_language)

    assert mailoutbox[0].body.splitlines()[0] == expected_heading


@pytest.mark.parametrize("error", [SMTPServerDisconnected, ConnectionRefusedError, TimeoutError])
def test_delivery_is_retried_after_transient_error(error):
    with patch("django.core.mail.EmailMessage.send", side_effect=[error, 1]) as send:
        post_start()

    assert send.call_count == 2
