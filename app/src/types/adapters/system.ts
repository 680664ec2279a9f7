export type Unsubscribe = () => void;

export type ColorScheme = 'light' | 'dark';

export interface AppLifecycle {
  isForeground(): boolean;
  addListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Must be called while the entry module loads: a background start mounts no component. */
  registerTask(runTask: () => Promise<void>): void;
}

export interface DeviceLocale {
  /** BCP 47, such as "es-MX". */
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
  /** The separator on the device's number pad. */
  decimalSeparator: string | null;
}

export interface DeviceSystem {
  appVersion: string;
  createUuid(): string;
  /** The user's locales, most preferred first. */
  getLocales(): readonly [DeviceLocale, ...DeviceLocale[]];
  getFontScale(): number;
  /** Applies the appearance to system UI: keyboard, pickers and the root view. */
  setAppearance(appearance: ColorScheme | 'system', backgroundColor: string): void;
  hideSplashScreen(): void;
  /** Has the screen reader speak the message. */
  announceMessage(message: string): void;
  openAppSettings(): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'tap' | 'success' | 'error'): void;
}

export interface DevicePosition {
  lat: number;
  lng: number;
  accuracyM: number | null;
}

export interface LocationSource {
  /** Resolves to whether foreground location is permitted. */
  requestPermission(): Promise<boolean>;
  /** Has no timeout of its own, and rejects when location services are off. */
  getCurrentPosition(): Promise<DevicePosition>;
}
