import type { DebrisCount, ItemTypeId } from '../../types/api';
import { COMMON_ITEM_TYPE_IDS, COUNTABLE_ITEM_TYPE_IDS } from './itemTypes';

/** The common types in their fixed order, then the other logged types by descending total. */
export function listMostFoundItemTypeIds(loggedCounts: readonly DebrisCount[]): ItemTypeId[] {
  const totals = new Map<ItemTypeId, number>();
  const getTotal = (itemTypeId: ItemTypeId): number => totals.get(itemTypeId) ?? 0;
  for (const { itemTypeId, count } of loggedCounts) {
    totals.set(itemTypeId, getTotal(itemTypeId) + count);
  }
  const loggedIds = COUNTABLE_ITEM_TYPE_IDS.filter((id) => getTotal(id) > 0).sort(
    (first, second) => getTotal(second) - getTotal(first),
  );
  return [...new Set([...COMMON_ITEM_TYPE_IDS, ...loggedIds])];
}
