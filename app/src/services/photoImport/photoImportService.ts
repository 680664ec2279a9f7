import { z } from 'zod';
import surveyLimits from '../../generated/surveyLimits.json';
import { createSemaphore } from '../../lib/semaphore';
import { getPhotoPath } from '../../models/survey/photoPaths';
import {
  createPhotoImportStore,
  type PhotoImportStore,
  type PhotoSource,
} from '../../stores/photoImportStore';
import { createStoredValue } from '../../stores/storedValue';
import type { Adapters } from '../../types/adapters';
import type { ImagePickResult } from '../../types/adapters/media';
import type { DraftService } from '../draftService';
import { requireScope, type ScopeStore } from '../ownerScope';
import type { SurveyService } from '../surveyService';
import { storePhoto } from './storePhoto';

const { maxPhotoCount } = surveyLimits;

export interface PhotoImportService {
  store: PhotoImportStore;
  /** Opens the picker and adds its images to the draft. Problems go to store; it never rejects. */
  addPhotos(draftId: string, source: PhotoSource): Promise<void>;
  removePhoto(draftId: string, photoId: string): Promise<void>;
  /**
   * If Android ended the process while a picker was open, adds that picker's images to their draft
   * and returns the draft's id. Never rejects.
   */
  resumeInterruptedPick(): Promise<string | null>;
}

interface PhotoImportDependencies {
  adapters: Adapters;
  scopeStore: ScopeStore;
  surveys: SurveyService;
  drafts: DraftService;
}

export function createPhotoImportService(
  dependencies: PhotoImportDependencies,
): PhotoImportService {
  const { adapters, scopeStore, surveys, drafts } = dependencies;
  const { imagePicker, fileStore } = adapters;
  const store = createPhotoImportStore();
  // A decoded 12-megapixel photo takes 48 MB, so one is decoded at a time.
  const decodePermit = createSemaphore(1);
  const pickerDraftId = createStoredValue(adapters.keyValueStore, {
    name: 'pickerDraftId',
    schemaVersion: 1,
    schema: z.string(),
  });

  function countFreeSlots(draftId: string): number {
    const record = surveys.getRecord(draftId);
    const photoCount = record?.status === 'draft' ? record.draft.photoIds.length : 0;
    return maxPhotoCount - photoCount - store.getImportState(draftId).pendingCount;
  }

  async function importImage(ownerId: string, draftId: string, sourceUri: string): Promise<void> {
    const photoId = adapters.system.createUuid();
    const path = getPhotoPath(ownerId, draftId, photoId);
    const result = await storePhoto(adapters, sourceUri, path);
    store.changePendingCount(draftId, -1);
    if (result !== 'stored') {
      store.addProblem(draftId, result);
      throw new Error(`Importing ${sourceUri} into draft ${draftId} failed: ${result}`);
    }

    const isAdded = drafts.updateDraft(draftId, ({ photoIds }) => ({
      photoIds: [...photoIds, photoId],
    }));
    if (!isAdded) await fileStore.deleteFile(path);
  }

  async function importImages(draftId: string, uris: string[]): Promise<void> {
    const { ownerId } = requireScope(scopeStore);
    const acceptedUris = uris.slice(0, countFreeSlots(draftId));
    if (acceptedUris.length < uris.length) store.addProblem(draftId, 'limitReached');
    store.changePendingCount(draftId, acceptedUris.length);

    const imports = acceptedUris.map((uri) =>
      decodePermit.runTask(() => importImage(ownerId, draftId, uri)),
    );
    imports.forEach((task) => drafts.addPendingTask(draftId, task));
    await Promise.allSettled(imports);
  }

  async function openPicker(draftId: string, source: PhotoSource): Promise<ImagePickResult> {
    // Android may end the process while the picker is open, so the draft and its id are stored.
    drafts.updateDraft(draftId, () => ({}));
    await Promise.allSettled([surveys.flushDraft(draftId), pickerDraftId.writeValue(draftId)]);
    try {
      // The limit is not the number of free slots, so that picking too many shows the notice.
      return await (source === 'camera'
        ? imagePicker.takePhoto()
        : imagePicker.pickLibraryImages(maxPhotoCount));
    } finally {
      await pickerDraftId.removeValue().catch(() => undefined);
    }
  }

  async function pickImages(draftId: string, source: PhotoSource): Promise<void> {
    store.clearProblems(draftId);
    if (countFreeSlots(draftId) === 0) return store.addProblem(draftId, 'limitReached');

    const result = await openPicker(draftId, source).catch(() => null);
    if (result === null) store.addProblem(draftId, 'pickerFailed');
    else if (result.kind === 'permissionDenied') store.addProblem(draftId, `${source}Denied`);
    else await importImages(draftId, result.uris);
  }

  return {
    store,

    addPhotos(draftId, source) {
      // Submit waits for the picker too: iOS closes it before it has exported the images.
      const task = pickImages(draftId, source);
      drafts.addPendingTask(draftId, task);
      return task;
    },

    async removePhoto(draftId, photoId) {
      const path = getPhotoPath(requireScope(scopeStore).ownerId, draftId, photoId);
      store.clearProblems(draftId);
      const isRemoved = drafts.updateDraft(draftId, ({ photoIds }) => ({
        photoIds: photoIds.filter((id) => id !== photoId),
      }));
      await surveys.flushDraft(draftId);
      if (isRemoved) await fileStore.deleteFile(path);
    },

    async resumeInterruptedPick() {
      const draftId = await pickerDraftId.readValue();
      if (draftId === null || surveys.getRecord(draftId)?.status !== 'draft') return null;

      try {
        await pickerDraftId.removeValue();
        await importImages(draftId, await imagePicker.getPendingImageUris());
      } catch {
        store.addProblem(draftId, 'pickerFailed');
      }
      return draftId;
    },
  };
}
