import type { ItemTypeId } from '../../types/api';
import { EMPTY_QUANTITY_INPUT } from '../input/numberInput';
import { upsertById } from '../upsertById';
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

export function upsertOtherItem(debris: DebrisDraft, item: OtherItem): DebrisDraft {
  return { ...debris, otherItems: upsertById(debris.otherItems, item) };
}

export function removeOtherItem(debris: DebrisDraft, itemId: string): DebrisDraft {
  return { ...debris, otherItems: debris.otherItems.filter(({ id }) => id !== itemId) };
}
