import type { Page } from '@playwright/test';

/** Lists the keys of the preview's key-value store and the paths of its file store. */
export function listStoredKeys(page: Page) {
  return page.evaluate(async () => {
    const keys: string[] = [];
    for (const databaseName of ['keyValueStore', 'fileStore']) {
      const openRequest = indexedDB.open(databaseName);
      await new Promise((resolve) => (openRequest.onsuccess = resolve));
      const store = openRequest.result.transaction('entries').objectStore('entries');
      const keysRequest = store.getAllKeys();
      await new Promise((resolve) => (keysRequest.onsuccess = resolve));
      keys.push(...keysRequest.result.map(String));
    }
    return keys;
  });
}
