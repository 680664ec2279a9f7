import { randomUUID } from 'node:crypto';
import { buildSurveyRequest } from '../../support/surveyFactories';
import { getStatus, getSurveysState, submitAndSync } from '../../support/syncHelpers';
import { startTestServices } from '../../support/testServices';

async function pullSurveyOfNewerApp() {
  const newerPhone = await startTestServices();
  const id = randomUUID();
  const body = buildSurveyRequest({
    debrisCounts: [{ itemTypeId: 'future_item', count: 1, otherLabel: null }],
  });
  await newerPhone.services.api.sendRequest((client) =>
    client.PUT('/surveys/{id}', { params: { path: { id } }, body }),
  );
  const phone = await startTestServices({ server: newerPhone.server });
  return { phone, newerPhone, id };
}

it('pulls the changes that follow a survey with an unknown item type', async () => {
  const { phone, newerPhone } = await pullSurveyOfNewerApp();
  const laterId = await submitAndSync(newerPhone);

  await phone.services.sync.requestSync();

  expect(getStatus(phone, laterId)).toBe('submitted');
});

it('reports the survey as unreadable', async () => {
  const { phone } = await pullSurveyOfNewerApp();

  expect(getSurveysState(phone)).toMatchObject({ records: [], unreadableCount: 1 });
});

it('opens the stored survey once its item type is in the catalogue', async () => {
  const { phone, id } = await pullSurveyOfNewerApp();
  const { entries } = phone.adapters.keyValueStore;
  for (const [key, text] of entries) entries.set(key, text.replace('future_item', 'plastic_bag'));

  await phone.restartApp();

  expect(getStatus(phone, id)).toBe('submitted');
});

it('removes the stored survey when another phone deletes it', async () => {
  const { phone, newerPhone, id } = await pullSurveyOfNewerApp();
  await newerPhone.services.api.sendRequest((client) =>
    client.DELETE('/surveys/{id}', { params: { path: { id } } }),
  );

  await phone.restartApp();

  expect([...phone.adapters.keyValueStore.entries.keys()].join()).not.toContain(id);
});
