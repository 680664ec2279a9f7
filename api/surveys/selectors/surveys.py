from uuid import UUID

from django.db.models import prefetch_related_objects
from rest_framework.exceptions import NotFound

from surveys.errors import SurveyDeleted
from surveys.models import Photo, Survey, Tombstone


def prefetch_survey_rows(surveys: list[Survey]) -> None:
    prefetch_related_objects(surveys, "debris_counts", "wildlife_records", "photos")


def check_not_deleted(*, owner_id: UUID, survey_id: UUID) -> None:
    if Tombstone.objects.filter(owner_id=owner_id, survey_id=survey_id).exists():
        raise SurveyDeleted


def get_photo(*, owner_id: UUID, survey_id: UUID, photo_id: UUID) -> Photo:
    try:
        return Photo.objects.get(survey__owner_id=owner_id, survey_id=survey_id, id=photo_id)
    except Photo.DoesNotExist as error:
        raise NotFound from error
