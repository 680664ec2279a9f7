import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../types/adapters/storage';

const PARTIAL_FILE_NAME = 'partial-write';

/** Synchronous, so that writes finish in call order and can share one partial file. */
function moveIntoDocuments(source: File, path: string): void {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  source.moveSync(destination, { overwrite: true });
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readText: async (path) => new File(Paths.document, path).text(),
  async writeFile(path, content) {
    // File.write is not atomic on either platform.
    const partialFile = new File(Paths.cache, PARTIAL_FILE_NAME);
    partialFile.write(content);
    moveIntoDocuments(partialFile, path);
  },
  importFile: async (sourceUri, path) => moveIntoDocuments(new File(sourceUri), path),
  deleteFile: async (path) => deleteIfExists(new File(Paths.document, path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
};
