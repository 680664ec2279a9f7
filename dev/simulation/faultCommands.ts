import { setTimeout } from 'node:timers/promises';
import { createTokenStorage } from '../../app/src/stores/tokenStorage';
import { createDirectClient } from './apiCalls';
import type { Command } from './model';
import { deleteSurvey, submitSurvey } from './userCommands';
import { waitUntil } from './waitUntil';

export const addRequestFault: Command = (phone, { random }) => {
  phone.proxy.addFault({
    kind: random.pickItem([
      'serverError',
      'networkError',
      'lostResponse',
      'lostResponse',
      'noResponse',
      'captivePortal',
      'rateLimited',
      'refusedToken',
    ]),
    route: random.pickItem(['', '', 'PUT', 'POST /surveys', 'DELETE', 'POST /auth']),
    skipCount: random.getInteger(3),
    count: 1 + random.getInteger(4),
  });
};

/** Fires timeouts and backoff timers. */
export const advanceTime: Command = (phone, { random }) =>
  phone.clock.advanceTime(random.pickItem([30_000, 60_000, 600_000]));

/** Delivers unanswered requests late, often after the requests that replaced them. */
export const releaseHeldRequests: Command = (phone) => phone.proxy.releaseHeldRequests();

export const changeConnectivity: Command = (phone, { random, otherFaults }) => {
  const isOnline = random.getInteger(4) > 0;
  if (!isOnline && phone.adapters.connectivity.isConnected) otherFaults.push('offline');
  phone.adapters.connectivity.setOnline(isOnline);
};

export const changeFreeSpace: Command = ({ adapters }, { random, otherFaults }) => {
  const isFull = random.getInteger(6) === 0;
  if (isFull && !adapters.fileStore.isFull) otherFaults.push('storageFull');
  adapters.fileStore.isFull = isFull;
  adapters.keyValueStore.isFull = isFull;
};

export const killApp: Command = async (phone, { otherFaults }) => {
  otherFaults.push('appKilled');
  await phone.restartApp();
};

export const killAppDuringUpload: Command = async (phone, simulation) => {
  await submitSurvey(phone, simulation);
  const requestCount = phone.proxy.requests.length;
  await waitUntil(() => phone.isIdleOrBlocked || phone.proxy.requests.length > requestCount);
  await killApp(phone, simulation);
};

/** Leaves a deletion pending while a pull lists the survey that it deletes. */
export const failDeletionAfterUpload: Command = async (phone, simulation) => {
  phone.proxy.addFault({ kind: 'networkError', route: 'GET', count: 1 });
  await submitSurvey(phone, simulation);
  await waitUntil(() => phone.isIdleOrBlocked);
  phone.proxy.addFault({ kind: 'serverError', route: 'DELETE', count: 1 });
  await deleteSurvey(phone, simulation);
};

export const deleteDatabase: Command = async (phone, { otherFaults }) => {
  otherFaults.push('databaseDeleted');
  phone.adapters.keyValueStore.deleteDatabase();
  await phone.restartApp();
};

export const revokeSession: Command = async (phone, { server, otherFaults }) => {
  const body = await createTokenStorage(phone.adapters.secureStore).readTokens(phone.scope.ownerId);
  if (!body) return;
  otherFaults.push('sessionRevoked');
  const { sendRequest } = createDirectClient(server.url);
  await sendRequest((client) => client.POST('/auth/signout', { body }));
};

/** Submits a survey, and kills the API process if a write request is then in flight. */
export const killApi: Command = async (phone, simulation) => {
  const { server, random, otherFaults } = simulation;
  if (!server.restartServer) return;
  const isWriting = (): boolean =>
    [...phone.forwardedRequests].some(({ method }) => method !== 'GET');
  await submitSurvey(phone, simulation);
  await waitUntil(() => isWriting() || phone.isIdleOrBlocked);
  await setTimeout(random.getInteger(40));
  if (!isWriting()) return;
  otherFaults.push('apiKilledMidRequest');
  await server.restartServer();
};
