"""Each count includes authentication, and the two savepoint statements of a transaction."""

import pytest

from catalog.item_types import ITEM_TYPE_IDS
from catalog.tests.factories import TaxonFactory
from surveys.tests.factories import build_debris_count, build_wildlife_record, create_survey
from surveys.tests.helpers import PHOTO_ID, SURVEY_PATH, get_changes, post_photo, put_survey


@pytest.fixture(params=[1, 105], ids=["1 row", "105 rows"])
def survey_fields(request, user):
    taxon = TaxonFactory()
    create_survey(user)
    return {
        "debrisCounts": [
            build_debris_count(item_type_id, 2, "Kettle" if item_type_id == "other_item" else None)
            for item_type_id in ITEM_TYPE_IDS[: request.param]
        ],
        "wildlifeRecords": [
            build_wildlife_record(taxonId=taxon.id) for _ in range(min(request.param, 20))
        ],
    }


def test_first_put_query_count(user_client, survey_fields, django_assert_num_queries):
    with django_assert_num_queries(19):
        put_survey(user_client, **survey_fields)


def test_repeated_put_query_count(user_client, survey_fields, django_assert_num_queries):
    put_survey(user_client, **survey_fields)

    with django_assert_num_queries(22):
        put_survey(user_client, **survey_fields)


def test_last_photo_upload_query_count(user_client, survey_fields, django_assert_num_queries):
    put_survey(user_client, photoIds=[PHOTO_ID], **survey_fields)

    with django_assert_num_queries(16):
        post_photo(user_client)


def test_delete_query_count(user_client, survey_fields, django_assert_num_queries):
    put_survey(user_client, **survey_fields)

    with django_assert_num_queries(19):
        user_client.delete(SURVEY_PATH)


@pytest.mark.parametrize("survey_count", [1, 10])
def test_list_query_count(
    user, user_client, survey_fields, survey_count, django_assert_num_queries
):
    for _ in range(survey_count):
        create_survey(user, **survey_fields)

    with django_assert_num_queries(9):
        user_client.get("/surveys")


def test_list_without_changes_only_authenticates(user_client, django_assert_num_queries):
    put_survey(user_client)
    cursor = get_changes(user_client)["nextCursor"]

    with django_assert_num_queries(1):
        get_changes(user_client, cursor)
