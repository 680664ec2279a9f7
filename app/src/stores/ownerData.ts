import { getOwnerDirectory } from '../models/survey/photoPaths';
import type { Adapters } from '../types/adapters';

export type StorageAdapters = Pick<Adapters, 'keyValueStore' | 'fileStore'>;

export function getOwnerKeyPrefix(ownerId: string): string {
  return `owner:${ownerId}:`;
}

export async function eraseOwnerData(
  { keyValueStore, fileStore }: StorageAdapters,
  ownerId: string,
): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.removeItems(keys.filter((key) => key.startsWith(getOwnerKeyPrefix(ownerId))));
  await fileStore.deleteDirectory(getOwnerDirectory(ownerId));
}
