import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getBarFraction, type ChartEntry, type ChartProps } from './chartEntry';

const BAR_HEIGHT = 14;
const BAR_RADIUS = 5;
// The widest digit at the largest font scale of the regular layout.
const DIGIT_WIDTH = 12;

export function BarChart({ entries }: ChartProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const valueWidth = Math.max(...entries.map(({ valueText }) => valueText.length)) * DIGIT_WIDTH;

  function renderBar({ value, color }: ChartEntry): ReactNode {
    const width = `${getBarFraction(value, entries) * 100}%`;
    return (
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width={width} height={BAR_HEIGHT} rx={BAR_RADIUS} fill={color} />
      </Svg>
    );
  }

  return (
    <View className="gap-2.5">
      {entries.map((entry) => (
        <View key={entry.id} accessible role="img" aria-label={entry.description} className="gap-1">
          <View className="flex-row items-center gap-2">
            <AppText variant="callout" className={isCompact ? 'flex-1' : 'w-24'}>
              {entry.label}
            </AppText>
            {!isCompact && <View className="flex-1">{renderBar(entry)}</View>}
            <AppText
              variant="callout"
              font="bold"
              className="text-right"
              style={{ minWidth: valueWidth }}
            >
              {entry.valueText}
            </AppText>
          </View>
          {isCompact && renderBar(entry)}
        </View>
      ))}
    </View>
  );
}
