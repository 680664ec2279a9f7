import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { CountProps } from './CountSheet';
import { CountStepper } from './CountStepper';

interface CountRowProps extends CountProps {
  /** An icon tile or a button. */
  leading: ReactNode;
  name: string;
  detail: string;
}

/** A row of a flush Card that names something and counts it. */
export function CountRow({ leading, name, detail, ...countProps }: CountRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View className={cx('px-3 py-2', isCompact ? 'gap-1' : 'flex-row items-center gap-1')}>
      <View className={cx('flex-row items-center gap-2.5', !isCompact && 'flex-1')}>
        {leading}
        <View className="flex-1">
          <AppText variant="callout" font="semibold">
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        </View>
      </View>
      <View className="items-end">
        <CountStepper {...countProps} />
      </View>
    </View>
  );
}
