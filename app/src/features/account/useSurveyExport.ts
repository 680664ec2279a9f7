import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';

const FILE_NAME = 'clearfathom-surveys.zip';
const TIMEOUT_MS = 120_000;

/** Downloads the account's ZIP and opens the share sheet. Unmounting aborts the download. */
export function useSurveyExport(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { api } = useServices();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMutation({
    mutationFn: async () => {
      controllerRef.current = new AbortController();
      const zipBuffer = await api.sendRequest(
        (client) => client.GET('/account/export', { parseAs: 'arrayBuffer' }),
        { signal: controllerRef.current.signal, timeoutMs: TIMEOUT_MS },
      );
      await sharing.shareZip(new Uint8Array(zipBuffer), FILE_NAME, t('account.export.title'));
    },
  });
}
