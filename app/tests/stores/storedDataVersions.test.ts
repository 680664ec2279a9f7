// The fixture is a phone's storage as schemaVersion 1 writes it. If a change of shape fails these
// tests, migrate the data on reading and add a fixture for the new version; do not edit this one.
import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { requireScope } from '../../src/services/ownerScope';
import storedData from '../fixtures/storedDataVersion1.json';
import { getSurveysState } from '../support/syncHelpers';
import { startTestServices } from '../support/testServices';

function copyEntries(source: object, target: Map<string, unknown>) {
  for (const [key, value] of Object.entries(source)) target.set(key, JSON.stringify(value));
}

function startWithStoredData() {
  const adapters = createFakeAdapters();
  copyEntries(storedData.keyValueStore, adapters.keyValueStore.entries);
  copyEntries(storedData.fileStore, adapters.fileStore.files);
  copyEntries(storedData.secureStore, adapters.secureStore.entries);
  return startTestServices({ adapters, isSignedIn: false, isOnline: false });
}

it('opens a survey of each status', async () => {
  const phone = await startWithStoredData();

  expect(getSurveysState(phone).records).toMatchObject([
    { status: 'draft', draft: { debris: { totalWeight: { text: '41,5', units: 'imperial' } } } },
    { status: 'failed', survey: { siteName: 'Hilma Hooker' } },
    { status: 'submitted', survey: { siteName: 'Town Pier' } },
    { status: 'queued', survey: { siteName: 'Angel City' } },
  ]);
});

it('opens the pending deletion', async () => {
  const { services } = await startWithStoredData();

  const states = requireScope(services.scopeStore).surveyStore.getRecordStates();

  expect(states.filter(({ status }) => status === 'deleted')).toHaveLength(1);
});

it('opens the session and its tokens', async () => {
  const { session } = (await startWithStoredData()).services;

  expect(session.store.getState().profile).toMatchObject({ displayName: 'Marisol' });
  expect(await session.getAccessToken()).toBe('sample-access-token');
});

it('opens the settings', async () => {
  const { services } = await startWithStoredData();

  expect(services.settings.store.getState()).toEqual({ appearance: 'dark', language: 'es' });
});
