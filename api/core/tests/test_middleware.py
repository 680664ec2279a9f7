import pytest
from django.db import connection


def test_response_forbids_caching(user_client):
    assert user_client.get("/account")["Cache-Control"] == "no-store"


@pytest.mark.django_db(transaction=True)
def test_connection_is_released_before_response_is_streamed(user_client):
    response = user_client.get("/account/export")

    assert (response.closed, connection.connection) == (False, None)
    response.close()
