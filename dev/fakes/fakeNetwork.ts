import type {
  Connectivity,
  FileUploader,
  FileUploadRequest,
} from '../../app/src/types/adapters/network';
import type { Unsubscribe } from '../../app/src/types/adapters/system';
import type { FakeFileStore } from './fakeFileStore';

export class FakeConnectivity implements Connectivity {
  /** Assigning this notifies no listener, as when the network changes while the app is suspended. */
  isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  addListener(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

/** Sends real HTTP requests with the global fetch. */
export class FakeFileUploader implements FileUploader {
  readonly requests: FileUploadRequest[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async uploadFile(request: FileUploadRequest): Promise<Response> {
    this.requests.push(request);
    const { path, url, headers, signal, onProgress } = request;
    const body = this.fileStore.readBytes(path);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress(body.length, body.length);
    return response;
  }
}
