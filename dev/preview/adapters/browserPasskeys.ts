import type { PasskeyResult, Passkeys } from '../../../app/src/types/adapters/passkeys';

async function getCeremonyResult<CredentialJson>(
  ceremony: Promise<Credential | null>,
): Promise<PasskeyResult<CredentialJson>> {
  try {
    const credential = await ceremony;
    if (!(credential instanceof PublicKeyCredential)) return { kind: 'cancelled' };
    // toJSON is typed as a union; the ceremony determines which member it returns.
    return { kind: 'completed', credential: credential.toJSON() as CredentialJson };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return { kind: 'cancelled' };
    }
    throw error;
  }
}

export const browserPasskeys: Passkeys = {
  isAvailable: () => 'PublicKeyCredential' in window,
  async createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return getCeremonyResult(navigator.credentials.create({ publicKey }));
  },
  async getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return getCeremonyResult(navigator.credentials.get({ publicKey }));
  },
};
