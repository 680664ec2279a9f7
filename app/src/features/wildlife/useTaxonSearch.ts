import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { createSearchEntry, searchEntries } from '../../models/catalog/search';
import { SHORTLISTED_TAXA, SUGGESTED_TAXA, taxonListSchema } from '../../models/wildlife/taxa';
import type { Taxon } from '../../types/api';
import { getSpeciesName } from './getSpeciesName';

const DEBOUNCE_DELAY_MS = 200;
const SEARCH_TIMEOUT_MS = 8_000;

interface TaxonSearch {
  localTaxa: Taxon[];
  /** The server's matches that are not among localTaxa. */
  remoteTaxa: Taxon[];
  serverStatus: 'done' | 'searching' | 'unreachable';
}

/** localTaxa is synchronous; remoteTaxa is listed after it, so that a response moves no row. */
export function useTaxonSearch(typedText: string): TaxonSearch {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const query = typedText.trim();
  const isDebounceElapsed = useDebouncedValue(query, DEBOUNCE_DELAY_MS) === query;

  const shortlistEntries = useMemo(
    () =>
      SHORTLISTED_TAXA.map((taxon) => {
        const name = getSpeciesName(t, taxon.id, taxon.commonName);
        return createSearchEntry(taxon, name, taxon.scientificName);
      }),
    [t],
  );

  // Each query has its own cache entry, so a slow response cannot replace a newer one.
  const { data: serverTaxa, isError } = useQuery({
    queryKey: ['taxa', query],
    queryFn: ({ signal }) =>
      api.sendRequest((client) => client.GET('/taxa', { params: { query: { q: query } } }), {
        signal,
        timeoutMs: SEARCH_TIMEOUT_MS,
        schema: taxonListSchema,
      }),
    enabled: query !== '' && isDebounceElapsed && isOnline,
    staleTime: Infinity,
  });

  if (query === '') return { localTaxa: SUGGESTED_TAXA, remoteTaxa: [], serverStatus: 'done' };

  const localTaxa = searchEntries(shortlistEntries, query);
  if (!serverTaxa) {
    const serverStatus = isError || !isOnline ? 'unreachable' : 'searching';
    return { localTaxa, remoteTaxa: [], serverStatus };
  }
  const localIds = new Set(localTaxa.map(({ id }) => id));
  const remoteTaxa = serverTaxa.filter(({ id }) => !localIds.has(id));
  return { localTaxa, remoteTaxa, serverStatus: 'done' };
}
