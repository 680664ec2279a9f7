import type { FileUploader } from '../../types/adapters/network';
import type { PhotoUpload } from '../../types/api';
import { sendAuthorizedRequest, type ApiConnection } from './apiClient';
import { checkResponse } from './checkResponse';
import { photoUploadSchema } from './responseSchemas';
import { runWithTimeout } from './runWithTimeout';

// Counted from the last progress event, so that a slow upload that is progressing never times out.
const STALL_TIMEOUT_MS = 60_000;

interface PhotoRequest {
  surveyId: string;
  photoId: string;
  path: string;
  signal: AbortSignal;
  /** The whole file has been sent, and only the response is outstanding. */
  onBodySent: () => void;
}

/** Uploads through the native uploader, which streams the file and reports progress. */
export function postPhoto(
  connection: ApiConnection,
  fileUploader: FileUploader,
  request: PhotoRequest,
): Promise<PhotoUpload> {
  const { apiUrl, clock } = connection;
  return sendAuthorizedRequest(connection, (headers) =>
    runWithTimeout(
      async (signal, restartTimeout) => {
        const response = await fileUploader.uploadFile({
          path: request.path,
          url: `${apiUrl}/surveys/${request.surveyId}/photos/${request.photoId}`,
          headers: { ...headers, 'Content-Type': 'image/jpeg' },
          signal,
          onProgress: (sentByteCount, totalByteCount) => {
            restartTimeout();
            if (sentByteCount === totalByteCount) request.onBodySent();
          },
        });
        const body = await response.json().catch(() => undefined);
        return checkResponse({ response, data: body, error: body }, photoUploadSchema);
      },
      { clock, timeoutMs: STALL_TIMEOUT_MS, signals: [connection.signal, request.signal] },
    ),
  );
}
