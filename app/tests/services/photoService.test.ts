import { createIds, listRoutes, submitAndSync, waitForHeldRequests } from '../support/syncHelpers';
import { startTestServices } from '../support/testServices';

const [photoId] = createIds(1);

async function startSecondPhone() {
  const firstPhone = await startTestServices();
  const id = await submitAndSync(firstPhone, { photoIds: [photoId] });
  const phone = await startTestServices({ server: firstPhone.server });
  return { phone, id, getPhotoUri: phone.services.photos.getPhotoUri };
}

it("downloads another phone's photo into a local file", async () => {
  const { phone, id, getPhotoUri } = await startSecondPhone();

  const uri = await getPhotoUri(id, photoId, 'full');

  const path = uri.replace('file:///documents/', '');
  expect(await phone.adapters.fileStore.readText(path)).toBe(`JPEG ${photoId}`);
});

it('downloads each size once', async () => {
  const { phone, id, getPhotoUri } = await startSecondPhone();

  await Promise.all([getPhotoUri(id, photoId, 'thumbnail'), getPhotoUri(id, photoId, 'thumbnail')]);
  await getPhotoUri(id, photoId, 'thumbnail');
  await getPhotoUri(id, photoId, 'full');

  const sizes = phone.server.requests.map(({ url }) => url.searchParams.get('size'));
  expect(sizes).toEqual(['thumbnail', 'full']);
});

it("does not keep a captive portal's page as the photo", async () => {
  const { phone, id, getPhotoUri } = await startSecondPhone();
  phone.server.addFault({ kind: 'captivePortal', count: 1 });

  await expect(getPhotoUri(id, photoId, 'full')).rejects.toMatchObject({ kind: 'invalidResponse' });
  await getPhotoUri(id, photoId, 'full');

  expect(listRoutes(phone)).toHaveLength(2);
});

it('writes no file for a survey that was deleted during the download', async () => {
  const { phone, id, getPhotoUri } = await startSecondPhone();
  phone.server.addFault({ kind: 'noResponse' });
  const download = getPhotoUri(id, photoId, 'full');
  await waitForHeldRequests(phone);

  await phone.services.surveys.deleteSurvey(id);
  await phone.server.releaseHeldRequests();

  await expect(download).rejects.toThrow('is not on the device');
});
