/** String storage that survives a restart. A write rejects when the device is full. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  getItems(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** Encrypted string storage. A read rejects when the keychain is unavailable. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Files in the document directory. Every path is relative to it, because its absolute path can
 * change between starts. Writes create parent directories and replace an existing file; deleting
 * an absent path succeeds.
 */
export interface FileStore {
  /** Returns a URI that an image view can load, or null when the file is absent. */
  getFileUri(path: string): Promise<string | null>;
  /** Returns the names of the directory's entries; an absent directory has none. */
  listDirectory(path: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  /** An interrupted write never leaves a partial file at path. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Moves the temporary file at sourceUri to path. */
  importFile(sourceUri: string, path: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}
