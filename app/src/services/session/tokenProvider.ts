import type { ApiClient } from '../../lib/api/apiClient';
import { ApiError, hasHttpStatus, isAccountDeletedError } from '../../lib/api/apiError';
import { tokenPairSchema } from '../../lib/api/responseSchemas';
import type { SessionStore } from '../../stores/sessionStore';
import type { TokenStorage } from '../../stores/tokenStorage';
import type { TokenPair } from '../../types/api';

/** Returns the access token, after refreshing it if it equals refusedToken. */
export type GetAccessToken = (refusedToken?: string) => Promise<string>;

interface TokenProviderOptions {
  ownerId: string;
  publicApi: ApiClient;
  sessionStore: SessionStore;
  tokenStorage: TokenStorage;
  /** Aborted when this owner signs out. */
  signal: AbortSignal;
  onAccountDeleted: () => void;
}

export function createTokenProvider(options: TokenProviderOptions): GetAccessToken {
  const { ownerId, publicApi, sessionStore, tokenStorage, signal, onAccountDeleted } = options;
  let tokens: TokenPair | null = null;
  let activeRefresh: Promise<TokenPair> | null = null;

  function checkSession(): void {
    if (signal.aborted) throw new ApiError('aborted');
    if (sessionStore.getSession()?.isExpired) throw new ApiError('sessionExpired');
  }

  async function expireSession(): Promise<never> {
    checkSession();
    // If this write fails, the next start finds the session expired again.
    await sessionStore.updateSession({ isExpired: true }).catch(() => undefined);
    throw new ApiError('sessionExpired');
  }

  async function loadTokens(): Promise<TokenPair> {
    // A keychain error rejects here, and the session stays valid.
    const storedTokens = await tokenStorage.readTokens(ownerId);
    tokens ??= storedTokens;
    return tokens ?? expireSession();
  }

  async function refreshTokens({ refreshToken }: TokenPair): Promise<TokenPair> {
    try {
      const nextTokens = await publicApi.sendRequest(
        (client) => client.POST('/auth/refresh', { body: { refreshToken } }),
        { signal, schema: tokenPairSchema },
      );
      checkSession();

      // Stored before use: the server accepts the previous token only until its successor is used.
      await tokenStorage.writeTokens(ownerId, nextTokens);
      tokens = nextTokens;
      return nextTokens;
    } catch (error) {
      if (isAccountDeletedError(error)) onAccountDeleted();
      else if (hasHttpStatus(error, 401)) return await expireSession();
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  return async (refusedToken) => {
    checkSession();
    const currentTokens = tokens ?? (await loadTokens());
    if (currentTokens.accessToken === refusedToken) activeRefresh ??= refreshTokens(currentTokens);

    const { accessToken } = activeRefresh ? await activeRefresh : currentTokens;
    return accessToken;
  };
}
