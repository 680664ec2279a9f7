import { createErrorResponse } from '../../../../dev/stand-in-server/http';
import { setOnline, waitForHeldRequests, waitForIdleSync } from '../../support/syncHelpers';
import { startTestServices, TEST_EMAIL, type TestServices } from '../../support/testServices';

function getProfile(phone: TestServices) {
  return phone.services.session.store.getState().profile;
}

function fetchProfile(phone: TestServices) {
  return phone.services.api.sendRequest((client) => client.GET('/account'));
}

it('sends an offline change after a restart and reconnection', async () => {
  const phone = await startTestServices({ isOnline: false });
  await phone.services.session.updateProfile({ displayName: 'Marisol' });

  await phone.restartApp();
  await setOnline(phone, true);

  expect(await fetchProfile(phone)).toMatchObject({ displayName: 'Marisol' });
});

it('sends a change made before an offline sign-out at the next sign-in', async () => {
  const phone = await startTestServices({ isOnline: false });
  await phone.services.session.updateProfile({ units: 'imperial' });
  await phone.services.session.signOut();

  await phone.services.session.acceptSignIn(phone.server.createSignIn(TEST_EMAIL));
  await setOnline(phone, true);

  expect(await fetchProfile(phone)).toMatchObject({ units: 'imperial' });
});

it("merges another phone's change with an unsent one", async () => {
  const phone = await startTestServices();
  const otherPhone = await startTestServices({ server: phone.server });
  await otherPhone.services.session.updateProfile({ units: 'imperial' });
  await waitForIdleSync(otherPhone);
  phone.server.addFault({ kind: 'serverError', route: 'PATCH' });

  await phone.services.session.updateProfile({ displayName: 'Marisol' });
  await waitForIdleSync(phone);

  expect(getProfile(phone)).toMatchObject({ displayName: 'Marisol', units: 'imperial' });
});

it('sends a change that was made while the previous one was in flight', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: 'PATCH', count: 1 });
  await phone.services.session.updateProfile({ displayName: 'Mari' });
  await waitForHeldRequests(phone);

  await phone.services.session.updateProfile({ displayName: 'Marisol' });
  await phone.server.releaseHeldRequests();
  await waitForIdleSync(phone);

  expect(await fetchProfile(phone)).toMatchObject({ displayName: 'Marisol' });
});

it("returns to the server's value when a change is refused", async () => {
  const phone = await startTestServices();
  phone.server.stubResponse('PATCH', () => createErrorResponse(400, 'invalid', 'displayName'));

  await phone.services.session.updateProfile({ displayName: '\0' });
  await waitForIdleSync(phone);

  expect(getProfile(phone)).toMatchObject({ displayName: '' });
});
