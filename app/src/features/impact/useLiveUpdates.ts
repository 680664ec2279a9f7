import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import type { ImpactSummary } from '../../models/impact/impactSummary';
import { startLiveUpdates } from '../../services/liveUpdates';
import type { LiveEvent } from '../../types/api';
import { useImpactSource } from './useImpactSource';

/** Keeps the surveys and the totals current for as long as the caller is mounted. */
export function useLiveUpdates(): void {
  const services = useServices();
  const { appLifecycle } = useAdapters();
  const queryClient = useQueryClient();
  const { queryKey, fetchSummary } = useImpactSource();

  // Fetches even while My Impact is closed, so that its offline copy includes the change.
  useEffect(() => {
    async function refreshTotals(): Promise<void> {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.prefetchQuery({ queryKey, queryFn: fetchSummary });
    }
    return services.sync.addServerChangeListener(refreshTotals);
  }, [services, queryClient, queryKey, fetchSummary]);

  useEffect(() => {
    function handleEvent(event: LiveEvent): void {
      if (event.type === 'totalsChanged') {
        queryClient.setQueryData<ImpactSummary>(
          queryKey,
          (summary) => summary && { ...summary, globalTotals: event.globalTotals },
        );
        return;
      }
      void services.sync.requestSync();
      // Events may have been missed while the socket was closed.
      if (event.type === 'ready') void queryClient.invalidateQueries({ queryKey });
    }
    return startLiveUpdates({ services, appLifecycle, onEvent: handleEvent });
  }, [services, appLifecycle, queryClient, queryKey]);
}
