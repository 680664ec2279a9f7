import type { KeyValueStore, SecureStore } from '../../app/src/types/adapters/storage';

const SECURE_KEY_PATTERN = /^[\w.-]+$/;

export class FakeKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** The key of each successful setItem call, in order. */
  readonly writtenKeys: string[] = [];
  isFull = false;

  /** Simulates Android deleting the AsyncStorage database. */
  deleteDatabase(): void {
    this.entries.clear();
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async getItems(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error(`Cannot write key ${key}: the device is full`);
    this.entries.set(key, value);
    this.writtenKeys.push(key);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.entries.delete(key));
  }
}

export class FakeSecureStore implements SecureStore {
  readonly entries = new Map<string, string>();
  /** While true, every call rejects, as before the first unlock after a restart. */
  isLocked = false;

  async getItem(key: string): Promise<string | null> {
    this.assertAccessible(key);
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertAccessible(key);
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertAccessible(key);
    this.entries.delete(key);
  }

  private assertAccessible(key: string): void {
    if (!SECURE_KEY_PATTERN.test(key)) throw new Error(`expo-secure-store refuses key ${key}`);
    if (this.isLocked) throw new Error(`Cannot access key ${key}: the keychain is locked`);
  }
}
