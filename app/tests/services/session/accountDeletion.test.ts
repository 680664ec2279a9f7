import { buildDraft, buildDraftRecord } from '../../support/surveyFactories';
import { createIds, getStatus, submitAndSync } from '../../support/syncHelpers';
import { startTestServices, TEST_EMAIL, type TestServices } from '../../support/testServices';

function listKeysAndPaths({ adapters }: TestServices) {
  return [...adapters.keyValueStore.entries.keys(), ...adapters.fileStore.files.keys()];
}

/** restoreSession waits for the session lock, and so for an erasure that the sync has started. */
async function syncAndWaitForSession({ services }: TestServices) {
  await services.sync.requestSync();
  await services.session.restoreSession();
}

it("signs out and erases the account's keys, files and tokens", async () => {
  const phone = await startTestServices();
  const { keyValueStore, fileStore, secureStore } = phone.adapters;
  await submitAndSync(phone, { photoIds: createIds(1) });
  phone.services.surveys.saveDraft(buildDraft());

  await phone.services.session.deleteAccount();
  await phone.services.sync.requestSync();

  expect(phone.services.session.store.getState()).toEqual({ status: 'signedOut', profile: null });
  expect([...keyValueStore.entries, ...fileStore.files, ...secureStore.entries]).toEqual([]);
});

it("keeps another account's unsent surveys", async () => {
  const phone = await startTestServices({ isOnline: false });
  const { session } = phone.services;
  const id = await submitAndSync(phone);
  await session.signOut();
  await session.acceptSignIn(phone.server.createSignIn('buddy@example.org'));

  await session.deleteAccount();
  await session.acceptSignIn(phone.server.createSignIn(TEST_EMAIL));
  await phone.services.sync.requestSync();

  expect(getStatus(phone, id)).toBe('queued');
});

it('erases nothing unless the API confirms the deletion', async () => {
  const phone = await startTestServices();
  const id = await submitAndSync(phone);
  phone.server.addFault({ kind: 'captivePortal' });

  const deletion = phone.services.session.deleteAccount();

  await expect(deletion).rejects.toMatchObject({ kind: 'invalidResponse' });
  expect(getStatus(phone, id)).toBe('submitted');
});

describe('when the response to the deletion is lost', () => {
  async function deleteWithLostResponse() {
    const phone = await startTestServices({ records: [buildDraftRecord()] });
    phone.server.addFault({ kind: 'lostResponse', route: 'DELETE /account', count: 1 });
    await expect(phone.services.session.deleteAccount()).rejects.toMatchObject({ kind: 'network' });
    return phone;
  }

  it("erases the account's data at the next sync", async () => {
    const phone = await deleteWithLostResponse();

    await syncAndWaitForSession(phone);

    expect(listKeysAndPaths(phone)).toEqual([]);
  });

  it('completes a repeated deletion without an error', async () => {
    const phone = await deleteWithLostResponse();

    await phone.services.session.deleteAccount();

    expect(listKeysAndPaths(phone)).toEqual([]);
  });
});

it('erases the data of an account that was deleted on another phone', async () => {
  const phone = await startTestServices();
  await submitAndSync(phone, { photoIds: createIds(1) });
  const otherPhone = await startTestServices({ server: phone.server });
  await otherPhone.services.session.deleteAccount();

  await syncAndWaitForSession(phone);

  expect(listKeysAndPaths(phone)).toEqual([]);
});

it('erases nothing when the deletion finds the session expired', async () => {
  const record = buildDraftRecord();
  const phone = await startTestServices({ records: [record] });
  phone.server.revokeSessions();

  const deletion = phone.services.session.deleteAccount();
  await expect(deletion).rejects.toMatchObject({ kind: 'sessionExpired' });
  await phone.restartApp();

  expect(getStatus(phone, record.id)).toBe('draft');
});
