import type { ExpoConfig } from 'expo/config';
import appPackage from './package.json';
import permissionTexts from './permissionTexts.json';
import designTokens from './src/config/designTokens.json';

const BUNDLE_ID = process.env.APP_BUNDLE_ID || 'org.example.clearfathom';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER || '1';
const PASSKEY_RP_ID = process.env.PASSKEY_RP_ID;

const { light, dark } = designTokens.colors;

const config: ExpoConfig = {
  name: 'Clearfathom',
  slug: 'clearfathom',
  scheme: 'clearfathom',
  version: appPackage.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: light.primary,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: BUILD_NUMBER,
    associatedDomains: PASSKEY_RP_ID ? [`webcredentials:${PASSKEY_RP_ID}`] : undefined,
    infoPlist: { ...permissionTexts.en, RCTAsyncStorageExcludeFromBackup: false },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-icon-background.png',
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-foreground.png',
    },
    // Declared by Expo's template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { image: './assets/images/splash.png', backgroundColor: dark.background },
      },
    ],
    ['./plugins/withAndroidAccentColor', { light: light.primary, dark: dark.primary }],
    './plugins/withAndroidBackupRules',
    ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
  ],
};

export default config;
