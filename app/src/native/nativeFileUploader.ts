import { File, Paths } from 'expo-file-system';
import type { FileUploader } from '../types/adapters/network';

export const nativeFileUploader: FileUploader = {
  async uploadFile({ path, url, headers, signal, onProgress }) {
    const result = await new File(Paths.document, path).upload(url, {
      headers,
      signal,
      // The default on iOS, a background session, waits for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    // Response refuses an empty string as the body of a 204.
    return new Response(result.body || null, { status: result.status, headers: result.headers });
  },
};
