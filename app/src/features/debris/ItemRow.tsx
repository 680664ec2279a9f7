import { memo, type ReactNode } from 'react';
import { setItemCount } from '../../models/draft/debrisChanges';
import { getItemCount } from '../../models/draft/debrisCounts';
import { ITEM_COUNT_RANGE } from '../../models/draft/validateDebris';
import type { ItemTypeId } from '../../types/api';
import { ItemIconTile } from '../catalog/ItemIconTile';
import { useCatalog } from '../catalog/useCatalog';
import { CountRow } from '../forms/CountRow';
import { useDraft } from '../wizard/useDraft';
import { useUpdateDebris } from './useUpdateDebris';

/** Subscribes to its own count only, so that a tap re-renders no other row. */
export const ItemRow = memo(function ItemRow({
  itemTypeId,
}: {
  itemTypeId: ItemTypeId;
}): ReactNode {
  const { getItemText } = useCatalog();
  const count = useDraft(({ debris }) => getItemCount(debris, itemTypeId));
  const updateDebris = useUpdateDebris();
  return (
    <CountRow
      leading={<ItemIconTile itemTypeId={itemTypeId} />}
      {...getItemText(itemTypeId)}
      {...ITEM_COUNT_RANGE}
      canAdd
      value={count}
      onChange={(newCount) => updateDebris((debris) => setItemCount(debris, itemTypeId, newCount))}
    />
  );
});
