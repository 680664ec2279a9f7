import {
  advanceTime,
  getStatus,
  listRoutes,
  setOnline,
  submitAndSync,
} from '../../support/syncHelpers';
import { startTestServices } from '../../support/testServices';

it('sends a survey once the captive portal is gone', async () => {
  const phone = await startTestServices();
  const removeFault = phone.server.addFault({ kind: 'captivePortal' });
  const id = await submitAndSync(phone);
  removeFault();

  await advanceTime(phone, 30_000);

  expect(getStatus(phone, id)).toBe('submitted');
});

it('retries automatically after 30 s, 2 min, 10 min, then hourly', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'serverError', route: 'PUT' });
  await submitAndSync(phone);
  const attemptCounts = [];

  for (const delayMs of [30_000, 120_000, 600_000, 3_600_000, 3_600_000]) {
    await advanceTime(phone, delayMs - 1);
    attemptCounts.push(listRoutes(phone, 'PUT').length);
    await advanceTime(phone, 1);
    attemptCounts.push(listRoutes(phone, 'PUT').length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5, 5, 6]);
});

it('keeps the backoff across a restart', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'serverError', route: 'PUT', count: 1 });
  const id = await submitAndSync(phone);

  await phone.restartApp();
  const statusAfterRestart = getStatus(phone, id);
  await advanceTime(phone, 30_000);

  expect(statusAfterRestart).toBe('failed');
  expect(getStatus(phone, id)).toBe('submitted');
});

it('retries at once on reconnection', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'networkError', route: 'PUT', count: 1 });
  const id = await submitAndSync(phone);

  await setOnline(phone, false);
  await setOnline(phone, true);

  expect(getStatus(phone, id)).toBe('submitted');
});

it('retries at once on a switch to another network', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'captivePortal', route: 'PUT', count: 1 });
  const id = await submitAndSync(phone);

  await setOnline(phone, true);

  expect(getStatus(phone, id)).toBe('submitted');
});
