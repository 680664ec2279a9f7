from typing import Any

from catalog.item_types import ITEM_TYPES
from exports.csv_table import Column
from surveys.models import Survey

DEBRIS_COLUMNS: list[Column[[Survey, dict[str, Any]]]] = [
    Column("survey_id", "Refers to surveys.csv.", lambda survey, _row: survey.id),
    Column("item_type_id", "The item type's stable id.", lambda _survey, row: row["item_type_id"]),
    Column(
        "item_label",
        "The item type's English name.",
        lambda _survey, row: ITEM_TYPES[row["item_type_id"]].label,
    ),
    Column(
        "material",
        "plastic, metal, glass, rubber, cloth, paper, wood, fishing_gear or other.",
        lambda _survey, row: ITEM_TYPES[row["item_type_id"]].material,
    ),
    Column(
        "joint_list_code",
        "The code in the EU Joint List of Litter Categories; empty where no single code fits.",
        lambda _survey, row: ITEM_TYPES[row["item_type_id"]].joint_list_code,
    ),
    Column(
        "other_label",
        "The diver's description, when item_type_id is other_item.",
        lambda _survey, row: row["other_label"],
    ),
    Column(
        "count",
        "Items removed. An item type with no row has a count of 0.",
        lambda _survey, row: row["count"],
    ),
]
