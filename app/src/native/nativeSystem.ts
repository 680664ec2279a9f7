import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Linking, PixelRatio } from 'react-native';
import appPackage from '../../package.json';
import type { DeviceLocale, DeviceSystem } from '../types/adapters/system';

/** Android can report Indonesian by its obsolete code "in"; languageTag always has "id". */
function normalizeLanguageCode(locale: DeviceLocale): DeviceLocale {
  return { ...locale, languageCode: locale.languageTag.split('-')[0] ?? null };
}

/** Keeps the splash screen visible until hideSplashScreen is called. */
export function createNativeSystem(): DeviceSystem {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: appPackage.version,
    createUuid: randomUUID,
    getLocales() {
      const [firstLocale, ...otherLocales] = getLocales();
      return [normalizeLanguageCode(firstLocale), ...otherLocales.map(normalizeLanguageCode)];
    },
    getFontScale: () => PixelRatio.getFontScale(),
    setAppearance(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: SplashScreen.hide,
    announceMessage(message) {
      // Without queue, VoiceOver interrupts the speech in progress.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
