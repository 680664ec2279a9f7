import { createStore } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../lib/api/apiClient';
import { systemClock, type Clock } from '../lib/clock';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore, type SettingsStore } from '../stores/settingsStore';
import { createTokenStorage } from '../stores/tokenStorage';
import type { Adapters } from '../types/adapters';
import type { ConnectivityStore, DeviceContext } from './deviceContext';
import { createDraftService, type DraftService } from './draftService';
import { requireScope, type OwnerScope, type ScopeStore } from './ownerScope';
import { createPasskeyService, type PasskeyService } from './passkeyService';
import {
  createPhotoImportService,
  type PhotoImportService,
} from './photoImport/photoImportService';
import { createPhotoService, type PhotoService } from './photoService';
import { createServiceLifecycle, type ServiceLifecycle } from './serviceLifecycle';
import { createSessionService, type SessionService } from './session/sessionService';
import { createSurveyService, type SurveyService } from './surveyService';
import { createSyncService, type SyncService } from './sync/syncService';

export interface Services extends ServiceLifecycle {
  apiUrl: string;
  /** Sends the signed-in account's bearer token. */
  api: ApiClient;
  publicApi: ApiClient;
  connectivityStore: ConnectivityStore;
  scopeStore: ScopeStore;
  settings: SettingsStore;
  session: SessionService;
  passkeys: PasskeyService;
  surveys: SurveyService;
  drafts: DraftService;
  sync: SyncService;
  photos: PhotoService;
  photoImport: PhotoImportService;
}

interface ServicesOptions {
  adapters: Adapters;
  apiUrl: string;
  clock?: Clock;
}

export function createServices(options: ServicesOptions): Services {
  const { adapters, apiUrl, clock = systemClock } = options;
  const publicApiController = new AbortController();
  const publicApi = createApiClient({ apiUrl, clock, signal: publicApiController.signal });
  const connectivityStore = createStore(() => ({ isOnline: true }));
  const scopeStore = createStore<{ scope: OwnerScope | null }>(() => ({ scope: null }));
  const device: DeviceContext = {
    adapters,
    apiUrl,
    clock,
    connectivityStore,
    publicApi,
    sessionStore: createSessionStore(adapters.fileStore),
    tokenStorage: createTokenStorage(adapters.secureStore),
    serverChangeListeners: new Set(),
  };

  const settings = createSettingsStore(adapters.keyValueStore);
  const sync = createSyncService(device, scopeStore);
  const session = createSessionService(device, scopeStore, sync);
  const api: ApiClient = {
    sendRequest: async (callEndpoint, requestOptions) =>
      requireScope(scopeStore).api.sendRequest(callEndpoint, requestOptions),
  };
  const surveys = createSurveyService(scopeStore);
  const drafts = createDraftService(surveys);

  return {
    apiUrl,
    api,
    publicApi,
    connectivityStore,
    scopeStore,
    settings,
    session,
    sync,
    passkeys: createPasskeyService({ authenticator: adapters.passkeys, api, publicApi, session }),
    surveys,
    drafts,
    photos: createPhotoService(adapters.fileStore, scopeStore),
    photoImport: createPhotoImportService({ adapters, scopeStore, surveys, drafts }),
    ...createServiceLifecycle({ device, scopeStore, settings, session, sync, publicApiController }),
  };
}
