import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import designTokens from '../../config/designTokens.json';

const { brandColors } = designTokens;
const SIZE = 280;
const BUBBLE_RISE_DISTANCE = 56;
const BUBBLE_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };
const MARK_SPRING = { duration: 500, dampingRatio: 0.55 };
const BUBBLES = [
  { cx: 38, cy: 96, r: 11 },
  { cx: 60, cy: 52, r: 6 },
  { cx: 44, cy: 20, r: 4 },
  { cx: 22, cy: 190, r: 5 },
  { cx: 196, cy: 28, r: 8 },
  { cx: 240, cy: 70, r: 15 },
  { cx: 262, cy: 128, r: 6 },
  { cx: 248, cy: 212, r: 4 },
];

/** A check mark that springs in among rising bubbles. Reanimated skips both under reduced motion. */
export function ConfirmationMark(): ReactNode {
  const markScale = useSharedValue(0.3);
  const bubbleProgress = useSharedValue(0);
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: markScale.get() }] }));
  const bubbleStyle = useAnimatedStyle(() => ({
    opacity: bubbleProgress.get(),
    transform: [{ translateY: (1 - bubbleProgress.get()) * BUBBLE_RISE_DISTANCE }],
  }));

  useEffect(() => {
    markScale.set(withSpring(1, MARK_SPRING));
    bubbleProgress.set(withTiming(1, BUBBLE_TIMING));
  }, [markScale, bubbleProgress]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Animated.View style={[StyleSheet.absoluteFill, bubbleStyle]}>
        <Svg width={SIZE} height={SIZE}>
          {BUBBLES.map((bubble) => (
            <Circle
              key={bubble.cx}
              {...bubble}
              fill={brandColors.white}
              fillOpacity={0.12}
              stroke={brandColors.light}
              strokeOpacity={0.7}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle cx="50%" cy="50%" r={96} fill={brandColors.white} fillOpacity={0.08} />
          <Circle cx="50%" cy="50%" r={76} fill={brandColors.white} fillOpacity={0.14} />
          <Circle cx="50%" cy="50%" r={56} fill={brandColors.white} />
        </Svg>
        <View className="absolute inset-0 items-center justify-center">
          <Check color={brandColors.base} size={56} strokeWidth={3} />
        </View>
      </Animated.View>
    </View>
  );
}
