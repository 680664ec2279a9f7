import type { Unsubscribe } from '../../types/adapters/system';
import type { DeviceContext } from '../deviceContext';
import type { ScopeStore } from '../ownerScope';
import { sendRevocations } from '../session/sendRevocations';

export interface SyncService {
  /** Sends what is due and pulls changes. Never rejects. */
  requestSync(): Promise<void>;
  /** Like requestSync, but also retries the surveys whose backoff has not elapsed. */
  refreshSurveys(): Promise<void>;
  /** The listener is called after a run that sent, deleted or pulled a survey. */
  addServerChangeListener(listener: () => void): Unsubscribe;
}

export function createSyncService(device: DeviceContext, scopeStore: ScopeStore): SyncService {
  const { publicApi, tokenStorage, connectivityStore, serverChangeListeners } = device;
  let activeRevocation: Promise<void> | null = null;

  async function revokeSessions(): Promise<void> {
    // A session that cannot be revoked now stays stored for the next run.
    await sendRevocations(publicApi, tokenStorage).catch(() => undefined);
    activeRevocation = null;
  }

  async function runSync(skipBackoff: boolean): Promise<void> {
    if (connectivityStore.getState().isOnline) activeRevocation ??= revokeSessions();
    await scopeStore.getState().scope?.syncLoop.requestSync({ skipBackoff });
    await activeRevocation;
  }

  return {
    requestSync: () => runSync(false),
    refreshSurveys: () => runSync(true),
    addServerChangeListener(listener) {
      serverChangeListeners.add(listener);
      return () => void serverChangeListeners.delete(listener);
    },
  };
}
