"""Writes the stored totals. To avoid deadlock, lock the owner first and the global row last."""

from uuid import UUID

from django.db import transaction
from django.db.models import F, Sum

from core.transactions import run_after_commit
from surveys import events, tasks
from surveys.models import GlobalTotals, Survey, UserTotals
from surveys.selectors.totals import count_survey_totals, get_user_totals
from users.models import User

OWNER_BATCH_SIZE = 100
SURVEY_CHUNK_SIZE = 500


def update_totals(*, owner_id: UUID, removed: UserTotals, added: UserTotals) -> None:
    """Apply a change. This locks the global row, so it must be the transaction's last step."""
    difference = UserTotals()
    difference.add(added)
    difference.add(removed, factor=-1)
    user_totals = get_user_totals(owner_id)
    user_totals.add(difference)
    user_totals.save()
    add_to_global_totals(difference)


def add_to_global_totals(totals: UserTotals, *, factor: int = 1) -> None:
    if not (totals.survey_count or totals.item_count or totals.weight_mg):
        return
    increments = {
        "survey_count": F("survey_count") + factor * totals.survey_count,
        "item_count": F("item_count") + factor * totals.item_count,
        "weight_mg": F("weight_mg") + factor * totals.weight_mg,
    }
    if not GlobalTotals.objects.update(**increments):
        GlobalTotals.objects.get_or_create()
        GlobalTotals.objects.update(**increments)
    run_after_commit(_publish_totals_change)


def recompute_totals() -> None:
    """Rebuild all stored totals from the surveys. Safe to run while the API is serving writes."""
    owner_ids = list(User.objects.values_list("id", flat=True))
    for start_index in range(0, len(owner_ids), OWNER_BATCH_SIZE):
        _recompute_user_totals(owner_ids[start_index : start_index + OWNER_BATCH_SIZE])
    _recompute_global_totals()


@transaction.atomic
def _recompute_user_totals(owner_ids: list[UUID]) -> None:
    # A fixed lock order keeps two concurrent runs from deadlocking.
    owners = User.objects.select_for_update().filter(id__in=owner_ids).order_by("id")
    totals_by_owner_id = {owner.id: UserTotals(owner=owner) for owner in owners}
    surveys = Survey.objects.filter(owner_id__in=owner_ids)
    surveys_with_rows = surveys.prefetch_related("debris_counts", "wildlife_records")
    for survey in surveys_with_rows.iterator(SURVEY_CHUNK_SIZE):
        totals_by_owner_id[survey.owner_id].add(count_survey_totals(survey))
    UserTotals.objects.filter(owner_id__in=owner_ids).delete()
    UserTotals.objects.bulk_create(totals_by_owner_id.values())


@transaction.atomic
def _recompute_global_totals() -> None:
    # A writer that waits for this lock is absent from the sums, and adds its change afterwards.
    GlobalTotals.objects.select_for_update().get_or_create()
    sums = UserTotals.objects.aggregate(
        survey_count=Sum("survey_count", default=0),
        item_count=Sum("item_count", default=0),
        weight_mg=Sum("weight_mg", default=0),
    )
    GlobalTotals.objects.update(**sums)
    run_after_commit(_publish_totals_change)


def _publish_totals_change() -> None:
    if events.reserve_broadcast(events.TOTALS_GROUP):
        tasks.broadcast_totals_change.apply_async(countdown=events.BROADCAST_DELAY_SECONDS)
