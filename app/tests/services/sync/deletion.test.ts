import { buildDraft } from '../../support/surveyFactories';
import {
  advanceTime,
  createIds,
  fetchGlobalTotals,
  getRecord,
  listRoutes,
  setOnline,
  submitAndSync,
  submitSurvey,
  waitForHeldRequests,
  waitForIdleSync,
} from '../../support/syncHelpers';
import { startTestServices } from '../../support/testServices';

it('keeps a survey deleted offline hidden after a restart, and lowers the totals later', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(phone);
  await setOnline(phone, false);
  await phone.services.surveys.deleteSurvey(id);

  await phone.restartApp();
  const recordAfterRestart = getRecord(phone, id);
  await setOnline(phone, true);

  expect(recordAfterRestart).toBeUndefined();
  expect(getRecord(phone, id)).toBeUndefined();
  expect(await fetchGlobalTotals(phone)).toEqual({ surveys: 0, items: 0, kg: 0 });
});

it('does not let a pull restore a survey whose deletion is pending', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'networkError', route: 'GET', count: 1 });
  const id = await submitAndSync(phone);
  phone.server.addFault({ kind: 'serverError', route: 'DELETE' });

  await phone.services.surveys.deleteSurvey(id);
  await waitForIdleSync(phone);

  expect(getRecord(phone, id)).toBeUndefined();
});

it('repeats a deletion that a captive portal answered', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(phone);
  phone.server.addFault({ kind: 'captivePortal', route: 'DELETE', count: 1 });
  await phone.services.surveys.deleteSurvey(id);
  await waitForIdleSync(phone);

  await advanceTime(phone, 30_000);

  expect(phone.server.listSurveys()).toEqual([]);
});

it('aborts the upload of a deleted survey, whose late PUT then stores nothing', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: 'PUT' });
  const id = await submitSurvey(phone);
  await waitForHeldRequests(phone);

  await phone.services.surveys.deleteSurvey(id);
  await waitForIdleSync(phone);
  await phone.server.releaseHeldRequests();

  expect(phone.server.listSurveys()).toEqual([]);
});

it('deletes on the server a Draft that was once queued', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'lostResponse', route: 'PUT' });
  const id = await submitAndSync(phone);
  await phone.services.surveys.editSurvey(id);

  await phone.services.surveys.deleteSurvey(id);
  await waitForIdleSync(phone);

  expect(phone.server.listSurveys()).toEqual([]);
});

it('sends no request for a Draft that was never queued', async () => {
  const phone = await startTestServices();
  const draft = buildDraft();
  phone.services.surveys.saveDraft(draft);

  await phone.services.surveys.deleteSurvey(draft.id);
  await phone.services.sync.requestSync();

  expect(listRoutes(phone, 'DELETE')).toEqual([]);
});

it('leaves no key or file of a deleted survey', async () => {
  const phone = await startTestServices();
  const { keyValueStore, fileStore } = phone.adapters;
  const id = await submitAndSync(phone, { photoIds: createIds(2) });

  await phone.services.surveys.deleteSurvey(id);
  await waitForIdleSync(phone);

  expect([...keyValueStore.entries.keys(), ...fileStore.files.keys()].join()).not.toContain(id);
});

it('removes a survey that was deleted on another phone', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(phone);
  const otherPhone = await startTestServices({ server: phone.server });
  await otherPhone.services.surveys.deleteSurvey(id);
  await waitForIdleSync(otherPhone);

  await phone.services.sync.requestSync();

  expect(getRecord(phone, id)).toBeUndefined();
});
