import appPackage from '../../../app/package.json';
import type {
  AppLifecycle,
  DeviceLocale,
  DeviceSystem,
} from '../../../app/src/types/adapters/system';
import { readPreviewDevice } from '../previewDevice';
import { showSettingsSheet } from '../shell/deviceSettings';

declare global {
  interface Document {
    /** WAI-ARIA's announcement API, which TypeScript's DOM library does not declare. */
    ariaNotify?(message: string): void;
  }
}

function createDeviceLocale(languageTag: string): DeviceLocale {
  const { language, region } = new Intl.Locale(languageTag);
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(0.5);
  return {
    languageTag,
    languageCode: language,
    regionCode: region ?? null,
    decimalSeparator: numberParts.find((part) => part.type === 'decimal')?.value ?? null,
  };
}

export const browserSystem: DeviceSystem = {
  appVersion: appPackage.version,
  createUuid: () => crypto.randomUUID(),
  getLocales() {
    // On Linux, Chromium can append a POSIX modifier ("en-US@posix") that Intl refuses.
    const browserLanguageTag = navigator.language.replace(/@.*/, '');
    return [createDeviceLocale(readPreviewDevice().languageTag ?? browserLanguageTag)];
  },
  getFontScale: () => readPreviewDevice().fontScale,
  setAppearance(appearance, backgroundColor) {
    const { style } = document.documentElement;
    style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    style.backgroundColor = backgroundColor;
  },
  hideSplashScreen() {},
  announceMessage: (message) => document.ariaNotify?.(message),
  openAppSettings: showSettingsSheet,
};

export const browserAppLifecycle: AppLifecycle = {
  isForeground: () => !document.hidden,
  addListener(listener) {
    const notifyListener = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
