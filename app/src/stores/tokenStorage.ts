import { z } from 'zod';
import { tokenPairSchema } from '../lib/api/responseSchemas';
import { createSemaphore } from '../lib/semaphore';
import type { SecureStore } from '../types/adapters/storage';
import type { TokenPair } from '../types/api';
import { createVersionedJson } from './versionedJson';

const TOKENS_KEY = 'tokens';
const REVOCATIONS_KEY = 'pendingRevocations';
const tokensJson = createVersionedJson(1, tokenPairSchema.extend({ ownerId: z.string() }));
const revocationsJson = createVersionedJson(1, z.array(z.string()));

/** Every call rejects while the keychain is unavailable. */
export interface TokenStorage {
  /** Resolves to null unless the stored tokens belong to ownerId. */
  readTokens(ownerId: string): Promise<TokenPair | null>;
  writeTokens(ownerId: string, tokens: TokenPair): Promise<void>;
  /** Removes the stored tokens, and keeps the refresh token until the server has revoked it. */
  queueRevocation(): Promise<void>;
  readRevocations(): Promise<string[]>;
  removeRevocation(refreshToken: string): Promise<void>;
}

export function createTokenStorage(secureStore: SecureStore): TokenStorage {
  const { runTask } = createSemaphore(1);

  async function readRevocations(): Promise<string[]> {
    return revocationsJson.parseValue(await secureStore.getItem(REVOCATIONS_KEY)) ?? [];
  }

  function writeRevocations(refreshTokens: string[]): Promise<void> {
    return refreshTokens.length === 0
      ? secureStore.removeItem(REVOCATIONS_KEY)
      : secureStore.setItem(REVOCATIONS_KEY, revocationsJson.serializeValue(refreshTokens));
  }

  return {
    readRevocations,

    async readTokens(ownerId) {
      const tokens = tokensJson.parseValue(await secureStore.getItem(TOKENS_KEY));
      return tokens?.ownerId === ownerId ? tokens : null;
    },

    writeTokens(ownerId, { accessToken, refreshToken }) {
      const text = tokensJson.serializeValue({ ownerId, accessToken, refreshToken });
      return runTask(() => secureStore.setItem(TOKENS_KEY, text));
    },

    queueRevocation: () =>
      runTask(async () => {
        const tokens = tokensJson.parseValue(await secureStore.getItem(TOKENS_KEY));
        if (!tokens) return;
        await writeRevocations([...(await readRevocations()), tokens.refreshToken]);
        await secureStore.removeItem(TOKENS_KEY);
      }),

    removeRevocation: (refreshToken) =>
      runTask(async () => {
        const refreshTokens = await readRevocations();
        await writeRevocations(refreshTokens.filter((token) => token !== refreshToken));
      }),
  };
}
