import type { ComponentType, ReactNode } from 'react';
import type { MapAssets } from './mapAssets';
import type { ImageDecoder, ImagePicker, Sharing, ViewCapture } from './media';
import type { Connectivity, FileUploader } from './network';
import type { Passkeys } from './passkeys';
import type { FileStore, KeyValueStore, SecureStore } from './storage';
import type {
  AppLifecycle,
  BackgroundScheduler,
  DeviceSystem,
  Haptics,
  LocationSource,
} from './system';
import type { DateTimePickerProps, HtmlViewProps, OptionPickerProps } from './views';

/** Everything that the app needs from the device. An entry point passes these to registerApp. */
export interface Adapters {
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  fileStore: FileStore;
  fileUploader: FileUploader;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  system: DeviceSystem;
  haptics: Haptics;
  location: LocationSource;
  passkeys: Passkeys;
  imagePicker: ImagePicker;
  imageDecoder: ImageDecoder;
  viewCapture: ViewCapture;
  sharing: Sharing;
  mapAssets: MapAssets;
  HtmlView: ComponentType<HtmlViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  OptionPicker: <Value extends string>(props: OptionPickerProps<Value>) => ReactNode;
}
