import { getPhotoPath } from '../../../src/models/survey/photoPaths';
import { buildDraft, buildSurveyFields } from '../../support/surveyFactories';
import {
  advanceTime,
  createIds,
  getRecord,
  getStatus,
  getSyncState,
  listRoutes,
  setOnline,
  submitAndSync,
  submitSurvey,
  waitForHeldRequests,
  waitForIdleSync,
  waitUntil,
} from '../../support/syncHelpers';
import { startTestServices } from '../../support/testServices';

const PHOTO_ROUTE = 'POST /surveys';

it('sends only photos 4 to 10 after the process ended at photo 3', async () => {
  const phone = await startTestServices();
  const photoIds = createIds(10);
  phone.server.addFault({ kind: 'noResponse', route: PHOTO_ROUTE, skipCount: 3, count: 2 });
  await submitSurvey(phone, { photoIds });
  await waitForHeldRequests(phone, 2);
  const [{ id, missingPhotoIds }] = phone.server.listSurveys();
  phone.server.requests.length = 0;

  await phone.restartApp();

  expect(missingPhotoIds).toHaveLength(7);
  expect(listRoutes(phone, PHOTO_ROUTE).sort()).toEqual(
    missingPhotoIds.map((photoId) => `POST /surveys/${id}/photos/${photoId}`).sort(),
  );
});

it('stays Uploading, with its photo progress, until the server has every photo', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: PHOTO_ROUTE, skipCount: 2 });

  const id = await submitSurvey(phone, { photoIds: createIds(5) });
  await waitForHeldRequests(phone, 2);

  expect(getStatus(phone, id)).toBe('uploading');
  expect(getSyncState(phone).photoProgressById).toEqual({ [id]: { current: 3, total: 5 } });
});

it('starts a third photo only once one of the first two has been sent in full', async () => {
  const phone = await startTestServices();
  const { requests } = phone.adapters.fileUploader;
  phone.server.addFault({ kind: 'noResponse', route: PHOTO_ROUTE });
  await submitSurvey(phone, { photoIds: createIds(5) });
  await waitForHeldRequests(phone, 2);
  const initialRequestCount = requests.length;

  requests.forEach((request) => request.onProgress(100, 100));
  await waitForHeldRequests(phone, 3);

  expect(initialRequestCount).toBe(2);
  expect(requests.length).toBe(3);
});

it("sends the next survey during the previous survey's last photo", async () => {
  const phone = await startTestServices({ isOnline: false });
  const firstId = await submitAndSync(phone, { photoIds: createIds(1) });
  const secondId = await submitAndSync(phone);
  phone.server.addFault({ kind: 'noResponse', route: PHOTO_ROUTE });

  phone.adapters.connectivity.setOnline(true);
  await waitUntil(() => getStatus(phone, secondId) === 'submitted');

  expect(getStatus(phone, firstId)).toBe('uploading');
});

it('does not time out a slow upload that is progressing', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: PHOTO_ROUTE });
  const id = await submitSurvey(phone, { photoIds: createIds(1) });
  await waitForHeldRequests(phone);

  for (let sentByteCount = 1; sentByteCount <= 10; sentByteCount += 1) {
    phone.clock.advanceTime(50_000);
    phone.adapters.fileUploader.requests[0].onProgress(sentByteCount, 10);
  }
  await phone.server.releaseHeldRequests();
  await waitForIdleSync(phone);

  expect(getStatus(phone, id)).toBe('submitted');
});

it('times out an upload that makes no progress for 60 s', async () => {
  const phone = await startTestServices();
  const photoIds = createIds(1);
  phone.server.addFault({ kind: 'noResponse', route: PHOTO_ROUTE });
  const id = await submitSurvey(phone, { photoIds });
  await waitForHeldRequests(phone);

  await advanceTime(phone, 60_000);

  expect(getRecord(phone, id)).toMatchObject({
    lastError: { kind: 'timeout', photoId: photoIds[0] },
  });
});

it('shows and uploads a queued photo after the document directory has moved', async () => {
  const phone = await startTestServices({ isOnline: false });
  const [photoId] = createIds(1);
  const id = await submitAndSync(phone, { photoIds: [photoId] });
  phone.adapters.fileStore.documentDirectoryUri = 'file:///moved/';
  phone.adapters.fileStore.temporaryFiles.clear();

  await phone.restartApp();
  const uri = await phone.services.photos.getPhotoUri(id, photoId, 'thumbnail');
  await setOnline(phone, true);

  expect(uri).toBe(`file:///moved/${getPhotoPath(phone.ownerId, id, photoId)}`);
  expect(getStatus(phone, id)).toBe('submitted');
});

describe("when a pending photo's file is missing", () => {
  const [uploadedPhotoId, missingPhotoId] = createIds(2);

  async function submitWithMissingFile() {
    const phone = await startTestServices({ isOnline: false });
    const id = await submitAndSync(phone, { photoIds: [uploadedPhotoId, missingPhotoId] });
    await phone.adapters.fileStore.deleteFile(getPhotoPath(phone.ownerId, id, missingPhotoId));
    await setOnline(phone, true);
    const resubmitWithPhotos = async (photoIds: string[]) => {
      const { editSurvey, submitSurvey } = phone.services.surveys;
      await editSurvey(id);
      await submitSurvey(buildDraft({ id, photoIds }), buildSurveyFields({ photoIds }));
      await waitForIdleSync(phone);
    };
    return { phone, id, resubmitWithPhotos };
  }

  it('fails the survey, names the photo and schedules no retry', async () => {
    const { phone, id } = await submitWithMissingFile();

    expect(getRecord(phone, id)).toMatchObject({
      lastError: { kind: 'photoMissing', photoId: missingPhotoId },
      nextAttemptAt: null,
    });
  });

  it('submits the survey once Edit has removed that photo', async () => {
    const { phone, id, resubmitWithPhotos } = await submitWithMissingFile();

    await resubmitWithPhotos([uploadedPhotoId]);

    expect(getStatus(phone, id)).toBe('submitted');
  });

  it('drops an uploaded photo on the server when Edit removes it', async () => {
    const { phone, id, resubmitWithPhotos } = await submitWithMissingFile();
    const params = { path: { id, photoId: uploadedPhotoId } };

    await resubmitWithPhotos([]);

    await expect(
      phone.services.api.sendRequest((client) =>
        client.GET('/surveys/{id}/photos/{photoId}', { params, parseAs: 'arrayBuffer' }),
      ),
    ).rejects.toMatchObject({ status: 404 });
  });
});
