import type {
  AuthenticationCredential,
  AuthenticationOptions,
  RegistrationCredential,
  RegistrationOptions,
} from '../api';

export type PasskeyResult<Credential> =
  | { kind: 'completed'; credential: Credential }
  /** The user closed the system dialog, or the device holds no passkey for this app. */
  | { kind: 'cancelled' };

/** The platform's WebAuthn client. A ceremony rejects on any failure other than cancellation. */
export interface Passkeys {
  isAvailable(): boolean;
  createCredential(options: RegistrationOptions): Promise<PasskeyResult<RegistrationCredential>>;
  getCredential(options: AuthenticationOptions): Promise<PasskeyResult<AuthenticationCredential>>;
}
