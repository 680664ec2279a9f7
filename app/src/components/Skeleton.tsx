import { cx } from 'class-variance-authority';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

interface SkeletonProps {
  /** Tells a screen reader what is loading. */
  label: string;
  children: ReactNode;
}

/** Pulses a layout of SkeletonBlocks. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ label, children }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** className gives the block its size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={cx('bg-border', className)} />;
}
