import type { DebrisCount, ItemTypeId } from '../../types/api';
import { COUNTABLE_ITEM_TYPE_IDS } from '../catalog/itemTypes';
import { countItems } from '../survey/surveySummary';
import type { DebrisDraft } from './draft';

export function getItemCount(debris: DebrisDraft, itemTypeId: ItemTypeId): number {
  return debris.itemCounts[itemTypeId] ?? 0;
}

/** The catalogue types with a count above 0, largest count first. */
export function listCountedItemTypeIds(debris: DebrisDraft): ItemTypeId[] {
  return COUNTABLE_ITEM_TYPE_IDS.filter((id) => getItemCount(debris, id) > 0).sort(
    (first, second) => getItemCount(debris, second) - getItemCount(debris, first),
  );
}

/** The catalogue types and free-text items with a count above 0. */
export function listDebrisCounts(debris: DebrisDraft): DebrisCount[] {
  const catalogCounts = listCountedItemTypeIds(debris).map((itemTypeId) => ({
    itemTypeId,
    count: getItemCount(debris, itemTypeId),
    otherLabel: null,
  }));
  const otherCounts = debris.otherItems
    .filter(({ count }) => count > 0)
    .map(({ label, count }): DebrisCount => ({
      itemTypeId: 'other_item',
      count,
      otherLabel: label.trim(),
    }));
  return [...catalogCounts, ...otherCounts];
}

export function countDraftItems(debris: DebrisDraft): number {
  return countItems({ debrisCounts: listDebrisCounts(debris) });
}

/** True when marking the site debris-free would discard a count or a weight. */
export function hasDebrisInput(debris: DebrisDraft): boolean {
  return countDraftItems(debris) > 0 || debris.totalWeight.text.trim() !== '';
}
