import { randomInt, randomUUID } from 'node:crypto';
import type { Profile, SignIn, TokenPair } from '../../app/src/types/api';
import { HttpError } from './http';

interface Session {
  profile: Profile;
  /** Every refresh token issued, oldest first. */
  refreshTokens: string[];
  accessTokens: string[];
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function issueTokens(session: Session, generation: number): TokenPair {
  const accessToken = randomUUID();
  session.accessTokens.push(accessToken);
  return { accessToken, refreshToken: (session.refreshTokens[generation] ??= randomUUID()) };
}

export class FakeAccounts {
  private readonly profilesByEmail = new Map<string, Profile>();
  private readonly codesByEmail = new Map<string, string>();
  private sessions: Session[] = [];
  private readonly refreshTokensOfDeletedAccounts: string[] = [];

  sendEmailCode(email: string): void {
    if (!email.includes('@')) throw new HttpError(400, 'invalid', 'email');
    this.codesByEmail.set(normalizeEmail(email), String(randomInt(100_000, 1_000_000)));
  }

  getEmailCode(email: string): string {
    const code = this.codesByEmail.get(normalizeEmail(email));
    if (!code) throw new HttpError(400, 'expired_code', 'code');
    return code;
  }

  verifyEmailCode(email: string, code: string): SignIn {
    if (code !== this.getEmailCode(email)) throw new HttpError(400, 'wrong_code', 'code');
    this.codesByEmail.delete(normalizeEmail(email));
    return this.createSignIn(normalizeEmail(email));
  }

  createSignIn(email: string): SignIn {
    const profile: Profile = this.profilesByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      displayName: '',
      units: 'metric',
      createdAt: new Date().toISOString(),
    };
    this.profilesByEmail.set(email, profile);
    const session = { profile, refreshTokens: [], accessTokens: [] };
    this.sessions.push(session);
    return { ...issueTokens(session, 0), profile: { ...profile } };
  }

  /** The newest token rotates; the one before it returns the same successor again. */
  refreshTokens(refreshToken: string): TokenPair {
    if (this.refreshTokensOfDeletedAccounts.includes(refreshToken)) {
      throw new HttpError(401, 'account_deleted');
    }
    const session = this.sessions.find(({ refreshTokens }) =>
      refreshTokens.slice(-2).includes(refreshToken),
    );
    if (!session) throw new HttpError(401, 'invalid_token');
    return issueTokens(session, session.refreshTokens.indexOf(refreshToken) + 1);
  }

  getProfile(authorization: string | null): Profile {
    if (authorization === null) throw new HttpError(401, 'not_authenticated');
    const accessToken = authorization.replace('Bearer ', '');
    const session = this.sessions.find(({ accessTokens }) => accessTokens.includes(accessToken));
    if (!session) throw new HttpError(401, 'invalid_token');
    return session.profile;
  }

  revokeSession(refreshToken: string): void {
    this.sessions = this.sessions.filter(
      ({ refreshTokens }) => !refreshTokens.includes(refreshToken),
    );
  }

  revokeSessions(): void {
    this.sessions = [];
  }

  expireAccessTokens(): void {
    for (const session of this.sessions) session.accessTokens = [];
  }

  deleteProfile(profile: Profile): void {
    const sessions = this.sessions.filter((session) => session.profile === profile);
    this.refreshTokensOfDeletedAccounts.push(
      ...sessions.flatMap(({ refreshTokens }) => refreshTokens),
    );
    this.profilesByEmail.delete(profile.email);
    this.sessions = this.sessions.filter((session) => session.profile !== profile);
  }
}
