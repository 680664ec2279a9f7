from collections import Counter
from uuid import UUID

from catalog.item_types import ITEM_TYPES
from surveys.models import GlobalTotals, Survey, UserTotals
from surveys.models.totals import MILLIGRAMS_PER_KG


def get_user_totals(owner_id: UUID) -> UserTotals:
    return UserTotals.objects.filter(owner_id=owner_id).first() or UserTotals(owner_id=owner_id)


def get_global_totals() -> GlobalTotals:
    return GlobalTotals.objects.first() or GlobalTotals()


def count_survey_totals(survey: Survey) -> UserTotals:
    """Return what survey contributes to the totals, which is nothing until it is submitted."""
    if survey.submitted_at is None:
        return UserTotals()
    item_counts: Counter[str] = Counter()
    for debris_count in survey.debris_counts.all():
        item_counts[ITEM_TYPES[debris_count.item_type_id].material] += debris_count.count
    return UserTotals(
        survey_count=1,
        item_count=item_counts.total(),
        weight_mg=round((survey.total_weight_kg or 0) * MILLIGRAMS_PER_KG),
        area_m2=survey.area_m2,
        debris_free_count=int(survey.debris_free),
        wildlife_record_count=survey.wildlife_records.count(),
        item_counts_by_material=item_counts,
    )
