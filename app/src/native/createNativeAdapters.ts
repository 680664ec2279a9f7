import { Platform } from 'react-native';
import type { Adapters } from '../types/adapters';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeBackgroundScheduler } from './nativeBackgroundScheduler';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeFileStore } from './nativeFileStore';
import { nativeFileUploader } from './nativeFileUploader';
import { nativeHaptics } from './nativeHaptics';
import { NativeHtmlView } from './NativeHtmlView';
import { nativeImageDecoder } from './nativeImageDecoder';
import { nativeImagePicker } from './nativeImagePicker';
import { nativeKeyValueStore } from './nativeKeyValueStore';
import { nativeLocation } from './nativeLocation';
import { nativeMapAssets } from './nativeMapAssets';
import { nativePasskeys } from './nativePasskeys';
import { nativeSecureStore } from './nativeSecureStore';
import { nativeSharing } from './nativeSharing';
import { createNativeSystem } from './nativeSystem';
import { nativeViewCapture } from './nativeViewCapture';
import { AndroidDateTimePicker } from './pickers/AndroidDateTimePicker';
import { AndroidOptionPicker } from './pickers/AndroidOptionPicker';
import { IosDateTimePicker } from './pickers/IosDateTimePicker';
import { IosOptionPicker } from './pickers/IosOptionPicker';

export function createNativeAdapters(): Adapters {
  const isIos = Platform.OS === 'ios';
  return {
    keyValueStore: nativeKeyValueStore,
    secureStore: nativeSecureStore,
    fileStore: nativeFileStore,
    fileUploader: nativeFileUploader,
    connectivity: createNativeConnectivity(),
    appLifecycle: nativeAppLifecycle,
    backgroundScheduler: nativeBackgroundScheduler,
    system: createNativeSystem(),
    haptics: nativeHaptics,
    location: nativeLocation,
    passkeys: nativePasskeys,
    imagePicker: nativeImagePicker,
    imageDecoder: nativeImageDecoder,
    viewCapture: nativeViewCapture,
    sharing: nativeSharing,
    mapAssets: nativeMapAssets,
    HtmlView: NativeHtmlView,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    OptionPicker: isIos ? IosOptionPicker : AndroidOptionPicker,
  };
}
