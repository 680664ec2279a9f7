import type { Adapters } from '../../app/src/types/adapters';
import type { DateTimePickerProps, OptionPickerProps } from '../../app/src/types/adapters/views';
import { FakeFileStore } from './fakeFileStore';
import { FakeMapAssets } from './fakeMapAssets';
import { FakeImageDecoder, FakeImagePicker, FakeSharing, FakeViewCapture } from './fakeMedia';
import { FakeConnectivity, FakeFileUploader } from './fakeNetwork';
import { FakePasskeys } from './fakePasskeys';
import { FakeKeyValueStore, FakeSecureStore } from './fakeStorage';
import {
  FakeAppLifecycle,
  FakeBackgroundScheduler,
  FakeDeviceSystem,
  FakeHaptics,
  FakeLocationSource,
} from './fakeSystem';
import { createFakeHtmlView, createFakeView, type FakeHtmlView, type FakeView } from './fakeViews';

/** Method syntax makes onSelect bivariant, so that one fake accepts every Value type. */
interface AnyOptionPickerProps extends Omit<OptionPickerProps<string>, 'onSelect'> {
  onSelect(value: string): void;
}

export interface FakeAdapters extends Adapters {
  keyValueStore: FakeKeyValueStore;
  secureStore: FakeSecureStore;
  fileStore: FakeFileStore;
  fileUploader: FakeFileUploader;
  connectivity: FakeConnectivity;
  appLifecycle: FakeAppLifecycle;
  backgroundScheduler: FakeBackgroundScheduler;
  system: FakeDeviceSystem;
  haptics: FakeHaptics;
  location: FakeLocationSource;
  passkeys: FakePasskeys;
  imagePicker: FakeImagePicker;
  imageDecoder: FakeImageDecoder;
  viewCapture: FakeViewCapture;
  sharing: FakeSharing;
  mapAssets: FakeMapAssets;
  htmlView: FakeHtmlView;
  dateTimePicker: FakeView<DateTimePickerProps>;
  optionPicker: FakeView<AnyOptionPickerProps>;
}

/** An in-memory device for tests and Node scripts: online, in the foreground and empty. */
export function createFakeAdapters(): FakeAdapters {
  const fileStore = new FakeFileStore();
  const htmlView = createFakeHtmlView();
  const dateTimePicker = createFakeView<DateTimePickerProps>();
  const optionPicker = createFakeView<AnyOptionPickerProps>();
  return {
    keyValueStore: new FakeKeyValueStore(),
    secureStore: new FakeSecureStore(),
    fileStore,
    fileUploader: new FakeFileUploader(fileStore),
    connectivity: new FakeConnectivity(),
    appLifecycle: new FakeAppLifecycle(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    system: new FakeDeviceSystem(),
    haptics: new FakeHaptics(),
    location: new FakeLocationSource(),
    passkeys: new FakePasskeys(),
    imagePicker: new FakeImagePicker(),
    imageDecoder: new FakeImageDecoder(fileStore),
    viewCapture: new FakeViewCapture(),
    sharing: new FakeSharing(),
    mapAssets: new FakeMapAssets(),
    htmlView,
    dateTimePicker,
    optionPicker,
    HtmlView: htmlView.Component,
    DateTimePicker: dateTimePicker.Component,
    OptionPicker: optionPicker.Component,
  };
}
