import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

// A longer figure would break between two digits.
const MAX_COLUMN_VALUE_LENGTH = 10;

interface Statistic {
  icon: LucideIcon;
  value: string;
  label: string;
}

/** A card of statistics in divided columns, or in rows in the compact layout. */
export function StatColumns({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const hasLongValue = statistics.some(({ value }) => value.length > MAX_COLUMN_VALUE_LENGTH);
  const isCompact = useIsCompactLayout() || hasLongValue;
  const alignment = isCompact ? 'text-left' : 'text-center';
  return (
    <Card isFlush className={isCompact ? 'gap-3 p-4' : 'flex-row py-4'}>
      {statistics.map(({ icon, value, label }, index) => (
        <View
          key={label}
          accessible
          className={cx(
            'items-center border-border',
            isCompact ? 'flex-row gap-3' : 'min-w-[26%] flex-auto gap-1 px-2',
            !isCompact && index > 0 && 'border-l',
          )}
        >
          <IconTile icon={icon} size="small" />
          <View className="max-w-full shrink">
            <AppText variant="figure" className={alignment}>
              {value}
            </AppText>
            <AppText variant="caption" color="muted" className={alignment}>
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
