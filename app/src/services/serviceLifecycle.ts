import type { SettingsStore } from '../stores/settingsStore';
import type { Unsubscribe } from '../types/adapters/system';
import type { DeviceContext } from './deviceContext';
import type { ScopeStore } from './ownerScope';
import type { SessionService } from './session/sessionService';
import type { SyncService } from './sync/syncService';

export interface ServiceLifecycle {
  /** Registers the background task synchronously, and resolves after the first sync. */
  startServices(): Promise<void>;
  /** Aborts every request and timer, and resolves when nothing more will be written. */
  stopServices(): Promise<void>;
}

interface ServiceLifecycleOptions {
  device: DeviceContext;
  scopeStore: ScopeStore;
  settings: SettingsStore;
  session: SessionService;
  sync: SyncService;
  publicApiController: AbortController;
}

/** Requests a sync at start-up, on foreground, on reconnection and in the background task. */
export function createServiceLifecycle(options: ServiceLifecycleOptions): ServiceLifecycle {
  const { scopeStore, settings, session, sync, publicApiController } = options;
  const { adapters, connectivityStore } = options.device;
  let settingsLoad: Promise<void> | null = null;
  let subscriptions: Unsubscribe[] = [];

  async function restoreState(): Promise<void> {
    settingsLoad ??= settings.loadSettings();
    await settingsLoad;

    // iOS sends no connectivity events in the background, so the state is read on every resume.
    const isOnline = await adapters.connectivity.isOnline().catch(() => true);
    connectivityStore.setState({ isOnline });
    await session.restoreSession();
  }

  async function restoreStateAndSync(): Promise<void> {
    await restoreState();
    await sync.requestSync();
  }

  // Also called on a switch between two networks, such as from a captive portal to cellular.
  function handleConnectivityChange(isOnline: boolean): void {
    connectivityStore.setState({ isOnline });
    if (isOnline) void sync.refreshSurveys();
  }

  function handleForegroundChange(isForeground: boolean): void {
    void scopeStore.getState().scope?.surveyStore.flushWrites();
    if (isForeground) void restoreState().then(sync.refreshSurveys);
  }

  return {
    async startServices() {
      adapters.backgroundScheduler.registerTask(restoreStateAndSync);
      subscriptions = [
        adapters.connectivity.addListener(handleConnectivityChange),
        adapters.appLifecycle.addListener(handleForegroundChange),
      ];
      await restoreStateAndSync();
    },

    async stopServices() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      publicApiController.abort();
      await scopeStore.getState().scope?.closeScope();
    },
  };
}
