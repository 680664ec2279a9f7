"""Writes the stored totals. To avoid deadlock, lock the owner first and the global row last."""

from uuid import UUID

from django.db import transaction
from django.db.models import F, Sum

from core.transactions import run_after_commit
from surveys import events, tasks
from surveys.models import GlobalTotals, Survey, UserTotals
from surveys.selectors.totals import count_totals, get_user_totals
from users.models import User


def count_survey_totals(survey: Survey | None) -> UserTotals:
    if survey is None or survey.submitted_at is None:
        return UserTotals()
    return count_totals(Survey.objects.filter(id=survey.id))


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
    for owner_id in list(User.objects.values_list("id", flat=True)):
        _recompute_user_totals(owner_id)
    _recompute_global_totals()


@transaction.atomic
def _recompute_user_totals(owner_id: UUID) -> None:
    owner = User.objects.select_for_update().filter(id=owner_id).first()
    if owner is not None:
        user_totals = count_totals(Survey.objects.filter(owner=owner))
        user_totals.owner = owner
        user_totals.save()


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
