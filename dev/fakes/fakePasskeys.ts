import type { PasskeyResult, Passkeys } from '../../app/src/types/adapters/passkeys';
import type { AuthenticationCredential, RegistrationCredential } from '../../app/src/types/api';

const CREDENTIAL_IDENTITY = { id: 'AAAA', rawId: 'AAAA', type: 'public-key' } as const;

/** Its credentials are well-formed but unsigned, so the real server refuses them. */
export class FakePasskeys implements Passkeys {
  isSupported = true;
  ceremonyOutcome: 'completed' | 'cancelled' | 'failed' = 'completed';

  isAvailable(): boolean {
    return this.isSupported;
  }

  createCredential(): Promise<PasskeyResult<RegistrationCredential>> {
    return this.finishCeremony({
      ...CREDENTIAL_IDENTITY,
      response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' },
    });
  }

  getCredential(): Promise<PasskeyResult<AuthenticationCredential>> {
    return this.finishCeremony({
      ...CREDENTIAL_IDENTITY,
      response: { clientDataJSON: 'AAAA', authenticatorData: 'AAAA', signature: 'AAAA' },
    });
  }

  private async finishCeremony<Credential>(
    credential: Credential,
  ): Promise<PasskeyResult<Credential>> {
    if (this.ceremonyOutcome === 'failed') throw new Error('The authenticator failed');
    if (this.ceremonyOutcome === 'cancelled') return { kind: 'cancelled' };
    return { kind: 'completed', credential };
  }
}
