import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useTheme } from '../../../hooks/useTheme';
import { BarChart } from './BarChart';
import { getBarFraction, type ChartEntry, type ChartProps } from './chartEntry';

const COLUMN_WIDTH = 30;
const COLUMN_RADIUS = 7;
const MIN_COLUMN_HEIGHT = 4;
const MAX_COLUMN_HEIGHT = 104;

/** A time series of up to six entries. The compact layout has no room for columns and uses rows. */
export function ColumnChart({ entries }: ChartProps): ReactNode {
  const { colors } = useTheme();

  function renderColumn({ id, value, valueText, description, color }: ChartEntry): ReactNode {
    const height = Math.max(MIN_COLUMN_HEIGHT, getBarFraction(value, entries) * MAX_COLUMN_HEIGHT);
    const fill = value === 0 ? colors.border : color;
    return (
      <View
        key={id}
        accessible
        role="img"
        aria-label={description}
        className="flex-1 items-center justify-end gap-1"
      >
        <AppText variant="label" color={value === 0 ? 'muted' : 'foreground'}>
          {valueText}
        </AppText>
        <Svg width={COLUMN_WIDTH} height={height}>
          <Rect
            width={COLUMN_WIDTH}
            height={height}
            rx={Math.min(COLUMN_RADIUS, height / 2)}
            fill={fill}
          />
        </Svg>
      </View>
    );
  }

  if (useIsCompactLayout()) {
    return <BarChart entries={entries} />;
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row">{entries.map(renderColumn)}</View>
      <View aria-hidden className="flex-row">
        {entries.map(({ id, label }) => (
          <AppText
            key={id}
            variant="label"
            font="medium"
            color="muted"
            className="flex-1 text-center"
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
