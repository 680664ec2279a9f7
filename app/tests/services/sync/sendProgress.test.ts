import { getSyncState, submitSurvey, waitForHeldRequests } from '../../support/syncHelpers';
import { startTestServices } from '../../support/testServices';

it('reports which survey of the queue is being sent', async () => {
  const phone = await startTestServices({ isOnline: false });
  await Promise.all([submitSurvey(phone), submitSurvey(phone), submitSurvey(phone)]);
  phone.server.addFault({ kind: 'noResponse', route: 'PUT', skipCount: 1 });

  phone.adapters.connectivity.setOnline(true);
  await waitForHeldRequests(phone);

  expect(getSyncState(phone).sendProgress).toEqual({ current: 2, total: 3 });
});

it('adds a survey that is queued during an upload to the total', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: 'PUT' });
  await submitSurvey(phone);
  await waitForHeldRequests(phone);

  await submitSurvey(phone);

  expect(getSyncState(phone).sendProgress).toEqual({ current: 1, total: 2 });
});

it('continues the count with a survey that was queued during an upload', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'noResponse', route: 'PUT' });
  await submitSurvey(phone);
  await waitForHeldRequests(phone);
  await submitSurvey(phone);

  await phone.server.releaseHeldRequests();
  await waitForHeldRequests(phone);

  expect(getSyncState(phone).sendProgress).toEqual({ current: 2, total: 2 });
});
