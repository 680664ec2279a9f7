import re

from django.core import mail
from rest_framework.test import APIClient

EMAIL = "maya@example.org"


def post_start(email=EMAIL, **extra):
    client = APIClient(raise_request_exception=False)
    return client.post("/auth/email/start", {"email": email}, **extra)


def post_verify(code, email=EMAIL):
    return APIClient().post("/auth/email/verify", {"email": email, "code": code})


def request_code(email=EMAIL):
    assert post_start(email).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"
