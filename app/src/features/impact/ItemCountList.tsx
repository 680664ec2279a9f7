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
    const total = (
      <AppText variant="callout" font="bold">
        {formatNumber(count)}
      </AppText>
    );
    return (
      <View key={index} accessible className="flex-row items-center gap-3">
        <ItemIconTile itemTypeId={itemTypeId} size={isCompact ? 'small' : 'medium'} />
        <View className="flex-1">
          <AppText variant="callout" font="semibold">
            {otherLabel || name}
          </AppText>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="caption" color="muted" className="shrink">
              {detail}
            </AppText>
            {isCompact && total}
          </View>
        </View>
        {!isCompact && total}
      </View>
    );
  });
}
