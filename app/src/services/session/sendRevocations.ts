import type { ApiClient } from '../../lib/api/apiClient';
import { hasHttpStatus } from '../../lib/api/apiError';
import { noContentSchema } from '../../lib/api/responseSchemas';
import type { TokenStorage } from '../../stores/tokenStorage';

/** Revokes the sessions that were signed out on this phone. Rejects if one remains. */
export async function sendRevocations(
  publicApi: ApiClient,
  tokenStorage: TokenStorage,
): Promise<void> {
  for (const refreshToken of await tokenStorage.readRevocations()) {
    try {
      await publicApi.sendRequest(
        (client) => client.POST('/auth/signout', { body: { refreshToken } }),
        { schema: noContentSchema },
      );
    } catch (error) {
      const isAlreadyInvalid = hasHttpStatus(error, 401);
      if (!isAlreadyInvalid) throw error;
    }
    await tokenStorage.removeRevocation(refreshToken);
  }
}
