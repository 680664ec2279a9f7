import pytest

from integration_tests.api_client import receive_event
from local_deployment.processes import wait_until


def receive_until_timeout(websocket, *, timeout_seconds):
    while True:
        websocket.recv(timeout=timeout_seconds)


def test_photo_uploaded_to_one_process_is_served_by_other(first_api, second_api, session):
    photo_path = first_api.upload_survey(session)

    response = second_api.send_request("GET", photo_path, session=session)

    assert response.content.startswith(b"\xff\xd8\xff")


def test_live_update_crosses_processes(first_api, second_api, session, create_session):
    with second_api.open_websocket(session) as websocket:
        first_api.upload_survey(create_session())

        totals = first_api.send_request("GET", "/impact", session=session).json()["globalTotals"]
        expected_event = {"type": "totalsChanged", "globalTotals": totals}
        wait_until(lambda: receive_event(websocket) == expected_event, expected_event)


def test_idle_websocket_outlasts_channel_layer_read_timeout(first_api, session):
    with first_api.open_websocket(session) as websocket, pytest.raises(TimeoutError):
        receive_until_timeout(websocket, timeout_seconds=6)


def test_worker_deletes_files_of_deleted_account(first_api, session, storage_directory):
    other_paths = set(storage_directory.rglob("*.jpg"))
    first_api.upload_survey(session)
    assert set(storage_directory.rglob("*.jpg")) > other_paths

    first_api.send_request("DELETE", "/account", session=session)

    wait_until(lambda: set(storage_directory.rglob("*.jpg")) == other_paths, "file deletion")
