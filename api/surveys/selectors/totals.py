from collections import Counter
from uuid import UUID

from django.db.models import BigIntegerField, Count, F, Q, QuerySet, Sum
from django.db.models.functions import Cast

from catalog.item_types import ITEM_TYPES
from surveys.models import DebrisCount, GlobalTotals, Survey, UserTotals, WildlifeRecord
from surveys.models.totals import MILLIGRAMS_PER_KG


def get_user_totals(owner_id: UUID) -> UserTotals:
    return UserTotals.objects.filter(owner_id=owner_id).first() or UserTotals(owner_id=owner_id)


def get_global_totals() -> GlobalTotals:
    return GlobalTotals.objects.first() or GlobalTotals()


def count_totals(surveys: QuerySet[Survey]) -> UserTotals:
    """Return unsaved totals of the submitted members of surveys, counted from their rows."""
    submitted_surveys = surveys.filter(submitted_at__isnull=False)
    debris_counts = DebrisCount.objects.filter(survey__in=submitted_surveys)
    item_counts: Counter[str] = Counter()
    for item_type_id, count in debris_counts.values_list("item_type_id").annotate(Sum("count")):
        item_counts[ITEM_TYPES[item_type_id].material] += count
    weight_mg = Cast(F("total_weight_kg") * MILLIGRAMS_PER_KG, BigIntegerField())
    return UserTotals(
        item_count=item_counts.total(),
        item_counts_by_material=item_counts,
        wildlife_record_count=WildlifeRecord.objects.filter(survey__in=submitted_surveys).count(),
        **submitted_surveys.aggregate(
            survey_count=Count("id"),
            debris_free_count=Count("id", filter=Q(debris_free=True)),
            area_m2=Sum("area_m2", default=0),
            weight_mg=Sum(weight_mg, default=0),
        ),
    )
