import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { FAULT_HANDLERS, type Fault, type FaultKind } from './faults';
import type { ReceivedRequest, RequestHandler } from './http';

/** An HTTP server on the loopback address that can fail requests on their way to an API. */
export interface FaultServer {
  url: string;
  requests: ReceivedRequest[];
  /** One entry for each request that a fault has affected. */
  injectedFaults: FaultKind[];
  /** Returns a function that removes the fault. */
  addFault(fault: Fault): () => void;
  clearFaults(): void;
  /** Answers the routes that start with routePrefix in place of the API. */
  stubResponse(routePrefix: string, handleRequest: RequestHandler): void;
  /** Counts the requests that "noResponse" holds and whose client still waits. */
  countHeldRequests(): number;
  /** Delivers the held requests to the API, and resolves when it has answered them. */
  releaseHeldRequests(): Promise<void>;
  stopServer(): Promise<void>;
}

async function readRequest(message: IncomingMessage): Promise<ReceivedRequest> {
  const { method = 'GET' } = message;
  const url = new URL(message.url ?? '/', 'http://localhost');
  const headers = new Headers();
  for (const [name, value] of Object.entries(message.headers)) headers.set(name, String(value));
  const body = Buffer.from(await buffer(message));
  return { route: `${method} ${url.pathname}`, method, url, headers, body };
}

export async function startFaultServer(handleApiRequest: RequestHandler): Promise<FaultServer> {
  const requests: ReceivedRequest[] = [];
  const injectedFaults: FaultKind[] = [];
  const faults = new Set<Required<Fault>>();
  const stubs: { routePrefix: string; handleRequest: RequestHandler }[] = [];
  const heldRequests: { serverResponse: ServerResponse; deliverRequest: () => Promise<void> }[] =
    [];

  function consumeFault({ route, headers }: ReceivedRequest): FaultKind | null {
    for (const fault of faults) {
      const isApplicable = fault.kind !== 'refusedToken' || headers.has('Authorization');
      if (!isApplicable || !route.startsWith(fault.route)) continue;
      if (fault.skipCount > 0) {
        fault.skipCount -= 1;
        continue;
      }

      fault.count -= 1;
      if (fault.count === 0) faults.delete(fault);
      injectedFaults.push(fault.kind);
      return fault.kind;
    }
    return null;
  }

  async function answerRequest(
    message: IncomingMessage,
    serverResponse: ServerResponse,
  ): Promise<void> {
    // Reading fails when the client aborts while it sends the body.
    const request = await readRequest(message).catch(() => null);
    if (!request) return;
    requests.push(request);

    const stub = stubs.find(({ routePrefix }) => request.route.startsWith(routePrefix));
    const handleRequest = stub?.handleRequest ?? handleApiRequest;
    const holdRequest = (): Promise<Response> =>
      new Promise((resolve) => {
        const deliverRequest = async (): Promise<void> => resolve(await handleRequest(request));
        heldRequests.push({ serverResponse, deliverRequest });
      });

    const faultKind = consumeFault(request);
    const response = faultKind
      ? await FAULT_HANDLERS[faultKind]({ request, handleRequest, holdRequest })
      : await handleRequest(request);
    if (!response) return void serverResponse.destroy();

    const body = Buffer.from(await response.arrayBuffer());
    serverResponse.writeHead(response.status, Object.fromEntries(response.headers)).end(body);
  }

  const server = createServer({ keepAliveTimeout: 0 }, answerRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // address() returns a string only for a Unix socket.
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    injectedFaults,
    addFault({ kind, route = '', skipCount = 0, count = Infinity }) {
      const fault = { kind, route, skipCount, count };
      faults.add(fault);
      return () => void faults.delete(fault);
    },
    clearFaults: () => faults.clear(),
    stubResponse: (routePrefix, handleRequest) =>
      void stubs.unshift({ routePrefix, handleRequest }),
    countHeldRequests: () =>
      heldRequests.filter(({ serverResponse }) => !serverResponse.destroyed).length,
    async releaseHeldRequests() {
      await Promise.all(heldRequests.splice(0).map(({ deliverRequest }) => deliverRequest()));
    },
    async stopServer() {
      const closeEvent = once(server.close(), 'close');
      server.closeAllConnections();
      await closeEvent;
    },
  };
}
