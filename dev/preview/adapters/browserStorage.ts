import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStore, SecureStore } from '../../../app/src/types/adapters/storage';
import { readPreviewDevice } from '../previewDevice';

const SECURE_KEY_PREFIX = 'secureStore:';

const valueStore = createStore('keyValueStore', 'entries');

export function assertStorageAvailable(): void {
  if (readPreviewDevice().isStorageFull) throw new Error('previewDevice.isStorageFull is true');
}

export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: () => keys<string>(valueStore),
  getItem: async (key) => (await get<string>(key, valueStore)) ?? null,
  async getItems(itemKeys) {
    const values = await getMany<string>([...itemKeys], valueStore);
    return itemKeys.map((key, index) => [key, values[index] ?? null]);
  },
  async setItem(key, value) {
    assertStorageAvailable();
    await set(key, value, valueStore);
  },
  removeItems: (itemKeys) => delMany([...itemKeys], valueStore),
};

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};
