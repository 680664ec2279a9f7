import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const SLIDE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;

interface SheetMotion {
  slideStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides a sheet in on mount, and dismisses it when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // The sheet slides back in either case, because onDismiss may ask before it closes.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) {
        onDismiss();
      }
    });

  return { slideStyle, dragGesture };
}
