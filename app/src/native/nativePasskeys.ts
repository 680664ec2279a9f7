import { requireOptionalNativeModule } from 'expo';
import type * as PasskeyLibrary from 'react-native-passkeys';
import type { PasskeyResult, Passkeys } from '../types/adapters/passkeys';
import { hasErrorCode } from './hasErrorCode';

const IOS_CANCELLATION_CODE = 'ERR_USER_CANCELLED';
// The Android module uses one code for every failure and names the cause in the message.
const ANDROID_CANCELLATION_MESSAGE = /^(UserCancelled|NoCredentials|DomError: NotAllowedError)/;

function loadLibrary(): typeof PasskeyLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would throw at start-up in Expo Go, which lacks the native module.
  return require('react-native-passkeys');
}

function isCancellation(error: unknown): boolean {
  if (hasErrorCode(error, IOS_CANCELLATION_CODE)) return true;
  return error instanceof Error && ANDROID_CANCELLATION_MESSAGE.test(error.message);
}

async function getCeremonyResult<Credential>(
  ceremony: Promise<Credential | null>,
): Promise<PasskeyResult<Credential>> {
  try {
    const credential = await ceremony;
    return credential ? { kind: 'completed', credential } : { kind: 'cancelled' };
  } catch (error) {
    if (isCancellation(error)) return { kind: 'cancelled' };
    throw error;
  }
}

export const nativePasskeys: Passkeys = {
  isAvailable: () =>
    requireOptionalNativeModule('ReactNativePasskeys') !== null && loadLibrary().isSupported(),
  createCredential: (options) => getCeremonyResult(loadLibrary().create(options)),
  getCredential: (options) => getCeremonyResult(loadLibrary().get(options)),
};
