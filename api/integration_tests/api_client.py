import json
from contextlib import contextmanager
from uuid import uuid4

import requests
from websockets.sync.client import connect

from local_deployment.processes import TIMEOUT_SECONDS
from surveys.tests.factories import build_jpeg, build_survey_request


def create_email():
    return f"{uuid4().hex}@example.org"


class ApiClient:
    """Calls one API process with the header that the reverse proxy would add."""

    def __init__(self, port):
        self.address = f"127.0.0.1:{port}"

    def send_request(self, method, path, *, session=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {session['accessToken']}"} if session else {}
        options.setdefault("timeout", TIMEOUT_SECONDS)
        with requests.Session() as http:
            # Ignores HTTP_PROXY.
            http.trust_env = False
            return http.request(
                method,
                f"http://{self.address}{path}",
                headers={"X-Forwarded-Proto": "https", **authorization, **(headers or {})},
                allow_redirects=False,
                **options,
            )

    def request_code(self, email):
        return self.send_request("POST", "/auth/email/start", json={"email": email})

    def verify_code(self, email, code):
        return self.send_request("POST", "/auth/email/verify", json={"email": email, "code": code})

    def refresh_session(self, session):
        body = {"refreshToken": session["refreshToken"]}
        return self.send_request("POST", "/auth/refresh", json=body)

    def upload_survey(self, session):
        """Upload a survey with one photo, and return the photo's URL path."""
        photo_id = str(uuid4())
        survey_path = f"/surveys/{uuid4()}"
        photo_path = f"{survey_path}/photos/{photo_id}"
        survey = build_survey_request(photoIds=[photo_id])
        self.send_request("PUT", survey_path, session=session, json=survey).raise_for_status()
        headers = {"Content-Type": "image/jpeg"}
        self.send_request(
            "POST", photo_path, session=session, headers=headers, data=build_jpeg()
        ).raise_for_status()
        return photo_path

    @contextmanager
    def open_websocket(self, session):
        with connect(f"ws://{self.address}/ws", proxy=None) as websocket:
            websocket.send(json.dumps({"accessToken": session["accessToken"]}))
            assert receive_event(websocket) == {"type": "ready"}
            yield websocket


def receive_event(websocket):
    return json.loads(websocket.recv(timeout=TIMEOUT_SECONDS))
