import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../types/adapters/media';

export const nativeViewCapture: ViewCapture = {
  async capturePng(viewRef, { width, height }) {
    if (Platform.OS === 'android') return captureRef(viewRef, { format: 'png', width, height });

    // iOS takes the size in points and returns a path without a scheme.
    const pixelRatio = PixelRatio.get();
    const path = await captureRef(viewRef, {
      format: 'png',
      width: width / pixelRatio,
      height: height / pixelRatio,
    });
    return `file://${path}`;
  },
};
