import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      // By default a mutation waits silently for a connection; ours fail at once and say why.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { appLifecycle } = useAdapters();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(
    () => appLifecycle.addListener((isForeground) => focusManager.setFocused(isForeground)),
    [appLifecycle],
  );

  // One account's cached responses must never reach the next account.
  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        if (state.profile?.id !== previousState.profile?.id) {
          queryClient.removeQueries();
        }
      }),
    [session, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
