import type { ApiClient } from '../lib/api/apiClient';
import { ApiError, hasHttpStatus } from '../lib/api/apiError';
import type { PasskeyResult, Passkeys } from '../types/adapters/passkeys';
import type { Passkey } from '../types/api';
import type { SessionService } from './session/sessionService';

/** The device's authenticator failed for a reason other than cancellation. */
export class AuthenticatorError extends Error {
  constructor(cause: unknown) {
    super('The authenticator rejected the WebAuthn ceremony', { cause });
    this.name = 'AuthenticatorError';
  }
}

export type CeremonyOutcome = PasskeyResult<unknown>['kind'];

/** Every method needs a connection, and rejects with an ApiError or an AuthenticatorError. */
export interface PasskeyService {
  signInWithPasskey(): Promise<CeremonyOutcome>;
  addPasskey(): Promise<CeremonyOutcome>;
  listPasskeys(signal: AbortSignal): Promise<Passkey[]>;
  removePasskey(id: string): Promise<void>;
}

interface PasskeyServiceOptions {
  authenticator: Passkeys;
  api: ApiClient;
  publicApi: ApiClient;
  session: SessionService;
}

function throwAuthenticatorError(cause: unknown): never {
  throw new AuthenticatorError(cause);
}

export function createPasskeyService(options: PasskeyServiceOptions): PasskeyService {
  const { authenticator, api, publicApi, session } = options;
  return {
    async signInWithPasskey() {
      const ceremony = 'authentication';
      const challenge = await publicApi.sendRequest((client) =>
        client.POST('/auth/passkey/options', { body: { ceremony } }),
      );
      if (challenge.ceremony !== ceremony) throw new ApiError('invalidResponse');

      const result = await authenticator
        .getCredential(challenge.options)
        .catch(throwAuthenticatorError);
      if (result.kind === 'cancelled') return 'cancelled';

      const signIn = await publicApi.sendRequest((client) =>
        client.POST('/auth/passkey/verify', { body: { ceremony, credential: result.credential } }),
      );
      if (!('accessToken' in signIn)) throw new ApiError('invalidResponse');
      await session.acceptSignIn(signIn);
      return 'completed';
    },

    async addPasskey() {
      const ceremony = 'registration';
      const challenge = await api.sendRequest((client) =>
        client.POST('/auth/passkey/options', { body: { ceremony } }),
      );
      if (challenge.ceremony !== ceremony) throw new ApiError('invalidResponse');

      const result = await authenticator
        .createCredential(challenge.options)
        .catch(throwAuthenticatorError);
      if (result.kind === 'cancelled') return 'cancelled';

      await api.sendRequest((client) =>
        client.POST('/auth/passkey/verify', { body: { ceremony, credential: result.credential } }),
      );
      return 'completed';
    },

    listPasskeys: (signal) =>
      api.sendRequest((client) => client.GET('/account/passkeys'), { signal }),

    async removePasskey(id) {
      try {
        await api.sendRequest((client) =>
          client.DELETE('/account/passkeys/{id}', { params: { path: { id } } }),
        );
      } catch (error) {
        const isAlreadyRemoved = hasHttpStatus(error, 404);
        if (!isAlreadyRemoved) throw error;
      }
    },
  };
}
