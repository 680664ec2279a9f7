"""Stored sums over submitted surveys. Weights are integer milligrams, so that they cannot drift."""

from django.conf import settings
from django.db import models
from django.db.models import Q

from catalog.item_types import Material

MILLIGRAMS_PER_KG = 1_000_000
GLOBAL_TOTALS_ID = 1


class BaseTotals(models.Model):
    survey_count = models.BigIntegerField(default=0)
    item_count = models.BigIntegerField(default=0)
    weight_mg = models.BigIntegerField(default=0)

    class Meta:
        abstract = True

    @property
    def weight_kg(self) -> float:
        return self.weight_mg / MILLIGRAMS_PER_KG


class UserTotals(BaseTotals):
    owner = models.OneToOneField(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", primary_key=True
    )
    area_m2 = models.BigIntegerField(default=0)
    debris_free_count = models.BigIntegerField(default=0)
    wildlife_record_count = models.BigIntegerField(default=0)
    item_counts_by_material = models.JSONField(default=dict)

    def __str__(self) -> str:
        return f"Totals of {self.owner_id}"

    def add(self, other: "UserTotals", *, factor: int = 1) -> None:
        """Add other, multiplied by factor, to this instance without saving it."""
        self.survey_count += factor * other.survey_count
        self.item_count += factor * other.item_count
        self.weight_mg += factor * other.weight_mg
        self.area_m2 += factor * other.area_m2
        self.debris_free_count += factor * other.debris_free_count
        self.wildlife_record_count += factor * other.wildlife_record_count
        self.item_counts_by_material = {
            material: self.get_item_count(material) + factor * other.get_item_count(material)
            for material in Material
        }

    def get_item_count(self, material: Material) -> int:
        return int(self.item_counts_by_material.get(material, 0))


class GlobalTotals(BaseTotals):
    id = models.SmallIntegerField(primary_key=True, default=GLOBAL_TOTALS_ID)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="globaltotals_single_row", condition=Q(id=GLOBAL_TOTALS_ID)
            ),
        )

    def __str__(self) -> str:
        return "Global totals"
