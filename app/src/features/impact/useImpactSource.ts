import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import {
  impactSchema,
  impactSummarySchema,
  type ImpactSummary,
} from '../../models/impact/impactSummary';
import { createStoredValue } from '../../stores/storedValue';

interface ImpactSource {
  queryKey: QueryKey;
  /** Requests the totals and stores them for offline use. */
  fetchSummary(context: { signal: AbortSignal }): Promise<ImpactSummary>;
  readStoredSummary(): Promise<ImpactSummary | null>;
}

export function useImpactSource(): ImpactSource {
  const { api } = useServices();
  const { keyValueStore } = useAdapters();
  const ownerId = useSession().profile?.id;

  return useMemo(() => {
    const storedSummary = createStoredValue(keyValueStore, {
      name: 'impact',
      ownerId,
      schemaVersion: 1,
      schema: impactSummarySchema,
    });
    return {
      queryKey: ['impact', ownerId],
      readStoredSummary: storedSummary.readValue,
      async fetchSummary({ signal }) {
        const impact = await api.sendRequest((client) => client.GET('/impact'), {
          signal,
          schema: impactSchema,
        });
        const summary = { ...impact, fetchedAt: new Date().toISOString() };
        // A storage error must not discard the fetched totals.
        await storedSummary.writeValue(summary).catch(() => undefined);
        return summary;
      },
    };
  }, [api, keyValueStore, ownerId]);
}
