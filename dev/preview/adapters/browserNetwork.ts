import type { Connectivity, FileUploader } from '../../../app/src/types/adapters/network';
import { readStoredBlob } from './browserFileStore';

async function canReachPreviewServer(): Promise<boolean> {
  return (await fetch('/', { cache: 'no-store' }).catch(() => null)) !== null;
}

export const browserConnectivity: Connectivity = {
  // A computer with no network reports that it is offline, but still reaches its own dev servers.
  isOnline: async () => navigator.onLine || canReachPreviewServer(),
  addListener(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};

function createResponse(request: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const [, name = '', value = ''] of request
    .getAllResponseHeaders()
    .matchAll(/^(.+?): (.*)/gm)) {
    headers.append(name, value);
  }
  return new Response(request.responseText || null, { status: request.status, headers });
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export const browserFileUploader: FileUploader = {
  async uploadFile({ path, url, headers, signal, onProgress }) {
    const body = await readStoredBlob(path);
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = (event) => onProgress(event.loaded, event.total);
      request.onload = () => resolve(createResponse(request));
      request.onerror = () => reject(new Error(`POST ${url} failed without a response`));
      request.onabort = () => reject(signal.reason);
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
};
