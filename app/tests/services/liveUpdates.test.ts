import { startLiveUpdates } from '../../src/services/liveUpdates';
import { installFakeWebSocket } from '../support/fakeWebSocket';
import { startTestServices } from '../support/testServices';

async function startConnectedPhone() {
  const { sockets, waitForSocket } = installFakeWebSocket();
  const phone = await startTestServices();
  const { services, clock, adapters } = phone;
  const onEvent = jest.fn();
  startLiveUpdates({ services, clock, onEvent, appLifecycle: adapters.appLifecycle });
  return { ...phone, sockets, waitForSocket, onEvent, socket: await waitForSocket(0) };
}

afterEach(() => jest.restoreAllMocks());

it('sends the access token in the first message', async () => {
  const { socket, services } = await startConnectedPhone();

  socket.onopen();

  expect(socket.sentMessages).toEqual([{ accessToken: await services.session.getAccessToken() }]);
});

it('relays known events and ignores other messages', async () => {
  const { socket, onEvent } = await startConnectedPhone();

  socket.onmessage({ data: '<html>' });
  socket.onmessage({ data: '{"type":"unknown"}' });
  socket.onmessage({ data: '{"type":"surveysChanged"}' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'surveysChanged' }]]);
});

it('closes the socket in the background', async () => {
  const { socket, adapters } = await startConnectedPhone();

  adapters.appLifecycle.setForeground(false);

  expect(socket.isClosed).toBe(true);
});

it('sends no token on a socket that opens after it was closed', async () => {
  const { socket, adapters } = await startConnectedPhone();
  adapters.appLifecycle.setForeground(false);

  socket.onopen();

  expect(socket.sentMessages).toEqual([]);
});

it('closes the socket at sign-out', async () => {
  const { socket, services } = await startConnectedPhone();

  await services.session.signOut();

  expect(socket.isClosed).toBe(true);
});

it('reconnects without a delay when connectivity returns', async () => {
  const { adapters, sockets, waitForSocket } = await startConnectedPhone();

  adapters.connectivity.setOnline(false);
  adapters.connectivity.setOnline(true);
  await waitForSocket(1);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('doubles the reconnection delay up to one minute', async () => {
  const { clock, waitForSocket } = await startConnectedPhone();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTimer = jest.spyOn(clock, 'startTimer');

  for (let index = 0; index < 7; index += 1) {
    (await waitForSocket(index)).onclose({ code: 1006 });
    await clock.advanceTime(60_000);
  }

  const delaysMs = startTimer.mock.calls.map(([, delayMs]) => delayMs);
  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it('refreshes a refused token before reconnecting', async () => {
  const { socket, clock, server, waitForSocket } = await startConnectedPhone();

  socket.onclose({ code: 4401 });
  await clock.advanceTime(2000);
  await waitForSocket(1);

  expect(server.requests.map(({ route }) => route)).toEqual(['POST /auth/refresh']);
});
