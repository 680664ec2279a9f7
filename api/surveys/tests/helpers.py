import json
from pathlib import Path

from surveys.tests.factories import build_jpeg, build_survey_request

CASES_DIRECTORY = Path(__file__).parents[3] / "dev" / "cases"
SURVEY_ID = "0b9d7a3e-3c1f-4e0a-8f54-2a6c9e1d7b10"
PHOTO_ID = "7e2f1c44-9a5b-4d63-b0c8-5d3e8f6a1b21"
SECOND_PHOTO_ID = "1c6a9f08-2d7e-4b35-a914-6e0b7c5d3f32"
SURVEY_PATH = f"/surveys/{SURVEY_ID}"
PHOTO_PATH = f"{SURVEY_PATH}/photos/{PHOTO_ID}"


def read_case_file(file_name):
    return json.loads((CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))


def get_case_name(case):
    return case["name"]


def put_survey(client, survey_id=SURVEY_ID, **overrides):
    return client.put(f"/surveys/{survey_id}", build_survey_request(**overrides))


def post_photo(client, photo_id=PHOTO_ID, *, survey_id=SURVEY_ID, body=None):
    body = build_jpeg() if body is None else body
    path = f"/surveys/{survey_id}/photos/{photo_id}"
    return client.generic("POST", path, body, content_type="image/jpeg")


def get_changes(client, cursor=0):
    return client.get("/surveys", {"cursor": cursor}).json()


def get_survey_ids(changes):
    return [survey["id"] for survey in changes["surveys"]]


def get_impact(client):
    return client.get("/impact").json()
