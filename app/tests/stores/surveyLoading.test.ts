import { requireScope } from '../../src/services/ownerScope';
import {
  buildDraftRecord,
  buildFailedRecord,
  buildQueuedRecord,
  buildSubmittedRecord,
} from '../support/surveyFactories';
import {
  getStatus,
  getSurveysState,
  setOnline,
  submitAndSync,
  waitUntil,
} from '../support/syncHelpers';
import { startTestServices, TEST_EMAIL } from '../support/testServices';

describe('when Android has deleted the database', () => {
  it.each([buildDraftRecord(), buildQueuedRecord(), buildFailedRecord()])(
    'restores a $status survey from its backup file',
    async (record) => {
      const phone = await startTestServices({ isOnline: false, records: [record] });
      phone.adapters.keyValueStore.deleteDatabase();

      await phone.restartApp();

      expect(getSurveysState(phone).records).toEqual([record]);
    },
  );

  it('still sends a pending deletion', async () => {
    const phone = await startTestServices();
    const id = await submitAndSync(phone);
    await setOnline(phone, false);
    await phone.services.surveys.deleteSurvey(id);
    phone.adapters.keyValueStore.deleteDatabase();

    await phone.restartApp();
    await setOnline(phone, true);

    expect(phone.server.listSurveys()).toEqual([]);
  });

  it('pulls the submitted surveys again', async () => {
    const phone = await startTestServices();
    const id = await submitAndSync(phone);
    phone.adapters.keyValueStore.deleteDatabase();

    await phone.restartApp();

    expect(getStatus(phone, id)).toBe('submitted');
  });
});

it.each([
  ['truncated JSON', '{"schemaVersion":1,"val'],
  ['a missing field', '{"schemaVersion":1,"value":{"status":"queued"}}'],
  ['a later schemaVersion', JSON.stringify({ schemaVersion: 2, value: buildSubmittedRecord() })],
])('keeps and reports a record with %s, and opens the others', async (_, text) => {
  const record = buildSubmittedRecord();
  const phone = await startTestServices({ records: [record] });
  const key = `owner:${phone.ownerId}:survey:unreadable`;
  phone.adapters.keyValueStore.entries.set(key, text);

  await phone.restartApp();

  expect(getSurveysState(phone)).toMatchObject({ records: [record], unreadableCount: 1 });
  expect(phone.adapters.keyValueStore.entries.get(key)).toBe(text);
});

it('removes an unreadable record whose survey was deleted on another phone', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(phone);
  const key = `owner:${phone.ownerId}:survey:${id}`;
  phone.adapters.keyValueStore.entries.set(key, '');
  await phone.services.api.sendRequest((client) =>
    client.DELETE('/surveys/{id}', { params: { path: { id } } }),
  );

  await phone.restartApp();

  expect(phone.adapters.keyValueStore.entries.has(key)).toBe(false);
});

it('reads the database copy when the backup file is unreadable', async () => {
  const record = buildDraftRecord();
  const phone = await startTestServices({ records: [record] });
  phone.adapters.fileStore.files.set(`owners/${phone.ownerId}/unsent/${record.id}.json`, '');

  await phone.restartApp();

  expect(getSurveysState(phone)).toMatchObject({ records: [record], unreadableCount: 0 });
});

it('reports a failed read and repeats it on the next sync', async () => {
  const record = buildSubmittedRecord();
  const phone = await startTestServices({ records: [record] });
  jest.spyOn(phone.adapters.keyValueStore, 'getItems').mockRejectedValueOnce(new Error('Locked'));

  await phone.restartApp();
  const stateAfterFailure = getSurveysState(phone);
  await phone.services.sync.requestSync();

  expect(stateAfterFailure).toMatchObject({ isLoading: false, hasReadError: true });
  expect(getSurveysState(phone)).toMatchObject({ records: [record], hasReadError: false });
});

it('shows the unsent and the newest 30 surveys before it reads the rest', async () => {
  const submittedRecords = Array.from({ length: 250 }, () => buildSubmittedRecord());
  const phone = await startTestServices({ records: [...submittedRecords, buildDraftRecord()] });
  const { records } = getSurveysState(phone);
  const listener = jest.fn();

  await phone.services.session.acceptSignIn(phone.server.createSignIn(TEST_EMAIL));
  requireScope(phone.services.scopeStore).surveyStore.store.subscribe(listener);
  await waitUntil(() => getSurveysState(phone).isFullyLoaded);

  expect(listener.mock.calls.map(([state]) => state)).toMatchObject([
    { isLoading: false, isFullyLoaded: false, records: records.slice(0, 31) },
    { isLoading: false, isFullyLoaded: true, records },
  ]);
});
