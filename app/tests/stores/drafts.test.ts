import { StorageError } from '../../src/stores/storageError';
import {
  buildDraft,
  buildDraftRecord,
  buildSubmittedRecord,
  buildSurveyFields,
} from '../support/surveyFactories';
import {
  getRecord,
  getStatus,
  getSurveysState,
  setOnline,
  submitAndSync,
} from '../support/syncHelpers';
import { startTestServices } from '../support/testServices';

it('reopens the last saved draft after a restart', async () => {
  const phone = await startTestServices();
  const draft = buildDraft({ step: 'site' });
  phone.services.surveys.saveDraft(draft);
  phone.services.surveys.saveDraft({ ...draft, step: 'debris' });
  await phone.services.surveys.flushDraft(draft.id);

  await phone.restartApp();

  expect(getRecord(phone, draft.id)).toMatchObject({ draft: { step: 'debris' } });
});

it('writes only that draft, once, for a burst of 50 changes', async () => {
  const { services, adapters } = await startTestServices({ records: [buildSubmittedRecord()] });
  const draft = buildDraft();
  adapters.keyValueStore.writtenKeys.length = 0;

  for (let index = 0; index < 50; index += 1) services.surveys.saveDraft({ ...draft });
  await services.surveys.flushDraft(draft.id);

  expect(adapters.keyValueStore.writtenKeys).toEqual([expect.stringContaining(draft.id)]);
});

it('ignores a draft save that arrives after Submit', async () => {
  const phone = await startTestServices({ isOnline: false });
  const id = await submitAndSync(phone);

  phone.services.surveys.saveDraft(buildDraft({ id }));

  expect(getStatus(phone, id)).toBe('queued');
});

describe.each(['fileStore', 'keyValueStore'] as const)('when the %s is full', (storageName) => {
  it('reports a rejected draft write and keeps the draft', async () => {
    const phone = await startTestServices();
    const draft = buildDraft();
    phone.adapters[storageName].isFull = true;

    phone.services.surveys.saveDraft(draft);
    await phone.services.surveys.flushDraft(draft.id);

    expect(getSurveysState(phone)).toMatchObject({ hasWriteError: true, records: [{ draft }] });
  });

  it('repeats the rejected write once there is space', async () => {
    const phone = await startTestServices();
    const draft = buildDraft();
    phone.adapters[storageName].isFull = true;
    phone.services.surveys.saveDraft(draft);
    await phone.services.surveys.flushDraft(draft.id);

    phone.adapters[storageName].isFull = false;
    await phone.services.surveys.flushDraft(draft.id);

    expect(getSurveysState(phone).hasWriteError).toBe(false);
  });

  it('keeps reporting a rejected draft write after another draft is deleted', async () => {
    const otherRecord = buildDraftRecord();
    const phone = await startTestServices({ records: [otherRecord] });
    const draft = buildDraft();
    phone.adapters[storageName].isFull = true;
    phone.services.surveys.saveDraft(draft);
    await phone.services.surveys.flushDraft(draft.id);

    await phone.services.surveys.deleteSurvey(otherRecord.id);

    expect(getSurveysState(phone).hasWriteError).toBe(true);
  });

  it('keeps an unsent survey through a restart after its deletion was rejected', async () => {
    const phone = await startTestServices({ isOnline: false });
    const id = await submitAndSync(phone);
    phone.adapters[storageName].isFull = true;

    await expect(phone.services.surveys.deleteSurvey(id)).rejects.toThrow(StorageError);
    await phone.restartApp();

    expect(getStatus(phone, id)).toBe('queued');
  });

  it('rejects Submit, and never shows the survey as Queued', async () => {
    const phone = await startTestServices({ isOnline: false });
    const draft = buildDraft();
    phone.services.surveys.saveDraft(draft);
    await phone.services.surveys.flushDraft(draft.id);
    phone.adapters[storageName].isFull = true;

    const submission = phone.services.surveys.submitSurvey(draft, buildSurveyFields());
    await expect(submission).rejects.toThrow(StorageError);
    const statusAfterSubmit = getStatus(phone, draft.id);
    await phone.restartApp();

    expect(statusAfterSubmit).toBe('draft');
    expect(getStatus(phone, draft.id)).toBe('draft');
  });

  it('still sends a survey that was Queued before', async () => {
    const phone = await startTestServices({ isOnline: false });
    const id = await submitAndSync(phone);
    phone.adapters[storageName].isFull = true;

    await setOnline(phone, true);

    expect(phone.server.listSurveys()).toMatchObject([{ id }]);
  });
});
