from contextlib import asynccontextmanager
from datetime import timedelta

import pytest
import time_machine
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from surveys.services.deletion import delete_survey
from surveys.tests.factories import create_survey
from users.tests.factories import create_access_token

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
def access_token(user):
    return create_access_token(user)


@asynccontextmanager
async def open_socket(access_token=None):
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect(TIMEOUT_SECONDS)
    try:
        if access_token is not None:
            await socket.send_json_to({"accessToken": access_token})
            assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
        yield socket
    finally:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def test_another_users_submission_sends_only_the_global_counts(access_token, other_user):
    async with open_socket(access_token) as socket:
        await database_sync_to_async(create_survey)(other_user)

        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {
            "type": "totalsChanged",
            "globalTotals": {"surveys": 1, "items": 3, "kg": 1.5},
        }
        assert await socket.receive_nothing()


async def test_own_submission_sends_surveys_changed(access_token, user):
    async with open_socket(access_token) as socket:
        await database_sync_to_async(create_survey)(user)

        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "surveysChanged"}


async def test_own_deletion_sends_surveys_changed(access_token, user):
    survey = await database_sync_to_async(create_survey)(user)

    async with open_socket(access_token) as socket:
        await database_sync_to_async(delete_survey)(owner_id=user.id, survey_id=survey.id)

        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "surveysChanged"}


async def test_unauthenticated_socket_receives_no_event(user):
    async with open_socket() as socket:
        await database_sync_to_async(create_survey)(user)

        assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": '{"accessToken": "invalid"}'},
        {"text_data": '{"accessToken": null}'},
        {"text_data": "[]"},
        {"text_data": "not JSON"},
        {"bytes_data": b"\xff"},
    ],
)
async def test_invalid_first_message_closes_the_socket(frame):
    async with open_socket() as socket:
        await socket.send_to(**frame)

        assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_token_of_a_revoked_session_closes_the_socket(access_token, user):
    await database_sync_to_async(user.sessions.all().delete)()

    async with open_socket() as socket:
        await socket.send_json_to({"accessToken": access_token})

        assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_unknown_path_is_refused():
    socket = WebsocketCommunicator(application, "/unknown")

    is_connected, _close_code = await socket.connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_socket_closes_at_the_authentication_timeout(monkeypatch):
    monkeypatch.setattr("impact.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with open_socket() as socket:
        assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_when_its_token_expires(access_token):
    with time_machine.travel(timedelta(minutes=14, seconds=59.8)):
        async with open_socket(access_token) as socket:
            assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE
