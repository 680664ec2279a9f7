import { AppState } from 'react-native';
import type { AppLifecycle } from '../types/adapters/system';

// "inactive" counts as foreground: iOS reports it under permission and passkey dialogs.
export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  addListener(listener) {
    let wasForeground = nativeAppLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
