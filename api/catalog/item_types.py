"""The item catalogue. Its ids are part of the API schema, so it is versioned with the code."""

from dataclasses import dataclass
from enum import StrEnum

from catalog.data_files import read_data_rows

OTHER_ITEM_TYPE_ID = "other_item"


class Material(StrEnum):
    PLASTIC = "plastic"
    METAL = "metal"
    GLASS = "glass"
    RUBBER = "rubber"
    CLOTH = "cloth"
    PAPER = "paper"
    WOOD = "wood"
    FISHING_GEAR = "fishing_gear"
    OTHER = "other"


@dataclass(frozen=True)
class ItemType:
    id: str
    material: Material
    label: str
    synonyms: str
    joint_list_code: str
    is_common: bool


ITEM_TYPES = {
    row["id"]: ItemType(
        id=row["id"],
        material=Material(row["material"]),
        label=row["label"],
        synonyms=row["synonyms"],
        joint_list_code=row["joint_list_code"],
        is_common=row["is_common"] == "true",
    )
    for row in read_data_rows("item-types.csv")
}
ITEM_TYPE_IDS = list(ITEM_TYPES)
