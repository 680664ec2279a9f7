from catalog.data_files import read_data_rows
from catalog.item_types import ITEM_TYPES, Material


def test_item_type_ids_are_unique():
    assert len(ITEM_TYPES) == len(read_data_rows("item-types.csv"))


def test_every_material_has_an_item_type():
    assert {item_type.material for item_type in ITEM_TYPES.values()} == set(Material)
