import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { ImpactSummary } from '../../models/impact/impactSummary';
import { useImpactSource } from './useImpactSource';

export type ImpactStatus = 'updating' | 'current' | 'offline' | 'expired' | 'failed';

interface ImpactState {
  /** The server's latest answer or, until there is one, the stored totals. */
  summary: ImpactSummary | null;
  status: ImpactStatus;
  refetchImpact: () => Promise<unknown>;
}

export function useImpact(): ImpactState {
  const { queryKey, fetchSummary, readStoredSummary } = useImpactSource();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const serverQuery = useQuery({
    queryKey,
    queryFn: fetchSummary,
    enabled: isSignedIn && isOnline,
    // In the default mode, a pull-to-refresh while offline would never settle.
    networkMode: 'always',
  });
  const storageQuery = useQuery({
    queryKey: ['stored', ...queryKey],
    queryFn: readStoredSummary,
    networkMode: 'always',
    staleTime: Infinity,
  });

  function getStatus(): ImpactStatus {
    if (storageQuery.isPending) return 'updating';
    if (!isOnline) return 'offline';
    if (!isSignedIn) return 'expired';
    if (serverQuery.isPending || serverQuery.isFetching) return 'updating';
    return serverQuery.isError ? 'failed' : 'current';
  }

  return {
    summary: serverQuery.data ?? storageQuery.data ?? null,
    status: getStatus(),
    refetchImpact: () => serverQuery.refetch(),
  };
}
