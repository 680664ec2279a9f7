import * as ExpoSecureStore from 'expo-secure-store';
import type { SecureStore } from '../types/adapters/storage';

// The default, WHEN_UNLOCKED, would stop a background sync from reading its tokens.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
