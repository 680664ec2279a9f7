from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from surveys.models import Survey, Tombstone
from surveys.selectors.surveys import prefetch_survey_rows
from users.models import User
from users.selectors import lock_user

PAGE_SIZE = 100


@dataclass(frozen=True)
class SurveyChanges:
    owner: User
    surveys: list[Survey]
    deleted_ids: list[UUID]
    next_cursor: int
    has_more: bool


def list_survey_changes(*, owner: User, cursor: int) -> SurveyChanges:
    if cursor == owner.change_counter:
        return SurveyChanges(owner, surveys=[], deleted_ids=[], next_cursor=cursor, has_more=False)
    # The lock keeps a survey and its rows at one revision across the page's queries.
    with transaction.atomic():
        return _read_changes_page(lock_user(owner.id), cursor)


def _read_changes_page(owner: User, cursor: int) -> SurveyChanges:
    # A cursor beyond the counter predates a database restore, so the listing starts again.
    start = cursor if cursor <= owner.change_counter else 0
    surveys = Survey.objects.filter(owner=owner, change_number__gt=start)
    tombstones = Tombstone.objects.filter(owner=owner, change_number__gt=start)
    changes: list[Survey | Tombstone] = [
        *surveys.order_by("change_number")[: PAGE_SIZE + 1],
        *tombstones.order_by("change_number")[: PAGE_SIZE + 1],
    ]
    page = sorted(changes, key=_get_change_number)[:PAGE_SIZE]
    has_more = len(changes) > PAGE_SIZE
    page_surveys = [change for change in page if isinstance(change, Survey)]
    prefetch_survey_rows(page_surveys)
    return SurveyChanges(
        owner,
        surveys=page_surveys,
        deleted_ids=[change.survey_id for change in page if isinstance(change, Tombstone)],
        next_cursor=_get_change_number(page[-1]) if has_more else owner.change_counter,
        has_more=has_more,
    )


def _get_change_number(change: Survey | Tombstone) -> int:
    return change.change_number or 0
