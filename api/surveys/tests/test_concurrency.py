from functools import partial
from threading import Event

import pytest

from core.tests.helpers import run_concurrently
from surveys.models import Survey
from surveys.services.totals import recompute_totals
from surveys.tests.factories import create_id, create_survey, list_stored_files
from surveys.tests.helpers import (
    PHOTO_ID,
    SURVEY_PATH,
    get_changes,
    get_impact,
    get_survey_ids,
    post_photo,
    put_survey,
)
from users.tests.factories import UserFactory, create_client

pytestmark = pytest.mark.django_db(transaction=True)

ONE_SURVEY_TOTALS = {"surveys": 1, "items": 3, "kg": 1.5}
ZERO_TOTALS = {"surveys": 0, "items": 0, "kg": 0}


def create_surveys(owner, survey_count):
    return [str(create_survey(owner).id) for _ in range(survey_count)]


def test_five_identical_puts_store_one_survey(user, user_client):
    responses = run_concurrently([partial(put_survey, create_client(user)) for _ in range(5)])

    assert [response.status_code for response in responses] == [200] * 5
    assert Survey.objects.count() == 1
    assert get_impact(user_client)["globalTotals"] == ONE_SURVEY_TOTALS


def test_five_identical_uploads_store_one_photo(user, user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])

    responses = run_concurrently([partial(post_photo, create_client(user)) for _ in range(5)])

    [remote_id] = {response.json()["remoteId"] for response in responses}
    file_names = [path.name for path in list_stored_files()]
    assert file_names == [f"{remote_id}.full.jpg", f"{remote_id}.thumbnail.jpg"]
    assert get_impact(user_client)["globalTotals"] == ONE_SURVEY_TOTALS


def test_concurrent_uploads_of_different_photos_submit_the_survey_once(user, user_client):
    photo_ids = [create_id() for _ in range(4)]
    put_survey(user_client, photoIds=photo_ids)

    run_concurrently([partial(post_photo, create_client(user), photo_id) for photo_id in photo_ids])

    assert get_impact(user_client)["globalTotals"] == ONE_SURVEY_TOTALS


def test_one_of_two_owners_gets_a_contested_id(user_client, other_user_client):
    responses = run_concurrently(
        [partial(put_survey, user_client), partial(put_survey, other_user_client)]
    )

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_put_concurrent_with_its_delete_leaves_no_survey(user, user_client):
    run_concurrently(
        [partial(put_survey, create_client(user)), partial(user_client.delete, SURVEY_PATH)]
    )

    assert not Survey.objects.exists()
    assert get_impact(user_client)["globalTotals"] == ZERO_TOTALS


def test_puts_concurrent_with_account_deletion_leave_no_totals(
    user, user_client, other_user_client
):
    puts = [partial(put_survey, create_client(user), create_id()) for _ in range(4)]

    responses = run_concurrently([*puts, partial(user_client.delete, "/account")])

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert get_impact(other_user_client)["globalTotals"] == ZERO_TOTALS


def test_totals_are_exact_after_concurrent_owners_and_recomputation(user_client):
    writers = [partial(create_surveys, UserFactory(), 10) for _ in range(2)]

    run_concurrently([*writers, lambda: [recompute_totals() for _ in range(5)]])

    assert get_impact(user_client)["globalTotals"] == {"surveys": 20, "items": 60, "kg": 30}


def test_cursor_skips_no_change_under_concurrent_writes(user, user_client):
    writes_finished = Event()

    def write_surveys():
        try:
            return run_concurrently([partial(create_surveys, user, 10)] * 2)
        finally:
            writes_finished.set()

    def poll_changes():
        cursor, survey_ids, is_last_poll = 0, [], False
        while not is_last_poll:
            is_last_poll = writes_finished.is_set()
            changes = get_changes(user_client, cursor)
            cursor = changes["nextCursor"]
            survey_ids += get_survey_ids(changes)
        return survey_ids

    (first_ids, second_ids), listed_ids = run_concurrently([write_surveys, poll_changes])

    assert sorted(listed_ids) == sorted(first_ids + second_ids)
