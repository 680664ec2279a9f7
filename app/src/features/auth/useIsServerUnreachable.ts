import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { ApiError, type ApiErrorKind } from '../../lib/api/apiError';

const RETRY_INTERVAL_MS = 10_000;
const CONNECTION_ERROR_KINDS: ApiErrorKind[] = ['network', 'timeout', 'invalidResponse'];

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && CONNECTION_ERROR_KINDS.includes(error.kind);
}

/** True while the device is offline, or its network does not reach the API. */
export function useIsServerUnreachable(): boolean {
  const { publicApi } = useServices();
  const isOnline = useIsOnline();
  const { data: isUnreachable = false } = useQuery({
    queryKey: ['isServerUnreachable'],
    queryFn: ({ signal }) =>
      publicApi
        .sendRequest((client) => client.GET('/health'), { signal })
        .then(() => false, isConnectionError),
    refetchInterval: (query) => (query.state.data ? RETRY_INTERVAL_MS : false),
    gcTime: 0,
  });
  return !isOnline || isUnreachable;
}
