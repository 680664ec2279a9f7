import type { SignIn, Survey } from '../../app/src/types/api';
import { createFakeApi } from './fakeApi';
import { startFaultServer, type FaultServer } from './faultServer';

export interface StandInServer extends FaultServer {
  /** Opens a session without an e-mail code, as a passkey does. */
  createSignIn(email: string): SignIn;
  getEmailCode(email: string): string;
  expireAccessTokens(): void;
  revokeSessions(): void;
  /** Every owner's surveys, including those that still miss photos. */
  listSurveys(): Survey[];
}

/** Serves an empty in-memory API on a free port. */
export async function startStandInServer(): Promise<StandInServer> {
  const { accounts, surveys, handleRequest } = createFakeApi();
  return {
    ...(await startFaultServer(handleRequest)),
    createSignIn: (email) => accounts.createSignIn(email),
    getEmailCode: (email) => accounts.getEmailCode(email),
    expireAccessTokens: () => accounts.expireAccessTokens(),
    revokeSessions: () => accounts.revokeSessions(),
    listSurveys: () => surveys.listSurveys(),
  };
}
