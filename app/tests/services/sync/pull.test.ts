import { buildQueuedRecord, buildSubmittedRecord } from '../../support/surveyFactories';
import {
  advanceTime,
  getRecord,
  getStatus,
  getSurveysState,
  getSyncState,
  submitAndSync,
  waitForHeldRequests,
  waitForIdleSync,
} from '../../support/syncHelpers';
import { startTestServices, TEST_EMAIL } from '../../support/testServices';

it('restores a submitted survey on a second phone', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(phone);

  const secondPhone = await startTestServices({ server: phone.server });

  expect(getSurveysState(secondPhone).records).toEqual([getRecord(phone, id)]);
});

it('completes a restore of 200 surveys on the run after page 2 failed', async () => {
  const records = Array.from({ length: 200 }, () => buildQueuedRecord());
  const { server } = await startTestServices({ records });
  const newPhone = await startTestServices({ server, isSignedIn: false });
  server.addFault({ kind: 'serverError', route: 'GET /surveys', skipCount: 1, count: 1 });

  await newPhone.services.session.acceptSignIn(server.createSignIn(TEST_EMAIL));
  await waitForIdleSync(newPhone);
  const countAfterFailure = getSurveysState(newPhone).records.length;
  await advanceTime(newPhone, 30_000);

  expect(countAfterFailure).toBe(100);
  expect(getSurveysState(newPhone).records.length).toBe(200);
  expect(server.listSurveys()).toHaveLength(200);
});

it('reports the first pull as restoring', async () => {
  const phone = await startTestServices({ isOnline: false });
  phone.server.addFault({ kind: 'noResponse' });

  phone.adapters.connectivity.setOnline(true);
  await waitForHeldRequests(phone);

  expect(getSyncState(phone).isRestoring).toBe(true);
});

it('does not report a later pull as restoring', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse' });

  void phone.services.sync.requestSync();
  await waitForHeldRequests(phone);

  expect(getSyncState(phone)).toMatchObject({ isSyncing: true, isRestoring: false });
});

it('reports why a pull failed', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'networkError' });

  await phone.services.sync.requestSync();

  expect(getSyncState(phone).lastRunError).toMatchObject({ kind: 'network' });
});

it('does not overwrite a Draft with the revision that the server holds', async () => {
  const phone = await startTestServices();
  const removeFault = phone.server.addFault({ kind: 'lostResponse' });
  const id = await submitAndSync(phone);
  await phone.services.surveys.editSurvey(id);
  removeFault();

  await phone.services.sync.requestSync();

  expect(getStatus(phone, id)).toBe('draft');
});

it('keeps a survey that the server neither lists nor has a tombstone for', async () => {
  const record = buildSubmittedRecord();

  const phone = await startTestServices({ records: [record] });

  expect(getSurveysState(phone).records).toEqual([record]);
});

it('pulls a page again when one of its surveys could not be stored', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(await startTestServices({ server: phone.server }));
  jest.spyOn(phone.adapters.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Full'));

  await phone.services.sync.requestSync();
  await phone.restartApp();

  expect(getStatus(phone, id)).toBe('submitted');
});

it('requests each page once while the stored cursor cannot be read', async () => {
  const records = Array.from({ length: 101 }, () => buildQueuedRecord());
  const phone = await startTestServices({ records });
  jest.spyOn(phone.adapters.keyValueStore, 'getItem').mockRejectedValue(new Error('Locked'));
  // Ends a request loop, so that it fails the test instead of hanging it.
  phone.server.addFault({ kind: 'serverError', skipCount: 5 });

  await phone.services.sync.requestSync();

  const cursors = phone.server.requests.map(({ url }) => url.searchParams.get('cursor'));
  expect(cursors).toEqual(['0', '100']);
});
