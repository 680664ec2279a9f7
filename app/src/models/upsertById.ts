/** Returns items with newItem in place of the one that has its id, or appended. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  newItem: Item,
): Item[] {
  return items.some(({ id }) => id === newItem.id)
    ? items.map((item) => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}
