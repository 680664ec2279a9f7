import type { StoreApi } from 'zustand/vanilla';
import { isAccountDeletedError } from '../../lib/api/apiError';
import { noContentSchema, signInSchema } from '../../lib/api/responseSchemas';
import { createSemaphore } from '../../lib/semaphore';
import type { ProfileChanges } from '../../models/profile';
import { eraseOwnerData } from '../../stores/ownerData';
import { createProfileChangeStorage } from '../../stores/profileChangeStorage';
import type { Session, SessionState } from '../../stores/sessionStore';
import type { Profile, SignIn } from '../../types/api';
import type { DeviceContext } from '../deviceContext';
import { createOwnerScope, requireScope, type OwnerScope, type ScopeStore } from '../ownerScope';
import type { SyncService } from '../sync/syncService';
import type { GetAccessToken } from './tokenProvider';

export interface SessionService {
  store: StoreApi<SessionState>;
  /** Opens the stored session, unless one is open. Needs no connection. */
  restoreSession(): Promise<void>;
  sendEmailCode(email: string, languageTag: string): Promise<void>;
  verifyEmailCode(email: string, code: string): Promise<Profile>;
  acceptSignIn(signIn: SignIn): Promise<void>;
  updateProfile(changes: ProfileChanges): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  getAccessToken: GetAccessToken;
}

export function createSessionService(
  device: DeviceContext,
  scopeStore: ScopeStore,
  sync: SyncService,
): SessionService {
  const { adapters, publicApi, sessionStore, tokenStorage } = device;
  const sessionLock = createSemaphore(1);

  function openSession(session: Session): void {
    const scope = createOwnerScope(device, session.profile.id, () => {
      sessionLock
        .runTask(() => eraseAccount(scope))
        .catch((error) => console.warn(`Cannot erase the data of owner ${scope.ownerId}`, error));
    });
    scopeStore.setState({ scope });
    sessionStore.publishSession(session);
  }

  async function restoreSession(): Promise<void> {
    if (sessionStore.getSession()) return;
    try {
      const session = await sessionStore.readSession();
      if (session) return openSession(session);
      // Tokens without a session remain after a reinstall on iOS, or an interrupted sign-out.
      await tokenStorage.queueRevocation();
    } catch {
      // Storage is unavailable. Nothing was removed, and the next foreground reads it again.
    }
    sessionStore.publishSession(null);
  }

  async function savePendingChanges(): Promise<void> {
    const session = sessionStore.getSession();
    if (!session?.pendingChanges) return;
    const changeStorage = createProfileChangeStorage(adapters.keyValueStore, session.profile.id);
    // A full phone must still be able to sign out.
    await changeStorage.writeValue(session.pendingChanges).catch(() => undefined);
  }

  async function replaceSession(signIn: SignIn): Promise<void> {
    await savePendingChanges();

    const changeStorage = createProfileChangeStorage(adapters.keyValueStore, signIn.profile.id);
    const pendingChanges = await changeStorage.readValue();
    const profile = { ...signIn.profile, ...pendingChanges };
    const session = { profile, pendingChanges, isExpired: false };

    await tokenStorage.queueRevocation();
    await tokenStorage.writeTokens(profile.id, signIn);
    await sessionStore.writeSession(session);
    await changeStorage.removeValue();

    await scopeStore.getState().scope?.closeScope();
    openSession(session);
  }

  async function closeSession(): Promise<void> {
    await scopeStore.getState().scope?.closeScope();
    sessionStore.publishSession(null);
    scopeStore.setState({ scope: null });

    await sessionStore.writeSession(null);
    // After a keychain error, restoreSession queues the revocation later.
    await tokenStorage.queueRevocation().catch(() => undefined);
    void sync.requestSync();
  }

  async function eraseAccount(scope: OwnerScope): Promise<void> {
    if (scopeStore.getState().scope !== scope) return;
    await scope.closeScope();
    await eraseOwnerData(adapters, scope.ownerId).finally(closeSession);
  }

  async function deleteAccount(): Promise<void> {
    const scope = requireScope(scopeStore);
    try {
      await scope.api.sendRequest((client) => client.DELETE('/account'), {
        schema: noContentSchema,
      });
    } catch (error) {
      if (!isAccountDeletedError(error)) throw error;
    }
    await eraseAccount(scope);
  }

  async function acceptSignIn(signIn: SignIn): Promise<void> {
    await sessionLock.runTask(() => replaceSession(signIn));
    void sync.refreshSurveys();
  }

  return {
    store: sessionStore.store,
    acceptSignIn,
    restoreSession: () => sessionLock.runTask(restoreSession),
    signOut: () => sessionLock.runTask(() => savePendingChanges().then(closeSession)),
    deleteAccount: () => sessionLock.runTask(deleteAccount),
    getAccessToken: async (refusedToken) => requireScope(scopeStore).getAccessToken(refusedToken),

    async sendEmailCode(email, languageTag) {
      const params = { header: { 'Accept-Language': languageTag } };
      await publicApi.sendRequest(
        (client) => client.POST('/auth/email/start', { params, body: { email } }),
        { schema: noContentSchema },
      );
    },

    async verifyEmailCode(email, code) {
      const signIn = await publicApi.sendRequest(
        (client) => client.POST('/auth/email/verify', { body: { email, code } }),
        { schema: signInSchema },
      );
      await acceptSignIn(signIn);
      return signIn.profile;
    },

    async updateProfile(changes) {
      const session = sessionStore.getSession();
      if (!session) return;
      const profile = { ...session.profile, ...changes };
      const pendingChanges = { ...session.pendingChanges, ...changes };
      const write = sessionStore.updateSession({ profile, pendingChanges });
      void sync.requestSync();
      await write;
    },
  };
}
