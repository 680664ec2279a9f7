import { createStore, type StoreApi } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '../models/settings';
import type { KeyValueStore } from '../types/adapters/storage';
import { createStoredValue } from './storedValue';

export interface SettingsStore {
  store: StoreApi<Settings>;
  loadSettings(): Promise<void>;
  /** Applies the changes at once, and rejects if they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const store = createStore<Settings>(() => ({ appearance: 'system', language: 'system' }));
  const storedSettings = createStoredValue(keyValueStore, {
    name: 'settings',
    schemaVersion: 1,
    schema: settingsSchema,
  });
  return {
    store,
    async loadSettings() {
      store.setState((await storedSettings.readValue()) ?? {});
    },
    async updateSettings(changes) {
      store.setState(changes);
      await storedSettings.writeValue(store.getState());
    },
  };
}
