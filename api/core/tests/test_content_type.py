import json

import pytest
from channels.testing import HttpCommunicator

from config.asgi import application

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]


@pytest.mark.parametrize(
    "parameter", [b"charset=utf-8", b"charset=hex", b"charset=idna", b"name*=unknown''%41"]
)
async def test_content_type_parameter_is_ignored(parameter):
    headers = [(b"content-type", b"application/json; " + parameter), (b"content-length", b"2")]
    communicator = HttpCommunicator(application, "POST", "/auth/refresh?q=%41", b"{}", headers)

    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)

    [error] = json.loads(response["body"])["errors"]
    assert (error["attr"], error["code"]) == ("refreshToken", "required")
