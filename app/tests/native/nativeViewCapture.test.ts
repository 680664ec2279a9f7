import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeViewCapture } from '../../src/native/nativeViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: null };
const CARD_SIZE = { width: 1080, height: 1350 };

it('requests the size in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await nativeViewCapture.capturePng(viewRef, CARD_SIZE);

  const expectedSize = Platform.select({ ios: { width: 360, height: 450 }, android: CARD_SIZE });
  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', ...expectedSize });
});

it('returns a file URI', async () => {
  const libraryResult = Platform.OS === 'ios' ? '/cache/card.png' : 'file:///cache/card.png';
  jest.mocked(captureRef).mockResolvedValue(libraryResult);

  expect(await nativeViewCapture.capturePng(viewRef, CARD_SIZE)).toBe('file:///cache/card.png');
});
