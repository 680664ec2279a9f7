from datetime import timedelta
from unittest.mock import ANY

import pytest
import time_machine
from django.db import transaction

from core.tests.helpers import get_errors
from surveys.tests.factories import create_id, create_survey
from surveys.tests.helpers import (
    PHOTO_ID,
    SURVEY_ID,
    SURVEY_PATH,
    get_changes,
    get_survey_ids,
    post_photo,
    put_survey,
)


def test_new_account_has_no_changes(user_client):
    assert user_client.get("/surveys").json() == {
        "surveys": [],
        "deletedIds": [],
        "nextCursor": 0,
        "hasMore": False,
        "profile": ANY,
    }


def test_changes_include_the_callers_profile(user_client):
    assert get_changes(user_client)["profile"] == user_client.get("/account").json()


def test_changes_exclude_other_owners(user_client, other_user, other_user_client):
    create_survey(other_user)
    other_user_client.delete(f"/surveys/{create_id()}")
    put_survey(user_client)

    changes = get_changes(user_client)

    assert (get_survey_ids(changes), changes["deletedIds"]) == ([SURVEY_ID], [])


def test_cursor_excludes_earlier_changes(user, user_client):
    create_survey(user)
    cursor = get_changes(user_client)["nextCursor"]

    put_survey(user_client)

    assert get_survey_ids(get_changes(user_client, cursor)) == [SURVEY_ID]


def test_revised_survey_is_listed_again(user_client):
    put_survey(user_client)
    cursor = get_changes(user_client)["nextCursor"]

    put_survey(user_client, revision=2)

    assert get_survey_ids(get_changes(user_client, cursor)) == [SURVEY_ID]


def test_deletion_is_listed_by_id(user_client):
    put_survey(user_client)
    cursor = get_changes(user_client)["nextCursor"]

    user_client.delete(SURVEY_PATH)

    assert get_changes(user_client, cursor)["deletedIds"] == [SURVEY_ID]


def test_survey_with_a_missing_photo_is_not_listed(user, user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])
    submitted_survey = create_survey(user)

    assert get_survey_ids(get_changes(user_client)) == [str(submitted_survey.id)]


def test_survey_completed_after_a_later_one_is_not_skipped(user, user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])
    create_survey(user)
    cursor = get_changes(user_client)["nextCursor"]

    post_photo(user_client)

    assert get_survey_ids(get_changes(user_client, cursor)) == [SURVEY_ID]


def test_submitted_survey_stays_listed_while_a_new_photo_is_missing(user_client):
    put_survey(user_client)

    put_survey(user_client, revision=2, photoIds=[PHOTO_ID])

    [survey] = get_changes(user_client)["surveys"]
    assert (survey["revision"], survey["missingPhotoIds"]) == (2, [PHOTO_ID])


def test_new_photo_of_a_submitted_survey_lists_it_again(user_client):
    put_survey(user_client)
    put_survey(user_client, revision=2, photoIds=[PHOTO_ID])
    cursor = get_changes(user_client)["nextCursor"]

    post_photo(user_client)

    assert get_changes(user_client, cursor)["surveys"][0]["missingPhotoIds"] == []


def test_pages_hold_100_changes_in_order(user, user_client):
    survey_ids = [str(create_survey(user).id) for _ in range(99)]
    user_client.delete(SURVEY_PATH)
    last_survey_id = str(create_survey(user).id)

    first_page = get_changes(user_client)
    second_page = get_changes(user_client, first_page["nextCursor"])

    assert [
        (get_survey_ids(page), page["deletedIds"], page["hasMore"])
        for page in (first_page, second_page)
    ] == [(survey_ids, [SURVEY_ID], True), ([last_survey_id], [], False)]


def test_cursor_beyond_the_latest_change_restarts_the_listing(user_client):
    put_survey(user_client)

    assert get_changes(user_client, 2**70) == get_changes(user_client)


def test_change_after_a_database_restore_is_not_skipped(user, user_client):
    with transaction.atomic():
        create_survey(user)
        cursor = get_changes(user_client)["nextCursor"]
        transaction.set_rollback(True)

    with time_machine.travel(timedelta(minutes=1)):
        put_survey(user_client)

    assert get_survey_ids(get_changes(user_client, cursor)) == [SURVEY_ID]


def test_change_after_the_clock_moves_back_is_not_skipped(user, user_client):
    with time_machine.travel(timedelta(minutes=1)):
        create_survey(user)
    cursor = get_changes(user_client)["nextCursor"]

    put_survey(user_client)

    assert get_survey_ids(get_changes(user_client, cursor)) == [SURVEY_ID]


@pytest.mark.parametrize(("cursor", "code"), [("abc", "invalid"), ("-1", "min_value")])
def test_invalid_cursor_is_rejected(user_client, cursor, code):
    assert get_errors(user_client.get("/surveys", {"cursor": cursor})) == [("cursor", code)]
