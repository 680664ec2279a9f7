from unittest.mock import ANY

import pytest
from django.utils import timezone

from core.tests.helpers import get_errors
from surveys.models import Survey
from surveys.services.deletion import delete_owner
from surveys.tests.factories import (
    build_debris_count,
    build_survey_request,
    build_wildlife_record,
    create_id,
    create_survey,
)
from surveys.tests.helpers import (
    PHOTO_ID,
    SURVEY_ID,
    SURVEY_PATH,
    get_changes,
    get_impact,
    get_survey_ids,
    put_survey,
)
from users.errors import InvalidToken

TRIANGLE = [{"lat": 0, "lng": 0}, {"lat": 0, "lng": 0.001}, {"lat": 0.001, "lng": 0}]


def test_put_returns_the_request_with_server_fields(user, user_client):
    request = build_survey_request(
        totalWeightKg=18.59728717,
        debrisCounts=[build_debris_count("tyre"), build_debris_count("other_item", 1, "Kettle")],
        wildlifeRecords=[build_wildlife_record(), build_wildlife_record(speciesName="Crab")],
    )

    response = user_client.put(SURVEY_PATH, request)

    assert response.json() == {
        **request,
        "id": SURVEY_ID,
        "ownerId": str(user.id),
        "submittedAt": ANY,
        "missingPhotoIds": [],
    }


def test_listed_survey_equals_the_put_response(user_client):
    response = put_survey(
        user_client,
        geometryType="polygon",
        polygon=TRIANGLE,
        debrisCounts=[build_debris_count("tyre"), build_debris_count("anchor")],
        wildlifeRecords=[build_wildlife_record() for _ in range(5)],
    )

    assert get_changes(user_client)["surveys"] == [response.json()]


def test_resend_after_a_lost_response_counts_one_survey(user_client):
    put_survey(user_client)

    put_survey(user_client)

    assert get_survey_ids(get_changes(user_client)) == [SURVEY_ID]
    assert get_impact(user_client)["globalTotals"] == {"surveys": 1, "items": 3, "kg": 1.5}


@pytest.mark.parametrize("revision", [2, 3])
def test_equal_or_newer_revision_replaces_the_survey(user_client, revision):
    put_survey(user_client, revision=2, wildlifeRecords=[build_wildlife_record()])

    put_survey(user_client, revision=revision, debrisCounts=[build_debris_count("tyre", 1)])

    [survey] = get_changes(user_client)["surveys"]
    assert survey["debrisCounts"] == [{"itemTypeId": "tyre", "count": 1, "otherLabel": None}]
    assert survey["wildlifeRecords"] == []


def test_older_revision_returns_the_stored_survey_unchanged(user_client):
    stored_survey = put_survey(user_client, revision=2).json()

    response = put_survey(user_client, revision=1, siteName="Town Pier")

    assert response.json() == stored_survey
    assert get_changes(user_client)["surveys"] == [stored_survey]


def test_later_revision_keeps_the_first_submission_time(user_client):
    submitted_at = put_survey(user_client).json()["submittedAt"]

    assert put_survey(user_client, revision=2).json()["submittedAt"] == submitted_at


def test_date_and_start_time_do_not_depend_on_a_time_zone(user_client):
    with timezone.override("Pacific/Fiji"):
        sent_date = put_survey(user_client, startTime="07:15").json()["date"]

    with timezone.override("Pacific/Honolulu"):
        [survey] = get_changes(user_client)["surveys"]

    assert (survey["date"], survey["startTime"]) == (sent_date, "07:15")


def test_manual_area_is_rounded_half_up(user_client):
    assert put_survey(user_client, geometryType="manual", areaM2=92.5).json()["areaM2"] == 93


def test_fields_of_other_geometry_types_are_cleared(user_client):
    survey = put_survey(user_client, geometryType="manual", polygon=TRIANGLE).json()

    assert (survey["polygon"], survey["transectLengthM"], survey["transectWidthM"]) == (
        [],
        None,
        None,
    )


def test_rows_with_a_count_of_0_are_dropped(user_client):
    debris_counts = [build_debris_count("tyre", 0), build_debris_count("anchor", 1)]

    response = put_survey(user_client, debrisCounts=debris_counts)

    assert response.json()["debrisCounts"] == [build_debris_count("anchor", 1)]


def test_site_name_is_trimmed(user_client):
    assert put_survey(user_client, siteName="  Salt Pier ").json()["siteName"] == "Salt Pier"


def test_id_and_owner_id_in_the_body_are_ignored(user, user_client, other_user):
    survey = put_survey(user_client, id=create_id(), ownerId=str(other_user.id)).json()

    assert (survey["id"], survey["ownerId"]) == (SURVEY_ID, str(user.id))


def test_put_returns_404_for_another_owners_id(user_client, other_user_client):
    put_survey(user_client)

    response = put_survey(other_user_client, revision=9, siteName="Town Pier")

    assert (response.status_code, get_errors(response)) == (404, [(None, "not_found")])
    assert Survey.objects.get().site_name == "Salt Pier"


def test_two_surveys_can_use_the_same_record_and_photo_ids(user_client, other_user_client):
    fields = {"wildlifeRecords": [build_wildlife_record()], "photoIds": [PHOTO_ID]}
    put_survey(user_client, **fields)

    assert put_survey(other_user_client, create_id(), **fields).status_code == 200


def test_write_for_a_deleted_owner_raises_invalid_token(user):
    delete_owner(owner_id=user.id)

    with pytest.raises(InvalidToken):
        create_survey(user)
