import { waitFor } from '@testing-library/react-native';

/** Replaces the global WebSocket. A test plays the server by calling a socket's handlers. */
export function installFakeWebSocket() {
  const sockets: FakeWebSocket[] = [];

  class FakeWebSocket {
    sentMessages: unknown[] = [];
    isClosed = false;
    onopen = () => {};
    onmessage = (_event: { data: string }) => {};
    onclose = (_event: { code: number }) => {};

    constructor() {
      sockets.push(this);
    }

    send(message: string) {
      this.sentMessages.push(JSON.parse(message));
    }

    close() {
      this.isClosed = true;
      this.onclose({ code: 1000 });
    }
  }

  function waitForSocket(index: number) {
    return waitFor(() => {
      const socket = sockets[index];
      if (!socket) throw new Error(`No socket at index ${index}; ${sockets.length} were opened`);
      return socket;
    });
  }

  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  return { sockets, waitForSocket };
}
