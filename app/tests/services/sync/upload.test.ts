import { buildDraft, buildSurveyFields } from '../../support/surveyFactories';
import {
  createIds,
  fetchGlobalTotals,
  getStatus,
  listRoutes,
  setOnline,
  submitAndSync,
  submitSurvey,
  waitForHeldRequests,
  waitForIdleSync,
} from '../../support/syncHelpers';
import { startTestServices } from '../../support/testServices';

it('sends a survey on Submit', async () => {
  const phone = await startTestServices();

  const id = await submitAndSync(phone, { photoIds: createIds(3) });

  expect(getStatus(phone, id)).toBe('submitted');
  expect(phone.server.listSurveys()).toMatchObject([{ id, revision: 1, missingPhotoIds: [] }]);
});

it('keeps a survey Queued, with no request, while offline', async () => {
  const phone = await startTestServices({ isOnline: false });

  const id = await submitAndSync(phone);

  expect(getStatus(phone, id)).toBe('queued');
  expect(listRoutes(phone)).toEqual([]);
});

it('sends a Queued survey on reconnection', async () => {
  const phone = await startTestServices({ isOnline: false });
  const id = await submitAndSync(phone);

  await setOnline(phone, true);

  expect(getStatus(phone, id)).toBe('submitted');
});

it('sends on foreground when the network returned while the app was suspended', async () => {
  const phone = await startTestServices({ isOnline: false });
  const id = await submitAndSync(phone);
  phone.adapters.appLifecycle.setForeground(false);
  phone.adapters.connectivity.isConnected = true;

  phone.adapters.appLifecycle.setForeground(true);
  await waitForIdleSync(phone);

  expect(getStatus(phone, id)).toBe('submitted');
});

it('drains the queue before the background task ends', async () => {
  const phone = await startTestServices({ isOnline: false });
  const id = await submitAndSync(phone);
  phone.adapters.connectivity.isConnected = true;

  await phone.adapters.backgroundScheduler.runRegisteredTask();

  expect(getStatus(phone, id)).toBe('submitted');
});

it('counts a survey once when the response to its PUT is lost', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'lostResponse', route: 'PUT', count: 1 });
  const id = await submitAndSync(phone);

  await phone.services.surveys.retrySurvey(id);

  expect(listRoutes(phone, 'PUT')).toHaveLength(2);
  expect(await fetchGlobalTotals(phone)).toEqual({ surveys: 1, items: 12, kg: 2.5 });
});

it('sends one survey with revision 1 when Submit is tapped twice', async () => {
  const phone = await startTestServices();
  const draft = buildDraft();
  const fields = buildSurveyFields();
  const { surveys } = phone.services;

  await Promise.all([surveys.submitSurvey(draft, fields), surveys.submitSurvey(draft, fields)]);
  await waitForIdleSync(phone);

  expect(listRoutes(phone, 'PUT')).toHaveLength(1);
  expect(phone.server.listSurveys()).toMatchObject([{ revision: 1 }]);
});

it('makes one attempt when Retry is tapped ten times during a refresh', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'serverError', route: 'PUT', count: 1 });
  const id = await submitAndSync(phone);
  phone.server.addFault({ kind: 'noResponse', route: 'PUT', count: 1 });
  const refresh = phone.services.sync.refreshSurveys();
  await waitForHeldRequests(phone);

  const retries = Array.from({ length: 10 }, () => phone.services.surveys.retrySurvey(id));
  await Promise.all([phone.server.releaseHeldRequests(), refresh, ...retries]);

  expect(getStatus(phone, id)).toBe('submitted');
  expect(listRoutes(phone, 'PUT')).toHaveLength(2);
});

it('sends a survey after the process ended while it was Uploading', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: 'PUT', count: 1 });
  const id = await submitSurvey(phone);
  await waitForHeldRequests(phone);

  await phone.restartApp();

  expect(getStatus(phone, id)).toBe('submitted');
});

it('calls a server change listener once for a run that sends two surveys', async () => {
  const phone = await startTestServices({ isOnline: false });
  await Promise.all([submitAndSync(phone), submitAndSync(phone)]);
  const listener = jest.fn();
  phone.services.sync.addServerChangeListener(listener);

  await setOnline(phone, true);
  await phone.services.sync.requestSync();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('makes one request and no write when nothing has changed', async () => {
  const phone = await startTestServices();
  await submitAndSync(phone);
  phone.server.requests.length = 0;
  phone.adapters.keyValueStore.writtenKeys.length = 0;

  await phone.services.sync.refreshSurveys();

  expect(listRoutes(phone)).toEqual(['GET /surveys']);
  expect(phone.adapters.keyValueStore.writtenKeys).toEqual([]);
});
