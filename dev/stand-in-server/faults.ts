import { createErrorResponse, type ReceivedRequest, type RequestHandler } from './http';

interface FaultContext {
  request: ReceivedRequest;
  handleRequest: RequestHandler;
  /** Resolves to the API's response once the held requests are released. */
  holdRequest(): Promise<Response>;
}

/** Returns the response, or null to close the connection without one. */
type FaultHandler = (context: FaultContext) => Promise<Response | null>;

export const FAULT_HANDLERS = {
  serverError: async () => createErrorResponse(500, 'error'),

  networkError: async () => null,

  async lostResponse({ request, handleRequest }) {
    await handleRequest(request);
    return null;
  },

  // A released request reaches the API even if the client has aborted it.
  noResponse: ({ holdRequest }) => holdRequest(),

  captivePortal: async () =>
    new Response('<h1>Marina Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } }),

  async rateLimited() {
    const response = createErrorResponse(429, 'throttled');
    response.headers.set('Retry-After', '90');
    return response;
  },

  async refusedToken({ request, handleRequest }) {
    const headers = new Headers(request.headers);
    headers.set('Authorization', 'Bearer expired');
    return handleRequest({ ...request, headers });
  },
} satisfies Record<string, FaultHandler>;

export type FaultKind = keyof typeof FAULT_HANDLERS;

export interface Fault {
  kind: FaultKind;
  /** A prefix of the routes to affect, such as "PUT /surveys". Default: every route. */
  route?: string;
  /** Matching requests to let through first. */
  skipCount?: number;
  /** Matching requests to affect. Default: all of them. */
  count?: number;
}
