import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** A window-sized view that magnifies around the fingers during a pinch, and then returns. */
export function PinchZoomView({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onUpdate((event) => {
      scale.set(Math.max(1, event.scale));
      focalOffset.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 });
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
