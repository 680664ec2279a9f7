import type { Unsubscribe } from './system';

export interface Connectivity {
  /** False only when the device is known to have no connection. */
  isOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface FileUploadRequest {
  /** A FileStore path. */
  path: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentByteCount: number, totalByteCount: number) => void;
}

export interface FileUploader {
  /** POSTs the file as the raw body. Resolves for any status; rejects on failure or abort. */
  uploadFile(request: FileUploadRequest): Promise<Response>;
}
