import { materialValues } from '../../generated/apiSchema';
import type { DebrisCount, ItemTypeId, Material } from '../../types/api';

interface MaterialShare {
  material: Material;
  count: number;
  /** Of all items, rounded to a whole number. */
  percent: number;
}

export function sortByCount<Entry extends { count: number }>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((first, second) => second.count - first.count);
}

/** Lists the materials that have items, most items first. */
export function rankMaterials(counts: Record<Material, number>): MaterialShare[] {
  const itemCount = materialValues.reduce((total, material) => total + counts[material], 0);
  return sortByCount(
    materialValues
      .filter((material) => counts[material] > 0)
      .map((material) => ({
        material,
        count: counts[material],
        percent: Math.round((counts[material] * 100) / itemCount),
      })),
  );
}

/** Sums debrisCounts by item type, most items first. All other_item labels count as one type. */
export function rankItemTypes(debrisCounts: readonly DebrisCount[]): DebrisCount[] {
  const totals = new Map<ItemTypeId, number>();
  for (const { itemTypeId, count } of debrisCounts) {
    totals.set(itemTypeId, (totals.get(itemTypeId) ?? 0) + count);
  }
  return sortByCount(
    Array.from(totals, ([itemTypeId, count]) => ({ itemTypeId, count, otherLabel: null })),
  );
}
