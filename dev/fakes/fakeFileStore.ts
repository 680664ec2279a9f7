import type { FileStore } from '../../app/src/types/adapters/storage';
import { getDescendantPaths, getEntryNames } from './filePaths';

type FileContent = string | Uint8Array;

export class FakeFileStore implements FileStore {
  /** Files in the document directory, by relative path. */
  readonly files = new Map<string, FileContent>();
  /** Files in the cache directory, by URI. */
  readonly temporaryFiles = new Map<string, FileContent>();
  documentDirectoryUri = 'file:///documents/';
  isFull = false;
  private nextTemporaryFileId = 1;

  /** Returns a URI that importFile accepts. */
  createTemporaryFile(content: FileContent): string {
    const uri = `file:///cache/${this.nextTemporaryFileId++}`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  readBytes(path: string): Uint8Array<ArrayBuffer> {
    return new Uint8Array(Buffer.from(this.getContent(path)));
  }

  async getFileUri(path: string): Promise<string | null> {
    return this.files.has(path) ? this.documentDirectoryUri + path : null;
  }

  async listDirectory(path: string): Promise<string[]> {
    return getEntryNames([...this.files.keys()], path);
  }

  async readText(path: string): Promise<string> {
    return Buffer.from(this.getContent(path)).toString();
  }

  async writeFile(path: string, content: FileContent): Promise<void> {
    if (this.isFull) throw new Error(`Cannot write ${path}: the device is full`);
    this.files.set(path, content);
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const content = this.temporaryFiles.get(sourceUri);
    if (content === undefined) throw new Error(`No temporary file at sourceUri ${sourceUri}`);
    await this.writeFile(path, content);
    this.temporaryFiles.delete(sourceUri);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    for (const filePath of getDescendantPaths([...this.files.keys()], path)) {
      this.files.delete(filePath);
    }
  }

  private getContent(path: string): FileContent {
    const content = this.files.get(path);
    if (content === undefined) throw new Error(`No file at path ${path}`);
    return content;
  }
}
