from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from surveys.models import Photo, Survey, Tombstone, UserTotals
from surveys.selectors.totals import count_survey_totals, get_user_totals
from surveys.services.changes import record_change
from surveys.services.photos import delete_files_after_commit
from surveys.services.totals import add_to_global_totals, update_totals
from users.selectors import lock_user


@transaction.atomic
def delete_survey(*, owner_id: UUID, survey_id: UUID) -> None:
    """Delete the owner's survey. An unknown id gets a tombstone too: its PUT may be in flight."""
    owner = lock_user(owner_id)
    if Tombstone.objects.filter(owner=owner, survey_id=survey_id).exists():
        return
    Tombstone.objects.create(owner=owner, survey_id=survey_id, change_number=record_change(owner))
    surveys = Survey.objects.filter(owner=owner, id=survey_id)
    survey = surveys.first()
    if survey is None:
        return
    removed_totals = count_survey_totals(survey)
    _delete_surveys(surveys)
    update_totals(owner_id=owner_id, removed=removed_totals, added=UserTotals())


@transaction.atomic
def delete_owner(*, owner_id: UUID) -> None:
    """Delete a user with their surveys and photo files, and lower the global totals."""
    owner = lock_user(owner_id)
    user_totals = get_user_totals(owner_id)
    _delete_surveys(Survey.objects.filter(owner=owner))
    owner.delete()
    add_to_global_totals(user_totals, factor=-1)


def _delete_surveys(surveys: QuerySet[Survey]) -> None:
    photos = Photo.objects.filter(survey__in=surveys)
    delete_files_after_commit(photos.values_list("remote_id", flat=True))
    surveys.only("id").delete()
