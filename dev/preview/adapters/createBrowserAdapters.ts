import type { Adapters } from '../../../app/src/types/adapters';
import { BrowserDateTimePicker } from '../pickers/BrowserDateTimePicker';
import { BrowserOptionPicker } from '../pickers/BrowserOptionPicker';
import { browserFileStore } from './browserFileStore';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserImageDecoder, browserImagePicker } from './browserImages';
import { browserLocation } from './browserLocation';
import { createBrowserMapAssets } from './browserMapAssets';
import { browserConnectivity, browserFileUploader } from './browserNetwork';
import { browserPasskeys } from './browserPasskeys';
import { browserSharing } from './browserSharing';
import { browserKeyValueStore, browserSecureStore } from './browserStorage';
import { browserAppLifecycle, browserSystem } from './browserSystem';
import { createBrowserViewCapture } from './browserViewCapture';

export function createBrowserAdapters(): Adapters {
  return {
    keyValueStore: browserKeyValueStore,
    secureStore: browserSecureStore,
    fileStore: browserFileStore,
    fileUploader: browserFileUploader,
    connectivity: browserConnectivity,
    appLifecycle: browserAppLifecycle,
    // A desktop browser has no background tasks and no haptics.
    backgroundScheduler: { registerTask() {} },
    haptics: { playFeedback() {} },
    system: browserSystem,
    location: browserLocation,
    passkeys: browserPasskeys,
    imagePicker: browserImagePicker,
    imageDecoder: browserImageDecoder,
    viewCapture: createBrowserViewCapture(),
    sharing: browserSharing,
    mapAssets: createBrowserMapAssets(),
    HtmlView: BrowserHtmlView,
    DateTimePicker: BrowserDateTimePicker,
    OptionPicker: BrowserOptionPicker,
  };
}
