import { createErrorResponse } from '../../../../dev/stand-in-server/http';
import { buildDraft, buildSurveyFields } from '../../support/surveyFactories';
import {
  advanceTime,
  getRecord,
  getStatus,
  setOnline,
  submitAndSync,
  submitSurvey,
  waitForHeldRequests,
  waitForIdleSync,
} from '../../support/syncHelpers';
import { startTestServices } from '../../support/testServices';

const TOO_MANY_BAGS = {
  debrisCounts: [{ itemTypeId: 'plastic_bag' as const, count: 10_001, otherLabel: null }],
};

it.each([
  ['serverError', 'server', 30_000],
  ['networkError', 'network', 30_000],
  ['captivePortal', 'invalidResponse', 30_000],
  ['rateLimited', 'rateLimited', 90_000],
] as const)('fails on %s with kind %s and a retry in %i ms', async (fault, kind, delayMs) => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: fault });

  const id = await submitAndSync(phone);

  expect(getRecord(phone, id)).toMatchObject({
    status: 'failed',
    lastError: { kind },
    nextAttemptAt: phone.clock.getTime() + delayMs,
  });
});

it('fails at the timeout, with a retry in 30 s, when the server never answers', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: 'PUT' });
  const id = await submitSurvey(phone);
  await waitForHeldRequests(phone);

  await advanceTime(phone, 30_000);

  expect(getRecord(phone, id)).toMatchObject({
    lastError: { kind: 'timeout' },
    nextAttemptAt: phone.clock.getTime() + 30_000,
  });
});

it.each([200, 401, 403, 410])(
  'ignores status %i from something other than the API',
  async (status) => {
    const phone = await startTestServices();
    phone.server.stubResponse('', () => Response.json({ loginRequired: true }, { status }));

    const id = await submitAndSync(phone);

    expect(getRecord(phone, id)).toMatchObject({ lastError: { kind: 'invalidResponse' } });
  },
);

it('names the refused field and waits for the user after a 400', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(phone, TOO_MANY_BAGS);

  await phone.services.sync.refreshSurveys();

  expect(getRecord(phone, id)).toMatchObject({
    attemptCount: 1,
    lastError: { kind: 'rejected', code: 'max_value', field: 'debrisCounts.0.count' },
    nextAttemptAt: null,
  });
});

it('sends the other surveys when one fails', async () => {
  const phone = await startTestServices({ isOnline: false });
  const ids = [await submitAndSync(phone), await submitAndSync(phone)];
  phone.server.addFault({ kind: 'serverError', route: `PUT /surveys/${ids[0]}` });

  await setOnline(phone, true);

  expect(ids.map((id) => getStatus(phone, id))).toEqual(['failed', 'submitted']);
});

it('sends a Queued survey from its backup file while the database cannot be read', async () => {
  const phone = await startTestServices({ isOnline: false });
  const id = await submitAndSync(phone);
  jest.spyOn(phone.adapters.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('Corrupt'));
  await phone.restartApp();

  await setOnline(phone, true);

  expect(phone.server.listSurveys()).toMatchObject([{ id }]);
});

it('reopens the typed text on Edit of a Failed survey', async () => {
  const phone = await startTestServices();
  const draft = buildDraft();
  await phone.services.surveys.submitSurvey(draft, buildSurveyFields(TOO_MANY_BAGS));
  await waitForIdleSync(phone);

  await phone.services.surveys.editSurvey(draft.id);

  expect(getRecord(phone, draft.id)).toEqual({ status: 'draft', id: draft.id, draft, revision: 1 });
});

it('sends an edited survey as the next revision', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'lostResponse', route: 'PUT', count: 1 });
  const id = await submitAndSync(phone);
  await phone.services.surveys.editSurvey(id);

  await phone.services.surveys.submitSurvey(buildDraft({ id }), buildSurveyFields({ note: 'New' }));
  await waitForIdleSync(phone);

  expect(phone.server.listSurveys()).toMatchObject([{ id, revision: 2, note: 'New' }]);
});

it('removes a survey that the server answers with 410', async () => {
  const phone = await startTestServices();
  phone.server.stubResponse('PUT', () => createErrorResponse(410, 'survey_deleted'));

  const id = await submitAndSync(phone);

  expect(getRecord(phone, id)).toBeUndefined();
});
