import { createStore } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../lib/api/apiClient';
import { systemClock, type Clock } from '../lib/clock';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore, type SettingsStore } from '../stores/settingsStore';
import { createTokenStorage } from '../stores/tokenStorage';
import type { Adapters } from '../types/adapters';
import type { Unsubscribe } from '../types/adapters/system';
import type { ConnectivityStore, DeviceContext } from './deviceContext';
import { createDraftService, type DraftService } from './draftService';
import { requireScope, type OwnerScope, type ScopeStore } from './ownerScope';
import { createPasskeyService, type PasskeyService } from './passkeyService';
import {
  createPhotoImportService,
  type PhotoImportService,
} from './photoImport/photoImportService';
import { createPhotoService, type PhotoService } from './photoService';
import { createSessionService, type SessionService } from './session/sessionService';
import { createSurveyService, type SurveyService } from './surveyService';
import { createSyncService, type SyncService } from './sync/syncService';

export interface Services {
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
  /** Registers the background task synchronously, and resolves after the first sync. */
  startServices(): Promise<void>;
  /** Aborts every request and timer, and resolves when nothing more will be written. */
  stopServices(): Promise<void>;
}

interface ServicesOptions {
  adapters: Adapters;
  apiUrl: string;
  clock?: Clock;
}

export function createServices(options: ServicesOptions): Services {
  const { adapters, apiUrl, clock = systemClock } = options;
  const controller = new AbortController();
  const connectivityStore = createStore(() => ({ isOnline: true }));
  const scopeStore = createStore<{ scope: OwnerScope | null }>(() => ({ scope: null }));
  const device: DeviceContext = {
    adapters,
    apiUrl,
    clock,
    connectivityStore,
    publicApi: createApiClient({ apiUrl, clock, signal: controller.signal }),
    sessionStore: createSessionStore(adapters.fileStore),
    tokenStorage: createTokenStorage(adapters.secureStore),
    serverChangeListeners: new Set(),
  };
  const settings = createSettingsStore(adapters.keyValueStore);
  const sync = createSyncService(device, scopeStore);
  const session = createSessionService(device, scopeStore, sync);
  const { publicApi } = device;
  const api: ApiClient = {
    sendRequest: async (callEndpoint, requestOptions) =>
      requireScope(scopeStore).api.sendRequest(callEndpoint, requestOptions),
  };
  const surveys = createSurveyService(scopeStore);
  const drafts = createDraftService(surveys);
  let subscriptions: Unsubscribe[] = [];

  // iOS sends no connectivity events in the background, so the state is read on every wake-up.
  async function restoreState(): Promise<void> {
    const isOnline = await adapters.connectivity.isOnline().catch(() => true);
    connectivityStore.setState({ isOnline });
    await session.restoreSession();
  }

  // Also called on a switch between two networks, such as from a captive portal to cellular.
  function handleConnectivityChange(isOnline: boolean): void {
    connectivityStore.setState({ isOnline });
    if (isOnline) void sync.refreshSurveys();
  }

  async function startServices(): Promise<void> {
    const settingsLoad = settings.loadSettings();
    const resumeServices = (): Promise<void> => settingsLoad.then(restoreState);
    adapters.backgroundScheduler.registerTask(() => resumeServices().then(sync.requestSync));
    subscriptions = [
      adapters.connectivity.addListener(handleConnectivityChange),
      adapters.appLifecycle.addListener((isForeground) => {
        void scopeStore.getState().scope?.surveyStore.flushWrites();
        if (isForeground) void resumeServices().then(sync.refreshSurveys);
      }),
    ];
    await resumeServices();
    await sync.requestSync();
  }

  async function stopServices(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    controller.abort();
    await scopeStore.getState().scope?.closeScope();
  }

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
    startServices,
    stopServices,
  };
}
