import { z } from 'zod';
import { FakeKeyValueStore } from '../../../dev/fakes/fakeStorage';
import { createStoredValue } from '../../src/stores/storedValue';

const OPTIONS = { name: 'count', ownerId: 'first', schemaVersion: 1, schema: z.number() };

async function createStoreWithValue() {
  const keyValueStore = new FakeKeyValueStore();
  await createStoredValue(keyValueStore, OPTIONS).writeValue(7);
  return keyValueStore;
}

it('reads the written value', async () => {
  const storedValue = createStoredValue(await createStoreWithValue(), OPTIONS);

  expect(await storedValue.readValue()).toBe(7);
});

it.each([
  ['ownerId', { ownerId: 'second' }],
  ['schemaVersion', { schemaVersion: 2 }],
  ['schema', { schema: z.number().max(1) }],
])('reads null with another %s', async (_, overrides) => {
  const storedValue = createStoredValue(await createStoreWithValue(), { ...OPTIONS, ...overrides });

  expect(await storedValue.readValue()).toBeNull();
});

it('reads null after removeValue', async () => {
  const storedValue = createStoredValue(await createStoreWithValue(), OPTIONS);

  await storedValue.removeValue();

  expect(await storedValue.readValue()).toBeNull();
});
