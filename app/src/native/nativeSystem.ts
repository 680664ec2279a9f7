import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Linking, PixelRatio } from 'react-native';
import appPackage from '../../package.json';
import type { DeviceSystem } from '../types/adapters/system';

/** Keeps the splash screen visible until hideSplashScreen is called. */
export function createNativeSystem(): DeviceSystem {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: appPackage.version,
    createUuid: randomUUID,
    getLocales,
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
