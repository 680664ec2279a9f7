import assert from 'node:assert';
import type { ApiClient } from '../../app/src/lib/api/apiClient';
import { isWaitingToSend } from '../../app/src/models/survey/surveyRecord';
import { countItems } from '../../app/src/models/survey/surveySummary';
import { MAX_RETRY_DELAY_MS } from '../../app/src/models/sync/backoff';
import type { SurveyRequest } from '../../app/src/types/api';
import {
  buildCurrentSurveyFields,
  buildJpeg,
  createDirectClient,
  fetchAllSurveys,
  fetchPhoto,
  signInByEmail,
} from './apiCalls';
import type { ExpectedSurvey, Model, Simulation } from './model';
import type { SimulatedPhone } from './simulatedPhone';
import { submitSurvey } from './userCommands';
import { waitUntil } from './waitUntil';

export function listExpectedSurveys(model: Model): (ExpectedSurvey & { id: string })[] {
  return [...model.submittedSurveys]
    .filter(([id]) => !model.deletions.has(id))
    .map(([id, survey]) => ({ id, ...survey }));
}

export function sumExpectedTotals(surveys: ExpectedSurvey[]): [surveys: number, items: number] {
  return [surveys.length, surveys.reduce((total, survey) => total + survey.itemCount, 0)];
}

function formatSurvey(id: string, survey: SurveyRequest): string {
  return [id, countItems(survey), ...survey.photoIds].join(' ');
}

async function removeFaults(phone: SimulatedPhone): Promise<void> {
  phone.proxy.clearFaults();
  phone.adapters.fileStore.isFull = false;
  phone.adapters.keyValueStore.isFull = false;
  if (!phone.adapters.connectivity.isConnected) phone.adapters.connectivity.setOnline(true);
  await phone.proxy.releaseHeldRequests();
  await waitUntil(() => !phone.isSyncing);
}

async function checkQueueDrains(phone: SimulatedPhone): Promise<void> {
  phone.clock.advanceTime(MAX_RETRY_DELAY_MS);
  await waitUntil(() => !phone.isSyncing);
  if (phone.services.session.store.getState().status === 'expired') return;
  assert.deepEqual(phone.records.filter(isWaitingToSend), []);
}

/** The list hides a survey that misses a photo, so only a PUT proves that it has a tombstone. */
async function checkTombstones(api: ApiClient, model: Model, ownerId: string): Promise<void> {
  const body = { ...buildCurrentSurveyFields(1, []), revision: 1 };
  for (const id of model.deletions.keys()) {
    if (model.submittedSurveys.get(id)?.ownerId !== ownerId) continue;
    await assert.rejects(
      api.sendRequest((client) => client.PUT('/surveys/{id}', { params: { path: { id } }, body })),
      { status: 410 },
    );
  }
}

async function checkAccount(simulation: Simulation, email: string): Promise<void> {
  const { server, phones, model } = simulation;
  for (const phone of phones) {
    await phone.services.session.acceptSignIn(await signInByEmail(server.url, email));
    await phone.services.sync.refreshSurveys();
    while (phone.records[0]?.status === 'draft') await submitSurvey(phone, simulation);
    await phone.services.sync.requestSync();
  }

  const { accessToken, profile } = await signInByEmail(server.url, email);
  const api = createDirectClient(server.url, accessToken);
  const surveys = listExpectedSurveys(model).filter(({ ownerId }) => ownerId === profile.id);
  const expected = surveys.map(({ id, itemCount, photoIds }) =>
    [id, itemCount, ...photoIds].join(' '),
  );

  const serverSurveys = await fetchAllSurveys(api);
  const serverLines = serverSurveys.map((survey) => formatSurvey(survey.id, survey));
  assert.deepEqual(serverLines.sort(), expected.sort());
  for (const { id, photoIds } of surveys) {
    for (const photoId of photoIds) {
      assert.deepEqual(await fetchPhoto(api, id, photoId), buildJpeg(photoId));
    }
  }

  await checkTombstones(api, model, profile.id);
  const { userTotals } = await api.sendRequest((client) => client.GET('/impact'));
  assert.deepEqual([userTotals.surveys, userTotals.items], sumExpectedTotals(surveys));

  for (const phone of phones) {
    await phone.services.sync.requestSync();
    const phoneLines = phone.records.map((record) =>
      record.status === 'submitted' ? formatSurvey(record.id, record.survey) : record.status,
    );
    assert.deepEqual(phoneLines.sort(), expected);
  }
}

/** Stops the faults, then compares the server and both phones with the model. */
export async function checkConvergence(simulation: Simulation): Promise<void> {
  for (const phone of simulation.phones) await removeFaults(phone);
  for (const phone of simulation.phones) await checkQueueDrains(phone);
  for (const email of simulation.emails) await checkAccount(simulation, email);
}
