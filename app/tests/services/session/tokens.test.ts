import {
  advanceTime,
  createIds,
  getStatus,
  listRoutes,
  submitAndSync,
  submitSurvey,
  waitForHeldRequests,
  waitForIdleSync,
} from '../../support/syncHelpers';
import { startTestServices, TEST_EMAIL, type TestServices } from '../../support/testServices';

function getSessionStatus(phone: TestServices) {
  return phone.services.session.store.getState().status;
}

it('refreshes once when the access token expires between two photos', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: 'POST /surveys', skipCount: 1, count: 2 });
  const id = await submitSurvey(phone, { photoIds: createIds(5) });
  await waitForHeldRequests(phone, 2);

  phone.server.expireAccessTokens();
  await phone.server.releaseHeldRequests();
  await waitForIdleSync(phone);

  expect(listRoutes(phone, 'POST /auth')).toEqual(['POST /auth/refresh']);
  expect(getStatus(phone, id)).toBe('submitted');
  expect(getSessionStatus(phone)).toBe('signedIn');
});

it.each(['lostResponse', 'serverError', 'captivePortal'] as const)(
  'keeps the session when the refresh fails with fault %s',
  async (kind) => {
    const phone = await startTestServices();
    phone.server.expireAccessTokens();
    const removeFault = phone.server.addFault({ kind, route: 'POST /auth/refresh' });
    const id = await submitAndSync(phone);
    removeFault();

    await advanceTime(phone, 30_000);

    expect(getStatus(phone, id)).toBe('submitted');
  },
);

it('keeps the session while the keychain cannot be read', async () => {
  const phone = await startTestServices();
  phone.adapters.secureStore.isLocked = true;
  await phone.restartApp();
  const id = await submitAndSync(phone);

  phone.adapters.secureStore.isLocked = false;
  await advanceTime(phone, 30_000);

  expect(getStatus(phone, id)).toBe('submitted');
});

it('uses the rotated tokens after a restart', async () => {
  const phone = await startTestServices();

  for (let restartCount = 0; restartCount < 3; restartCount += 1) {
    phone.server.expireAccessTokens();
    await phone.restartApp();
  }

  const refreshRequests = phone.server.requests.filter(({ route }) => route.includes('refresh'));
  expect(new Set(refreshRequests.map(({ body }) => String(body))).size).toBe(3);
});

it('returns a new access token in place of a refused one', async () => {
  const { getAccessToken } = (await startTestServices()).services.session;
  const refusedToken = await getAccessToken();

  const accessToken = await getAccessToken(refusedToken);

  expect(accessToken).not.toBe(refusedToken);
  expect(await getAccessToken(refusedToken)).toBe(accessToken);
});

describe('when the refresh is refused', () => {
  async function submitWithRevokedSession() {
    const phone = await startTestServices();
    phone.server.revokeSessions();
    return { phone, id: await submitAndSync(phone) };
  }

  it('expires the session and returns the survey to Queued', async () => {
    const { phone, id } = await submitWithRevokedSession();

    expect(getSessionStatus(phone)).toBe('expired');
    expect(getStatus(phone, id)).toBe('queued');
  });

  it('sends no further request, even after a restart', async () => {
    const { phone } = await submitWithRevokedSession();
    phone.server.requests.length = 0;

    await submitAndSync(phone);
    await advanceTime(phone, 3_600_000);
    await phone.restartApp();

    expect(listRoutes(phone)).toEqual([]);
  });

  it('resumes the queue after sign-in', async () => {
    const { phone, id } = await submitWithRevokedSession();

    await phone.services.session.acceptSignIn(phone.server.createSignIn(TEST_EMAIL));
    await waitForIdleSync(phone);

    expect(getStatus(phone, id)).toBe('submitted');
  });

  it('neither shows nor sends the survey when another account signs in', async () => {
    const { phone, id } = await submitWithRevokedSession();

    await phone.services.session.acceptSignIn(phone.server.createSignIn('buddy@example.org'));
    await waitForIdleSync(phone);

    expect(getStatus(phone, id)).toBeUndefined();
    expect(phone.server.listSurveys()).toEqual([]);
  });
});
