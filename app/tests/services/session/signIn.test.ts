import {
  createIds,
  getStatus,
  getSurveysState,
  listRoutes,
  setOnline,
  submitAndSync,
  submitSurvey,
  waitForHeldRequests,
  waitForIdleSync,
} from '../../support/syncHelpers';
import { startTestServices, TEST_EMAIL } from '../../support/testServices';

it('requests the e-mail code in the language of the UI', async () => {
  const { services, server } = await startTestServices({ isSignedIn: false });

  await services.session.sendEmailCode(TEST_EMAIL, 'fr');

  expect(server.requests[0].headers.get('Accept-Language')).toBe('fr');
});

it('signs in with the e-mailed code', async () => {
  const { services, server } = await startTestServices({ isSignedIn: false });
  await services.session.sendEmailCode(TEST_EMAIL, 'en');

  await services.session.verifyEmailCode(TEST_EMAIL, server.getEmailCode(TEST_EMAIL));

  expect(services.session.store.getState()).toMatchObject({
    status: 'signedIn',
    profile: { email: TEST_EMAIL },
  });
});

it("rejects a wrong code with the server's error code", async () => {
  const { services } = await startTestServices({ isSignedIn: false });
  await services.session.sendEmailCode(TEST_EMAIL, 'en');

  const verification = services.session.verifyEmailCode(TEST_EMAIL, '000000');

  await expect(verification).rejects.toMatchObject({ kind: 'http', code: 'wrong_code' });
});

it('opens offline with a cached session', async () => {
  const phone = await startTestServices({ isOnline: false });

  await phone.restartApp();

  expect(phone.services.session.store.getState().status).toBe('signedIn');
});

it('is signed out after a reinstall, and revokes the tokens left in the keychain', async () => {
  const phone = await startTestServices();
  phone.adapters.fileStore.files.clear();
  phone.adapters.keyValueStore.deleteDatabase();

  await phone.restartApp();

  expect(phone.services.session.store.getState().status).toBe('signedOut');
  expect(listRoutes(phone)).toEqual(['POST /auth/signout']);
});

it('revokes an offline sign-out on the server at a later start', async () => {
  const phone = await startTestServices({ isOnline: false });
  const headers = { Authorization: `Bearer ${await phone.services.session.getAccessToken()}` };
  await phone.services.session.signOut();

  phone.adapters.connectivity.isConnected = true;
  await phone.restartApp();

  expect((await fetch(`${phone.server.url}/account`, { headers })).status).toBe(401);
  expect(phone.adapters.secureStore.entries.size).toBe(0);
});

it('keeps unsent surveys through a sign-out, and sends them at the next sign-in', async () => {
  const phone = await startTestServices({ isOnline: false });
  const id = await submitAndSync(phone);
  await phone.services.session.signOut();

  await phone.services.session.acceptSignIn(phone.server.createSignIn(TEST_EMAIL));
  await setOnline(phone, true);

  expect(getStatus(phone, id)).toBe('submitted');
});

it("shows and sends nothing of A's after A signs out mid-request and B signs in", async () => {
  const phone = await startTestServices();
  const { session } = phone.services;
  phone.server.addFault({ kind: 'noResponse', route: 'PUT', count: 1 });
  await submitSurvey(phone, { photoIds: createIds(2) });
  await submitSurvey(phone);
  await waitForHeldRequests(phone);

  await session.signOut();
  phone.server.requests.length = 0;
  await session.acceptSignIn(phone.server.createSignIn('buddy@example.org'));
  await phone.server.releaseHeldRequests();
  await waitForIdleSync(phone);

  expect(getSurveysState(phone).records).toEqual([]);
  expect(listRoutes(phone).filter((route) => route.includes('/surveys'))).toEqual(['GET /surveys']);
});
