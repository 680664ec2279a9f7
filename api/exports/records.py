from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, JSONField, OuterRef
from django.db.models.functions import JSONObject

from surveys.models import DebrisCount, Survey, WildlifeRecord

CHUNK_SIZE = 500


@dataclass(frozen=True)
class SurveyRecord:
    survey: Survey
    debris_counts: list[dict[str, Any]]
    wildlife_records: list[dict[str, Any]]

    @property
    def item_count(self) -> int:
        return sum(debris_count["count"] for debris_count in self.debris_counts)


def iterate_survey_records(owner_id: UUID | None) -> Iterator[SurveyRecord]:
    """Yield the submitted surveys of owner_id, or of everyone when it is None.

    One query on a server-side cursor gives a consistent snapshot in constant memory.
    """
    surveys = Survey.objects.filter(submitted_at__isnull=False)
    if owner_id is not None:
        surveys = surveys.filter(owner_id=owner_id)
    annotated_surveys = surveys.order_by("date", "start_time", "id").annotate(
        debris_rows=_select_debris_rows(), wildlife_rows=_select_wildlife_rows()
    )
    for survey in annotated_surveys.iterator(CHUNK_SIZE):
        yield SurveyRecord(survey, survey.debris_rows, survey.wildlife_rows)


def _select_debris_rows() -> Func:
    row = JSONObject(item_type_id="item_type_id", count="count", other_label="other_label")
    return _select_json_array(DebrisCount, row)


def _select_wildlife_rows() -> Func:
    row = JSONObject(
        id="id",
        taxon_id="taxon_id",
        scientific_name="taxon__scientific_name",
        rank="taxon__rank",
        species_name="species_name",
        status="status",
        outcome="outcome",
        count="count",
        entangling_item_type_id="entangling_item_type_id",
    )
    return _select_json_array(WildlifeRecord, row)


def _select_json_array(model: type[DebrisCount | WildlifeRecord], row: JSONObject) -> Func:
    """Select a survey's rows as one JSON value, which Python parses with one call."""
    rows = model.objects.filter(survey=OuterRef("id")).order_by("index").values(row=row)
    return Func(ArraySubquery(rows), function="to_jsonb", output_field=JSONField())
