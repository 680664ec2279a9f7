import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

UUID = "3f0c1a52-7c1e-4b7a-9a55-0d6f3b1c2e44"
PHOTO_PATH = f"/surveys/{UUID}/photos/{UUID}"


async def post_chunks(path, chunk_sizes, headers=()):
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    communicator = ApplicationCommunicator(application, scope)
    for size in chunk_sizes:
        message = {"type": "http.request", "body": bytes(size), "more_body": True}
        await communicator.send_input(message)
    await communicator.send_input({"type": "http.request"})
    start = await communicator.receive_output(timeout=10)
    body = await communicator.receive_output(timeout=10)
    await communicator.wait(timeout=10)
    return start["status"], json.loads(body["body"])["errors"][0]["code"]


@pytest.mark.parametrize(("path", "length"), [("/account", b"262145"), (PHOTO_PATH, b"10485761")])
async def test_content_length_over_limit_returns_413_before_authentication(path, length):
    result = await post_chunks(path, [], [(b"content-length", length)])

    assert result == (413, "payload_too_large")


async def test_chunked_body_over_limit_returns_413_before_authentication():
    assert await post_chunks("/account", [262_144, 1]) == (413, "payload_too_large")


@pytest.mark.parametrize(("path", "size"), [("/account", 262_144), (PHOTO_PATH, 10_485_760)])
async def test_body_at_limit_reaches_authentication(path, size):
    assert await post_chunks(path, [size]) == (401, "not_authenticated")
