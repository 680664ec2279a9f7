from typing import Any

from catalog.item_types import OTHER_ITEM_TYPE_ID
from surveys import limits
from surveys.errors import InvalidField


def validate_debris(values: dict[str, Any]) -> list[dict[str, Any]]:
    """Return the debris counts to store, which are those above 0."""
    rows_by_index = {
        index: row for index, row in enumerate(values["debris_counts"]) if row["count"]
    }
    _validate_debris_free(values, has_items=bool(rows_by_index))
    item_type_ids: set[str] = set()
    other_labels: set[str] = set()
    for index, row in rows_by_index.items():
        if row["item_type_id"] == OTHER_ITEM_TYPE_ID:
            _validate_other_label(row["other_label"], index, other_labels)
            other_labels.add(row["other_label"].lower())
        else:
            _validate_catalog_row(row, index, item_type_ids)
            item_type_ids.add(row["item_type_id"])
    if len(other_labels) > limits.MAX_OTHER_ITEM_ROW_COUNT:
        detail = f"debrisCounts allows at most {limits.MAX_OTHER_ITEM_ROW_COUNT} other_item rows."
        raise InvalidField("debrisCounts", "too_many_other_items", detail)
    return [{**row, "other_label": row["other_label"] or None} for row in rows_by_index.values()]


def _validate_debris_free(values: dict[str, Any], *, has_items: bool) -> None:
    if not values["debris_free"] and not has_items:
        raise InvalidField("debrisCounts", "no_debris", "Add items or mark the site debris-free")
    if values["debris_free"] and has_items:
        detail = "Every count must be 0 when debrisFree is true."
        raise InvalidField("debrisCounts", "debris_free_with_items", detail)
    if values["debris_free"] and values["total_weight_kg"] is not None:
        detail = "totalWeightKg must be null when debrisFree is true."
        raise InvalidField("totalWeightKg", "debris_free_with_weight", detail)


def _validate_other_label(label: str | None, index: int, previous_labels: set[str]) -> None:
    attr = f"debrisCounts.{index}.otherLabel"
    if not label:
        raise InvalidField(attr, "required", "otherLabel is required for other_item.")
    if label.lower() in previous_labels:
        raise InvalidField(attr, "duplicate", "An earlier row has the same otherLabel.")


def _validate_catalog_row(row: dict[str, Any], index: int, previous_ids: set[str]) -> None:
    if row["other_label"]:
        detail = "otherLabel must be null unless itemTypeId is other_item."
        raise InvalidField(f"debrisCounts.{index}.otherLabel", "not_allowed", detail)
    if row["item_type_id"] in previous_ids:
        detail = "An earlier row has the same itemTypeId."
        raise InvalidField(f"debrisCounts.{index}.itemTypeId", "duplicate", detail)
