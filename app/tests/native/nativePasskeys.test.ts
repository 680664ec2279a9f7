import { requireOptionalNativeModule } from 'expo';
import { get } from 'react-native-passkeys';
import { nativePasskeys } from '../../src/native/nativePasskeys';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

function getCredentialWithError(code: string, message: string) {
  jest.mocked(get).mockRejectedValue(Object.assign(new Error(message), { code }));
  return nativePasskeys.getCredential({
    rpId: 'example.org',
    challenge: 'AAAA',
    timeout: 60_000,
    userVerification: 'required',
  });
}

it('is available with the native module', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue({});

  expect(nativePasskeys.isAvailable()).toBe(true);
});

it('is unavailable without the native module', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(nativePasskeys.isAvailable()).toBe(false);
});

it.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Passkey Get', 'UserCancelled'],
  ['Passkey Get', 'NoCredentials'],
])('returns cancelled for code "%s" with message "%s"', async (code, message) => {
  expect(await getCredentialWithError(code, message)).toEqual({ kind: 'cancelled' });
});

it.each([
  ['ERR_BIOMETRIC', 'Biometrics must be enabled'],
  ['Passkey Get', 'NotConfigured'],
])('rejects for code "%s" with message "%s"', async (code, message) => {
  await expect(getCredentialWithError(code, message)).rejects.toThrow(message);
});
