import type { StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../lib/api/apiClient';
import { ApiError } from '../lib/api/apiError';
import { createSurveyLoader } from '../stores/surveyLoader';
import { createSurveyStorage } from '../stores/surveyStorage';
import { createSurveyStore, type SurveyStore } from '../stores/surveyStore';
import { createSyncStore, type SyncState } from '../stores/syncStore';
import type { DeviceContext } from './deviceContext';
import { createTokenProvider, type GetAccessToken } from './session/tokenProvider';
import type { SyncContext } from './sync/syncContext';
import { createSyncLoop, type SyncLoop } from './sync/syncLoop';

/**
 * Everything that belongs to one signed-in account. A late response or write keeps the scope that
 * started it, so it can reach neither the next account's data nor its token.
 */
export interface OwnerScope {
  ownerId: string;
  api: ApiClient;
  getAccessToken: GetAccessToken;
  surveyStore: SurveyStore;
  syncStore: StoreApi<SyncState>;
  syncLoop: SyncLoop;
  /** Aborts every request, and resolves when nothing more will be written. */
  closeScope(): Promise<void>;
}

export type ScopeStore = StoreApi<{ scope: OwnerScope | null }>;

export function requireScope(scopeStore: ScopeStore): OwnerScope {
  const { scope } = scopeStore.getState();
  if (!scope) throw new ApiError('sessionExpired');
  return scope;
}

export function createOwnerScope(
  device: DeviceContext,
  ownerId: string,
  onAccountDeleted: () => void,
): OwnerScope {
  const { adapters, apiUrl, clock, connectivityStore, sessionStore } = device;
  const { keyValueStore } = adapters;
  const controller = new AbortController();
  const { signal } = controller;
  const getAccessToken = createTokenProvider({ ...device, ownerId, signal, onAccountDeleted });
  const connection = { apiUrl, clock, signal, getAccessToken };
  const api = createApiClient(connection);

  const storage = createSurveyStorage(adapters, ownerId);
  const surveyStore = createSurveyStore(storage);
  const syncStore = createSyncStore();
  let hasServerChange = false;

  const syncContext: SyncContext = {
    ownerId,
    adapters,
    clock,
    connection,
    api,
    sessionStore,
    surveyStore,
    syncStore,
    surveyLoader: createSurveyLoader({ keyValueStore, ownerId, storage, surveyStore }),
    canSendRequests: () =>
      !signal.aborted &&
      connectivityStore.getState().isOnline &&
      sessionStore.getSession()?.isExpired === false,
    notifyServerChange() {
      hasServerChange = true;
    },
  };

  // Listeners are called once a run, however many surveys it changed.
  const syncLoop = createSyncLoop(syncContext, () => {
    if (!hasServerChange || signal.aborted) return;
    hasServerChange = false;
    device.serverChangeListeners.forEach((listener) => listener());
  });

  async function closeScope(): Promise<void> {
    controller.abort();
    await syncLoop.stopLoop();
    await surveyStore.flushWrites();
  }

  return { ownerId, api, getAccessToken, surveyStore, syncStore, syncLoop, closeScope };
}
