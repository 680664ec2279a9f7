import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSemaphore } from '../lib/semaphore';
import { profileChangesSchema, profileSchema } from '../models/profile';
import type { FileStore } from '../types/adapters/storage';
import type { Profile } from '../types/api';
import { convertWriteError } from './storageError';
import { createVersionedJson } from './versionedJson';

// A file survives the loss of the database and, unlike the iOS keychain, not a reinstall.
const SESSION_PATH = 'session.json';

const sessionSchema = z.object({
  /** Includes pendingChanges. */
  profile: profileSchema,
  /** Profile edits that the server has not confirmed yet. */
  pendingChanges: profileChangesSchema.nullable(),
  isExpired: z.boolean(),
});
const { parseValue, serializeValue } = createVersionedJson(1, sessionSchema);

export type Session = z.infer<typeof sessionSchema>;

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn' | 'expired';
  profile: Profile | null;
}

export interface SessionStore {
  store: StoreApi<SessionState>;
  getSession(): Session | null;
  readSession(): Promise<Session | null>;
  writeSession(session: Session | null): Promise<void>;
  publishSession(session: Session | null): void;
  /** Applies the changes at once, and rejects if they cannot be stored. */
  updateSession(changes: Partial<Session>): Promise<void>;
}

function getSessionState(session: Session | null): SessionState {
  if (!session) return { status: 'signedOut', profile: null };
  return { status: session.isExpired ? 'expired' : 'signedIn', profile: session.profile };
}

export function createSessionStore(fileStore: FileStore): SessionStore {
  const store = createStore<SessionState>(() => ({ status: 'loading', profile: null }));
  const { runTask } = createSemaphore(1);
  let currentSession: Session | null = null;

  function publishSession(session: Session | null): void {
    currentSession = session;
    store.setState(getSessionState(session));
  }

  function writeSession(session: Session | null): Promise<void> {
    return runTask(() =>
      session
        ? convertWriteError(
            fileStore.writeFile(SESSION_PATH, serializeValue(session)),
            SESSION_PATH,
          )
        : fileStore.deleteFile(SESSION_PATH),
    );
  }

  return {
    store,
    publishSession,
    writeSession,
    getSession: () => currentSession,

    async readSession() {
      const isStored = (await fileStore.getFileUri(SESSION_PATH)) !== null;
      return isStored ? parseValue(await fileStore.readText(SESSION_PATH)) : null;
    },

    async updateSession(changes) {
      if (!currentSession) return;
      const session = { ...currentSession, ...changes };
      publishSession(session);
      await writeSession(session);
    },
  };
}
