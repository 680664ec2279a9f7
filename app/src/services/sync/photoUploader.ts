import { postPhoto } from '../../lib/api/postPhoto';
import { createSemaphore } from '../../lib/semaphore';
import { getPhotoPath } from '../../models/survey/photoPaths';
import { getProgress, setPhotoProgress } from '../../stores/syncStore';
import type { Survey } from '../../types/api';
import { classifySyncError, MissingPhotoError, type SyncOutcome } from './classifySyncError';
import type { SyncContext } from './syncContext';

// Two files are sent at a time. A third request starts while one of them only awaits its response,
// which would otherwise leave the link idle for a round trip.
const MAX_SENDING_COUNT = 2;
const MAX_REQUEST_COUNT = 3;

interface PhotoUploader {
  /** Resolves to the outcome of the first failed photo, or to null if the server has them all. */
  uploadMissingPhotos(
    survey: Survey,
    signal: AbortSignal,
    onLastPhotoStarted: () => void,
  ): Promise<SyncOutcome | null>;
}

export function createPhotoUploader(context: SyncContext): PhotoUploader {
  const { ownerId, adapters, connection, syncStore } = context;
  const sendingPermits = createSemaphore(MAX_SENDING_COUNT);
  const requestPermits = createSemaphore(MAX_REQUEST_COUNT);

  return {
    async uploadMissingPhotos({ id, photoIds, missingPhotoIds }, signal, onLastPhotoStarted) {
      const uploads: Promise<void>[] = [];
      const outcomes: SyncOutcome[] = [];
      let uploadedCount = photoIds.length - missingPhotoIds.length;

      async function uploadPhoto(photoId: string, onBodySent: () => void): Promise<void> {
        if (outcomes.length > 0) return;

        const path = getPhotoPath(ownerId, id, photoId);
        try {
          if ((await adapters.fileStore.getFileUri(path)) === null) {
            throw new MissingPhotoError(`No file at path ${path}`);
          }
          const request = { surveyId: id, photoId, path, signal, onBodySent };
          await postPhoto(connection, adapters.fileUploader, request);
          uploadedCount += 1;
          setPhotoProgress(syncStore, id, getProgress(uploadedCount, photoIds.length));
        } catch (error) {
          outcomes.push(classifySyncError(error, photoId));
        }
      }

      setPhotoProgress(syncStore, id, getProgress(uploadedCount, photoIds.length));
      for (const photoId of missingPhotoIds) {
        const releaseRequest = await requestPermits.acquirePermit();
        const releaseSending = await sendingPermits.acquirePermit();
        const upload = uploadPhoto(photoId, releaseSending).finally(() => {
          releaseSending();
          releaseRequest();
        });
        uploads.push(upload);
      }
      onLastPhotoStarted();

      await Promise.all(uploads);
      setPhotoProgress(syncStore, id, null);
      return outcomes[0] ?? null;
    },
  };
}
