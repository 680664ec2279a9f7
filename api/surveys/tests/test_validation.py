import pytest
import time_machine

from catalog.tests.factories import TaxonFactory
from core.tests.helpers import get_errors
from surveys.models import Survey
from surveys.tests.factories import build_debris_count, build_survey_request, build_wildlife_record
from surveys.tests.helpers import PHOTO_ID, SURVEY_PATH, get_case_name, put_survey, read_case_file
from users.tests.factories import create_client

VALIDATION_CASES = read_case_file("survey-validation.json")


def get_put_errors(user, instant, **overrides):
    with time_machine.travel(instant):
        response = put_survey(create_client(user), **overrides)
    return [] if response.status_code == 200 else get_errors(response)


def build_other_items(row_count):
    return [build_debris_count("other_item", 1, f"Item {index}") for index in range(row_count)]


@pytest.mark.parametrize("case", VALIDATION_CASES["cases"], ids=get_case_name)
def test_validation_case(user, case):
    # At 09:00 UTC, no time zone has reached the next date.
    instant = f"{VALIDATION_CASES['today']}T09:00:00Z"

    errors = get_put_errors(user, instant, **VALIDATION_CASES["base"] | case["overrides"])

    assert errors == ([(case["field"], case["code"])] if case["field"] else [])


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"revision": 0}, ("revision", "min_value")),
        ({"revision": 2**31}, ("revision", "max_value")),
        ({"siteId": 7}, ("siteId", "invalid")),
        ({"siteName": "Salt\x00Pier"}, ("siteName", "null_characters_not_allowed")),
        ({"country": False}, ("country", "invalid_choice")),
        ({"position": None}, ("position", "null")),
        ({"polygon": [{}] * 201}, ("polygon", "max_length")),
        ({"transectLengthM": 1e308}, ("transectLengthM", "max_value")),
        ({"transectLengthM": -50, "transectWidthM": -4}, ("transectLengthM", "min_value")),
        ({"geometryType": "manual", "areaM2": 1e308}, ("areaM2", "area_out_of_range")),
        ({"date": "2026-02-30"}, ("date", "invalid")),
        ({"startTime": "24:00"}, ("startTime", "invalid")),
        ({"startTime": "09:30:15"}, ("startTime", "invalid")),
        ({"durationMin": "45"}, ("durationMin", "invalid")),
        ({"minDepthM": True}, ("minDepthM", "invalid")),
        ({"debrisFree": "false"}, ("debrisFree", "invalid")),
        ({"createdAt": "0001-01-01T00:00:00+14:00"}, ("createdAt", "overflow")),
        ({"debrisCounts": {}}, ("debrisCounts", "not_a_list")),
        ({"debrisCounts": build_other_items(51)}, ("debrisCounts", "too_many_other_items")),
        ({"debrisCounts": [build_debris_count(count=-1)]}, ("debrisCounts.0.count", "min_value")),
        (
            {"debrisCounts": [build_debris_count("piano")]},
            ("debrisCounts.0.itemTypeId", "invalid_choice"),
        ),
        (
            {"debrisCounts": [build_debris_count("tyre", 1, "Tractor")]},
            ("debrisCounts.0.otherLabel", "not_allowed"),
        ),
        ({"wildlifeRecords": [{}] * 51}, ("wildlifeRecords", "max_length")),
        ({"wildlifeRecords": [build_wildlife_record()] * 2}, ("wildlifeRecords.1.id", "duplicate")),
        (
            {"wildlifeRecords": [build_wildlife_record(taxonId=1)]},
            ("wildlifeRecords.0.taxonId", "unknown_taxon"),
        ),
        ({"photoIds": [PHOTO_ID, PHOTO_ID]}, ("photoIds", "duplicate")),
    ],
)
def test_invalid_request_names_the_field_and_stores_nothing(user_client, overrides, expected_error):
    response = put_survey(user_client, **overrides)

    assert (response.status_code, get_errors(response)) == (400, [expected_error])
    assert not Survey.objects.exists()


def test_empty_body_names_every_field(user_client):
    response = user_client.put(SURVEY_PATH, {})

    assert set(get_errors(response)) == {(name, "required") for name in build_survey_request()}


def test_50_other_items_are_accepted(user_client):
    assert put_survey(user_client, debrisCounts=build_other_items(50)).status_code == 200


def test_known_taxon_id_is_stored(user_client):
    TaxonFactory(id=8469)

    response = put_survey(user_client, wildlifeRecords=[build_wildlife_record(taxonId=8469)])

    assert response.json()["wildlifeRecords"][0]["taxonId"] == 8469


def test_auckland_morning_is_accepted_on_the_previous_utc_date(user):
    assert get_put_errors(user, "2027-01-09T20:00:00Z", date="2027-01-10", startTime="08:00") == []


def test_oldest_date_in_honolulu_is_accepted_on_the_next_utc_date(user):
    assert get_put_errors(user, "2027-01-10T05:00:00Z", date="2024-01-09") == []


def test_oldest_date_on_a_leap_day_is_28_february(user):
    assert get_put_errors(user, "2028-02-29T15:00:00Z", date="2025-02-28") == []
