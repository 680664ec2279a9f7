import { createStore, del, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from '../../../app/src/types/adapters/storage';
import { getDescendantPaths, getEntryNames } from '../../fakes/filePaths';
import { assertStorageAvailable } from './browserStorage';
import { readObjectUrl } from './objectUrls';

const blobStore = createStore('fileStore', 'entries');
const objectUrlsByPath = new Map<string, string>();

export async function readStoredBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) throw new Error(`No file at path ${path}`);
  return blob;
}

async function writeStoredBlob(path: string, blob: Blob): Promise<void> {
  assertStorageAvailable();
  await set(path, blob, blobStore);
  revokeObjectUrl(path);
}

function revokeObjectUrl(path: string): void {
  URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
  objectUrlsByPath.delete(path);
}

function getPathsWithPrefix(prefix: string): Promise<string[]> {
  const keyRange = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return blobStore('readonly', async (store) => {
    const paths = await promisifyRequest(store.getAllKeys(keyRange));
    return paths.map(String);
  });
}

export const browserFileStore: FileStore = {
  async getFileUri(path) {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  listDirectory: async (path) => getEntryNames(await getPathsWithPrefix(path), path),
  readText: async (path) => (await readStoredBlob(path)).text(),
  // slice() narrows the buffer type to ArrayBuffer, which Blob requires.
  writeFile: (path, content) => writeStoredBlob(path, new Blob([content.slice()])),
  async importFile(sourceUri, path) {
    await writeStoredBlob(path, await readObjectUrl(sourceUri));
    URL.revokeObjectURL(sourceUri);
  },
  async deleteFile(path) {
    await del(path, blobStore);
    revokeObjectUrl(path);
  },
  async deleteDirectory(path) {
    const filePaths = getDescendantPaths(await getPathsWithPrefix(path), path);
    await delMany(filePaths, blobStore);
    filePaths.forEach(revokeObjectUrl);
  },
};
