import { shallow } from 'zustand/vanilla/shallow';
import { hasHttpStatus } from '../../lib/api/apiError';
import { profileSchema } from '../../models/profile';
import type { Profile } from '../../types/api';
import type { SyncContext } from './syncContext';

export async function sendProfileChanges({ api, sessionStore }: SyncContext): Promise<void> {
  const changes = sessionStore.getSession()?.pendingChanges;
  if (!changes) return;

  try {
    await api.sendRequest((client) => client.PATCH('/account', { body: changes }), {
      schema: profileSchema,
    });
  } catch (error) {
    // Refused changes are dropped, and the pull restores the server's values.
    if (!hasHttpStatus(error, 400)) throw error;
  }

  // An edit during the request replaces the object, and stays pending.
  if (sessionStore.getSession()?.pendingChanges === changes) {
    await sessionStore.updateSession({ pendingChanges: null });
  }
}

export async function receiveProfile(
  { sessionStore }: SyncContext,
  serverProfile: Profile,
): Promise<void> {
  const session = sessionStore.getSession();
  if (session?.profile.id !== serverProfile.id) return;
  const profile = { ...serverProfile, ...session.pendingChanges };
  if (!shallow(profile, session.profile)) await sessionStore.updateSession({ profile });
}
