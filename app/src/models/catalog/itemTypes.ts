import { itemTypeIdValues } from '../../generated/apiSchema';
import itemTypes from '../../generated/itemTypes.json';
import type { ItemTypeId, Material } from '../../types/api';

interface ItemType {
  material: Material;
  isCommon: boolean;
}

// A JSON import widens enum values to string. The file and the enums have one source.
const ITEM_TYPES_BY_ID = Object.fromEntries(
  itemTypes.map(({ id, ...itemType }) => [id, itemType]),
) as Record<ItemTypeId, ItemType>;

/** The first screenful of "Most found": the types that divers count in bulk. */
const LEADING_ITEM_TYPE_IDS: readonly ItemTypeId[] = [
  'fishing_line',
  'plastic_bottle_small',
  'food_wrapper',
  'drink_can',
  'glass_bottle',
  'plastic_bag',
];

/** Every type but other_item, which is counted per free-text label. */
export const COUNTABLE_ITEM_TYPE_IDS: readonly ItemTypeId[] = itemTypeIdValues.filter(
  (id) => id !== 'other_item',
);

export const COMMON_ITEM_TYPE_IDS: readonly ItemTypeId[] = [
  ...new Set([
    ...LEADING_ITEM_TYPE_IDS,
    ...COUNTABLE_ITEM_TYPE_IDS.filter((id) => ITEM_TYPES_BY_ID[id].isCommon),
  ]),
];

export function getItemMaterial(itemTypeId: ItemTypeId): Material {
  return ITEM_TYPES_BY_ID[itemTypeId].material;
}

export function listItemTypeIds(material: Material): ItemTypeId[] {
  return COUNTABLE_ITEM_TYPE_IDS.filter((id) => getItemMaterial(id) === material);
}
