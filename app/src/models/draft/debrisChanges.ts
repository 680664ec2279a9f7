import type { ItemTypeId } from '../../types/api';
import { EMPTY_QUANTITY_INPUT } from '../input/numberInput';
import type { DebrisDraft, OtherItem } from './draft';

export const EMPTY_DEBRIS: DebrisDraft = {
  debrisFree: false,
  itemCounts: {},
  otherItems: [],
  totalWeight: EMPTY_QUANTITY_INPUT,
  weightEstimated: false,
};

export function setItemCount(
  debris: DebrisDraft,
  itemTypeId: ItemTypeId,
  count: number,
): DebrisDraft {
  return { ...debris, itemCounts: { ...debris.itemCounts, [itemTypeId]: count } };
}

/** Replaces the item that has the same id, or appends it. */
export function upsertOtherItem(debris: DebrisDraft, item: OtherItem): DebrisDraft {
  const otherItems = debris.otherItems.some(({ id }) => id === item.id)
    ? debris.otherItems.map((storedItem) => (storedItem.id === item.id ? item : storedItem))
    : [...debris.otherItems, item];
  return { ...debris, otherItems };
}

export function removeOtherItem(debris: DebrisDraft, itemId: string): DebrisDraft {
  return { ...debris, otherItems: debris.otherItems.filter(({ id }) => id !== itemId) };
}
