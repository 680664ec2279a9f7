import pytest
from django.db import transaction

from core.tests.helpers import get_errors
from surveys.models import DebrisCount, Photo, Survey, Tombstone, UserTotals, WildlifeRecord
from surveys.services.deletion import delete_owner, delete_survey
from surveys.tests.factories import (
    build_wildlife_record,
    create_survey,
    create_survey_with_photo,
    list_stored_files,
)
from surveys.tests.helpers import PHOTO_ID, SURVEY_PATH, get_impact, post_photo, put_survey


def test_delete_removes_the_survey_and_its_rows(user_client):
    put_survey(user_client, wildlifeRecords=[build_wildlife_record()], photoIds=[PHOTO_ID])

    response = user_client.delete(SURVEY_PATH)

    assert response.status_code == 204
    assert not any(model.objects.exists() for model in (Survey, DebrisCount, WildlifeRecord, Photo))


def test_repeated_delete_lowers_the_totals_once(user_client, other_user):
    create_survey(other_user)
    put_survey(user_client)

    status_codes = [user_client.delete(SURVEY_PATH).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert get_impact(user_client)["globalTotals"] == {"surveys": 1, "items": 3, "kg": 1.5}


def test_put_returns_410_for_a_deleted_id(user_client):
    put_survey(user_client)
    user_client.delete(SURVEY_PATH)

    response = put_survey(user_client, revision=2)

    assert (response.status_code, get_errors(response)) == (410, [(None, "survey_deleted")])


def test_first_put_that_arrives_after_the_delete_returns_410(user_client):
    user_client.delete(SURVEY_PATH)

    assert put_survey(user_client).status_code == 410


def test_photo_upload_returns_410_for_a_deleted_survey(user_client):
    put_survey(user_client, photoIds=[PHOTO_ID])
    user_client.delete(SURVEY_PATH)

    assert post_photo(user_client).status_code == 410


def test_another_users_delete_leaves_the_survey(user_client, other_user_client):
    put_survey(user_client)

    response = other_user_client.delete(SURVEY_PATH)

    assert response.status_code == 204
    assert Survey.objects.count() == get_impact(user_client)["globalTotals"]["surveys"] == 1


def test_another_users_tombstone_does_not_block_the_owner(user_client, other_user_client):
    other_user_client.delete(SURVEY_PATH)

    assert put_survey(user_client).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_delete_removes_the_photo_files(user):
    survey = create_survey_with_photo(user)

    delete_survey(owner_id=user.id, survey_id=survey.id)

    assert list_stored_files() == []


@pytest.mark.django_db(transaction=True)
def test_rolled_back_delete_keeps_the_photo_files(user):
    survey = create_survey_with_photo(user)

    with transaction.atomic():
        delete_survey(owner_id=user.id, survey_id=survey.id)
        transaction.set_rollback(True)

    assert len(list_stored_files()) == 2


def test_delete_owner_removes_all_of_their_rows(user, user_client):
    create_survey_with_photo(user)
    user_client.delete(SURVEY_PATH)

    delete_owner(owner_id=user.id)

    assert not any(model.objects.exists() for model in (Survey, Photo, Tombstone, UserTotals))


def test_delete_owner_lowers_the_global_totals(user, other_user, other_user_client):
    create_survey(user, totalWeightKg=7)
    create_survey(user, photoIds=[PHOTO_ID])
    create_survey(other_user)

    delete_owner(owner_id=user.id)

    assert get_impact(other_user_client)["globalTotals"] == {"surveys": 1, "items": 3, "kg": 1.5}


@pytest.mark.django_db(transaction=True)
def test_delete_owner_removes_only_their_photo_files(user, other_user):
    create_survey_with_photo(other_user)
    other_files = list_stored_files()
    create_survey_with_photo(user)

    delete_owner(owner_id=user.id)

    assert list_stored_files() == other_files
