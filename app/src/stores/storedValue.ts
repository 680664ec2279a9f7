import type { z } from 'zod';
import type { KeyValueStore } from '../types/adapters/storage';
import { getOwnerKeyPrefix } from './ownerData';
import { convertWriteError } from './storageError';
import { createVersionedJson } from './versionedJson';

interface StoredValueOptions<Value> {
  name: string;
  /** With an ownerId the value is erased with that account; without one it is device-wide. */
  ownerId?: string;
  schemaVersion: number;
  schema: z.ZodType<Value>;
}

/** One key of non-critical data, such as a cache or a setting. */
export interface StoredValue<Value> {
  /** Resolves to null when the value is absent, unreadable, or of another schemaVersion. */
  readValue(): Promise<Value | null>;
  /** Rejects with a StorageError. */
  writeValue(value: Value): Promise<void>;
  removeValue(): Promise<void>;
}

export function createStoredValue<Value>(
  keyValueStore: KeyValueStore,
  { name, ownerId, schemaVersion, schema }: StoredValueOptions<Value>,
): StoredValue<Value> {
  const key = ownerId === undefined ? `device:${name}` : getOwnerKeyPrefix(ownerId) + name;
  const { parseValue, serializeValue } = createVersionedJson(schemaVersion, schema);
  return {
    readValue: () => keyValueStore.getItem(key).then(parseValue, () => null),
    writeValue: (value) =>
      convertWriteError(keyValueStore.setItem(key, serializeValue(value)), key),
    removeValue: () => keyValueStore.removeItems([key]),
  };
}
