import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAdapters } from '../../hooks/useAdapters';
import type { CountProps } from './CountSheet';
import { CountStepper } from './CountStepper';

// The page and row padding, the icon and the stepper.
const FIXED_WIDTH = 256;
const MIN_NAME_WIDTH = 90;

interface CountRowProps extends CountProps {
  /** An icon tile or a button. */
  leading: ReactNode;
  name: string;
  detail: string;
}

/** A row of a flush Card that names something and counts it. */
export function CountRow({ leading, name, detail, ...countProps }: CountRowProps): ReactNode {
  // Stacking halves the rows on screen, so it starts later than the compact layout does.
  const nameWidth = useWindowDimensions().width - FIXED_WIDTH;
  const isStacked = nameWidth / useAdapters().system.getFontScale() < MIN_NAME_WIDTH;
  return (
    <View className={cx('px-3 py-2', isStacked ? 'gap-1' : 'flex-row items-center gap-1')}>
      <View className={cx('flex-row items-center gap-2.5', !isStacked && 'flex-1')}>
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
