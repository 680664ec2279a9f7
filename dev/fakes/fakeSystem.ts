import { randomUUID } from 'node:crypto';
import type {
  AppLifecycle,
  BackgroundScheduler,
  ColorScheme,
  DeviceLocale,
  DevicePosition,
  DeviceSystem,
  Haptics,
  LocationSource,
  Unsubscribe,
} from '../../app/src/types/adapters/system';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.listeners.forEach((listener) => listener(isForeground));
  }

  isForeground(): boolean {
    return this.isActive;
  }

  addListener(listener: (isForeground: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export class FakeBackgroundScheduler implements BackgroundScheduler {
  private registeredTask: (() => Promise<void>) | null = null;

  async runRegisteredTask(): Promise<void> {
    if (!this.registeredTask) throw new Error('registerTask has not been called');
    await this.registeredTask();
  }

  registerTask(runTask: () => Promise<void>): void {
    this.registeredTask = runTask;
  }
}

export class FakeDeviceSystem implements DeviceSystem {
  readonly appVersion = '1.0.0';
  readonly announcedMessages: string[] = [];
  locales: [DeviceLocale, ...DeviceLocale[]] = [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', decimalSeparator: '.' },
  ];
  fontScale = 1;
  appearance: ColorScheme | 'system' = 'system';
  isSplashScreenVisible = true;
  settingsOpenCount = 0;

  createUuid(): string {
    return randomUUID();
  }

  getLocales(): [DeviceLocale, ...DeviceLocale[]] {
    return this.locales;
  }

  getFontScale(): number {
    return this.fontScale;
  }

  setAppearance(appearance: ColorScheme | 'system'): void {
    this.appearance = appearance;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  announceMessage(message: string): void {
    this.announcedMessages.push(message);
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}

export class FakeHaptics implements Haptics {
  readonly playedKinds: string[] = [];

  playFeedback(kind: string): void {
    this.playedKinds.push(kind);
  }
}

export class FakeLocationSource implements LocationSource {
  isPermitted = false;
  /** null simulates disabled location services; a pending promise simulates a slow fix. */
  position: DevicePosition | Promise<DevicePosition> | null = null;

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async getCurrentPosition(): Promise<DevicePosition> {
    if (!this.position) throw new Error('Location services are disabled');
    return this.position;
  }
}
