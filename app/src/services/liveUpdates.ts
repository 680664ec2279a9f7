import { systemClock, type CancelTimer, type Clock } from '../lib/clock';
import { liveEventSchema } from '../models/impact/impactSummary';
import type { AppLifecycle, Unsubscribe } from '../types/adapters/system';
import type { LiveAuthentication, LiveEvent } from '../types/api';
import type { Services } from './createServices';

const TOKEN_REFUSED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface LiveUpdatesOptions {
  services: Pick<Services, 'apiUrl' | 'session' | 'connectivityStore'>;
  appLifecycle: AppLifecycle;
  onEvent: (event: LiveEvent) => void;
  clock?: Clock;
}

/** The jitter keeps all clients from reconnecting at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, FIRST_RECONNECT_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Returns null for a message that this version of the app does not know. */
function parseLiveEvent(message: unknown): LiveEvent | null {
  try {
    return liveEventSchema.parse(JSON.parse(String(message)));
  } catch {
    return null;
  }
}

/** Keeps one authenticated socket open until the returned function is called. */
function openConnection({
  services,
  onEvent,
  clock = systemClock,
}: LiveUpdatesOptions): Unsubscribe {
  let isClosed = false;
  let failureCount = 0;
  let socket: WebSocket | undefined;
  let cancelTimer: CancelTimer | undefined;

  function scheduleReconnect(refusedToken?: string): void {
    if (isClosed) return;
    const delayMs = getReconnectDelayMs(failureCount++);
    cancelTimer = clock.startTimer(() => connectSocket(refusedToken), delayMs);
  }

  function openSocket(accessToken: string): void {
    if (isClosed) return;
    const authentication: LiveAuthentication = { accessToken };
    socket = new WebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws`);
    // Android ignores close() on a socket that is still connecting.
    socket.onopen = () =>
      isClosed ? socket?.close() : socket?.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      const event = parseLiveEvent(data);
      if (isClosed || !event) return;
      failureCount = 0;
      onEvent(event);
    };
    // A failed connection also ends with a close event.
    socket.onclose = ({ code }) =>
      scheduleReconnect(code === TOKEN_REFUSED_CLOSE_CODE ? accessToken : undefined);
  }

  function connectSocket(refusedToken?: string): void {
    services.session
      .getAccessToken(refusedToken)
      .then(openSocket)
      .catch(() => scheduleReconnect(refusedToken));
  }

  connectSocket();
  return () => {
    isClosed = true;
    cancelTimer?.();
    socket?.close();
  };
}

/** Relays the server's change events while the app is signed in, online and in the foreground. */
export function startLiveUpdates(options: LiveUpdatesOptions): Unsubscribe {
  const { appLifecycle } = options;
  const { session, connectivityStore } = options.services;
  let connectedOwnerId: string | undefined;
  let closeConnection: Unsubscribe | undefined;

  function updateConnection(): void {
    const { status, profile } = session.store.getState();
    const canConnect =
      status === 'signedIn' && connectivityStore.getState().isOnline && appLifecycle.isForeground();
    const ownerId = canConnect ? profile?.id : undefined;
    if (ownerId === connectedOwnerId) return;

    closeConnection?.();
    connectedOwnerId = ownerId;
    closeConnection = ownerId === undefined ? undefined : openConnection(options);
  }

  const subscriptions = [
    session.store.subscribe(updateConnection),
    connectivityStore.subscribe(updateConnection),
    appLifecycle.addListener(updateConnection),
  ];
  updateConnection();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeConnection?.();
  };
}
