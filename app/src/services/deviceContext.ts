import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../lib/api/apiClient';
import type { Clock } from '../lib/clock';
import type { SessionStore } from '../stores/sessionStore';
import type { TokenStorage } from '../stores/tokenStorage';
import type { Adapters } from '../types/adapters';

export type ConnectivityStore = StoreApi<{ isOnline: boolean }>;

/** What the services share, whoever is signed in. */
export interface DeviceContext {
  adapters: Adapters;
  apiUrl: string;
  clock: Clock;
  publicApi: ApiClient;
  connectivityStore: ConnectivityStore;
  sessionStore: SessionStore;
  tokenStorage: TokenStorage;
  serverChangeListeners: Set<() => void>;
}
