import assert from 'node:assert/strict';
import { it } from 'node:test';
import type { CreateClient } from './contractClient';

const REFUSED_TOKEN = { kind: 'http', status: 401, code: 'invalid_token' };
const DELETED_ACCOUNT = { kind: 'http', status: 401, code: 'account_deleted' };

export function defineSessionContract(createClient: CreateClient) {
  it('answers expired_code when the address has no unused code', async () => {
    const { api, signIn } = await createClient();
    const body = { email: signIn.profile.email, code: '123456' };

    const verification = api.sendRequest((client) => client.POST('/auth/email/verify', { body }));

    await assert.rejects(verification, { status: 400, code: 'expired_code', field: 'code' });
  });

  it('returns the same successor when a refresh is repeated', async () => {
    const { refreshTokens, signIn } = await createClient();

    const firstTokens = await refreshTokens(signIn.refreshToken);
    const repeatedTokens = await refreshTokens(signIn.refreshToken);

    assert.equal(repeatedTokens.refreshToken, firstTokens.refreshToken);
  });

  it('refuses a refresh token whose successor has been used', async () => {
    const { refreshTokens, signIn } = await createClient();

    await refreshTokens((await refreshTokens(signIn.refreshToken)).refreshToken);

    await assert.rejects(refreshTokens(signIn.refreshToken), REFUSED_TOKEN);
  });

  it('refuses both tokens after sign-out', async () => {
    const { api, getProfile, refreshTokens, signIn } = await createClient();
    const { refreshToken } = signIn;

    await api.sendRequest((client) => client.POST('/auth/signout', { body: { refreshToken } }));

    await assert.rejects(getProfile(), REFUSED_TOKEN);
    await assert.rejects(refreshTokens(refreshToken), REFUSED_TOKEN);
  });

  it('refuses both tokens after account deletion', async () => {
    const { api, getProfile, refreshTokens, signIn } = await createClient();

    await api.sendRequest((client) => client.DELETE('/account'));

    await assert.rejects(getProfile(), REFUSED_TOKEN);
    await assert.rejects(refreshTokens(signIn.refreshToken), DELETED_ACCOUNT);
  });

  it('changes only the profile fields that a PATCH names', async () => {
    const { api, getProfile, signIn } = await createClient();

    await api.sendRequest((client) => client.PATCH('/account', { body: { units: 'imperial' } }));

    assert.deepEqual(await getProfile(), { ...signIn.profile, units: 'imperial' });
  });
}
