import type { Page } from '@playwright/test';
import { getPhotoPath } from '../../app/src/models/survey/photoPaths';
import { isWaitingToSend, type SurveyRecord } from '../../app/src/models/survey/surveyRecord';
import { getOwnerKeyPrefix } from '../../app/src/stores/ownerData';
import type { SurveyRequest } from '../../app/src/types/api';
import type { ServerAccount } from '../support/ServerAccount';
import { readSamplePhoto } from './samplePhotos';

/** Submits a survey with its photos, as another phone would. */
export async function submitSample(account: ServerAccount, survey: SurveyRequest) {
  const { id } = await account.createSurvey(survey);
  for (const [index, photoId] of survey.photoIds.entries()) {
    await account.client.POST('/surveys/{id}/photos/{photoId}', {
      params: { path: { id, photoId } },
      headers: { 'Content-Type': 'image/jpeg' },
      body: new Blob([new Uint8Array(readSamplePhoto(index))]),
      bodySerializer: (body) => body,
    });
  }
  return id;
}

/** Writes records and their unsent photos into the preview's storage, and restarts the app. */
export async function restartWithRecords(
  page: Page,
  account: ServerAccount,
  records: SurveyRecord[],
) {
  const { id: ownerId } = await account.updateProfile({});
  const texts = records.map((record) => ({
    key: `${getOwnerKeyPrefix(ownerId)}survey:${record.id}`,
    text: JSON.stringify({ schemaVersion: 1, value: record }),
  }));
  const photos = records.filter(isWaitingToSend).flatMap(({ id, survey }) =>
    survey.photoIds.map((photoId, index) => ({
      key: getPhotoPath(ownerId, id, photoId),
      base64: readSamplePhoto(index).toString('base64'),
    })),
  );

  await page.evaluate(
    async (entries) => {
      async function writeEntry(databaseName: string, key: string, value: string | Blob) {
        const openRequest = indexedDB.open(databaseName);
        await new Promise((resolve) => (openRequest.onsuccess = resolve));
        const transaction = openRequest.result.transaction('entries', 'readwrite');
        transaction.objectStore('entries').put(value, key);
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      }
      for (const { key, text } of entries.texts) await writeEntry('keyValueStore', key, text);
      for (const { key, base64 } of entries.photos) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        await writeEntry('fileStore', key, new Blob([bytes], { type: 'image/jpeg' }));
      }
    },
    { texts, photos },
  );
  await page.reload();
}
