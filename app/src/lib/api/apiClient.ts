import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';
import type { paths } from '../../generated/apiSchema';
import type { Clock } from '../clock';
import { hasHttpStatus } from './apiError';
import { checkContentType, checkResponse, type ParsedResponse } from './checkResponse';
import { runWithTimeout } from './runWithTimeout';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface ApiConnection {
  apiUrl: string;
  clock: Clock;
  /** Aborts every request of this connection. */
  signal: AbortSignal;
  /** Returns a token other than refusedToken. Omitted for the sign-in calls. */
  getAccessToken?: (refusedToken?: string) => Promise<string>;
}

export interface RequestOptions<Data> {
  signal?: AbortSignal;
  timeoutMs?: number;
  schema?: z.ZodType<Data>;
}

export interface ApiClient {
  /** Resolves to the response body, or rejects with an ApiError. */
  sendRequest<Data>(
    callEndpoint: (client: Client<paths>) => Promise<ParsedResponse<Data>>,
    options?: RequestOptions<NoInfer<Data>>,
  ): Promise<Data>;
}

/** Adds the bearer token. After a 401, sends once more with a refreshed token. */
export async function sendAuthorizedRequest<Data>(
  { getAccessToken }: ApiConnection,
  sendWithHeaders: (headers: Record<string, string>) => Promise<Data>,
): Promise<Data> {
  if (!getAccessToken) return sendWithHeaders({});

  const accessToken = await getAccessToken();
  try {
    return await sendWithHeaders({ Authorization: `Bearer ${accessToken}` });
  } catch (error) {
    if (!hasHttpStatus(error, 401)) throw error;
    return sendWithHeaders({ Authorization: `Bearer ${await getAccessToken(accessToken)}` });
  }
}

async function fetchApiResponse(request: Request): Promise<Response> {
  return checkContentType(await fetch(request));
}

export function createApiClient(connection: ApiConnection): ApiClient {
  const { apiUrl: baseUrl, clock } = connection;
  return {
    sendRequest(callEndpoint, options = {}) {
      const { timeoutMs = DEFAULT_TIMEOUT_MS, schema } = options;
      const timeoutOptions = { clock, timeoutMs, signals: [connection.signal, options.signal] };

      return sendAuthorizedRequest(connection, async (headers) => {
        const runRequest = (signal: AbortSignal): ReturnType<typeof callEndpoint> =>
          callEndpoint(createClient<paths>({ baseUrl, headers, signal, fetch: fetchApiResponse }));
        return checkResponse(await runWithTimeout(runRequest, timeoutOptions), schema);
      });
    },
  };
}
