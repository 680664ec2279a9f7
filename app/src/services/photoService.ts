import { createSemaphore } from '../lib/semaphore';
import { getPhotoPath, getThumbnailPath } from '../models/survey/photoPaths';
import { isSurveyRecord } from '../models/survey/surveyRecord';
import type { FileStore } from '../types/adapters/storage';
import { requireScope, type OwnerScope, type ScopeStore } from './ownerScope';

export type PhotoSize = 'full' | 'thumbnail';

const DOWNLOAD_TIMEOUTS_MS: Record<PhotoSize, number> = { thumbnail: 30_000, full: 180_000 };

export interface PhotoService {
  /** Returns the local file's URI, after downloading it if needed. Rejects when unavailable. */
  getPhotoUri(surveyId: string, photoId: string, size: PhotoSize): Promise<string>;
}

interface PhotoDownload {
  surveyId: string;
  photoId: string;
  size: PhotoSize;
  path: string;
}

export function createPhotoService(fileStore: FileStore, scopeStore: ScopeStore): PhotoService {
  // Separate limits keep a list of thumbnails from delaying the photo that the user has opened.
  const downloadPermits = { thumbnail: createSemaphore(4), full: createSemaphore(2) };
  const downloadsByPath = new Map<string, Promise<string>>();

  async function downloadPhoto(scope: OwnerScope, download: PhotoDownload): Promise<string> {
    const { surveyId, photoId, size, path } = download;
    const content = await scope.api.sendRequest(
      (client) =>
        client.GET('/surveys/{id}/photos/{photoId}', {
          params: { path: { id: surveyId, photoId }, query: { size } },
          parseAs: 'arrayBuffer',
        }),
      { timeoutMs: DOWNLOAD_TIMEOUTS_MS[size] },
    );

    // A survey that was deleted during the download must leave no file.
    if (isSurveyRecord(scope.surveyStore.getRecordState(surveyId))) {
      await fileStore.writeFile(path, new Uint8Array(content));
    }

    const uri = await fileStore.getFileUri(path);
    if (uri === null) {
      throw new Error(`Survey ${surveyId} of photo ${photoId} is not on the device`);
    }
    return uri;
  }

  return {
    async getPhotoUri(surveyId, photoId, size) {
      const scope = requireScope(scopeStore);
      const fullPath = getPhotoPath(scope.ownerId, surveyId, photoId);
      const path = size === 'full' ? fullPath : getThumbnailPath(scope.ownerId, surveyId, photoId);
      const uri = (await fileStore.getFileUri(path)) ?? (await fileStore.getFileUri(fullPath));
      if (uri !== null) return uri;

      const activeDownload =
        downloadsByPath.get(path) ??
        downloadPermits[size]
          .runTask(() => downloadPhoto(scope, { surveyId, photoId, size, path }))
          .finally(() => downloadsByPath.delete(path));
      downloadsByPath.set(path, activeDownload);
      return activeDownload;
    },
  };
}
