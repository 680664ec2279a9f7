import { profileChangesSchema, type ProfileChanges } from '../models/profile';
import type { KeyValueStore } from '../types/adapters/storage';
import { createStoredValue, type StoredValue } from './storedValue';

/** Holds an account's unsent profile edits from its sign-out until its next sign-in. */
export function createProfileChangeStorage(
  keyValueStore: KeyValueStore,
  ownerId: string,
): StoredValue<ProfileChanges> {
  return createStoredValue(keyValueStore, {
    name: 'profileChanges',
    ownerId,
    schemaVersion: 1,
    schema: profileChangesSchema,
  });
}
