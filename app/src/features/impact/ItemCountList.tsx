import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import type { DebrisCount } from '../../types/api';
import { ItemIconTile } from '../catalog/ItemIconTile';
import { useCatalog } from '../catalog/useCatalog';

export function ItemCountList({ counts }: { counts: readonly DebrisCount[] }): ReactNode {
  const { formatNumber } = useLocale();
  const { getItemText } = useCatalog();
  const isCompact = useIsCompactLayout();

  return counts.map(({ itemTypeId, count, otherLabel }, index) => {
    const { name, detail } = getItemText(itemTypeId);
    return (
      <View key={index} accessible className="flex-row items-center gap-3">
        <ItemIconTile itemTypeId={itemTypeId} size={isCompact ? 'small' : 'medium'} />
        <View className="flex-1">
          <AppText variant="callout" font="semibold">
            {otherLabel || name}
          </AppText>
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        </View>
        <AppText variant="callout" font="bold">
          {formatNumber(count)}
        </AppText>
      </View>
    );
  });
}
