import type { ComponentProps, ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import type { ItemTypeId } from '../../types/api';
import { ITEM_ICONS } from './itemIcons';
import { getItemColor } from './materialColors';

interface ItemIconTileProps extends Pick<ComponentProps<typeof IconTile>, 'size'> {
  itemTypeId: ItemTypeId;
}

export function ItemIconTile({ itemTypeId, size }: ItemIconTileProps): ReactNode {
  return <IconTile icon={ITEM_ICONS[itemTypeId]} hexColor={getItemColor(itemTypeId)} size={size} />;
}
