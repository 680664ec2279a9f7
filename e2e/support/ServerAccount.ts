import { randomUUID } from 'node:crypto';
import createClient from 'openapi-fetch';
import type { paths } from '../../app/src/generated/apiSchema';
import type { Profile, SurveyRequest } from '../../app/src/types/api';
import { buildSurveyRequest } from '../../app/tests/support/surveyFactories';
import { API_URL } from './addresses';

export function createEmailAddress() {
  return `diver-${randomUUID().slice(0, 8)}@example.org`;
}

export async function readEmailCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/mailbox?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}

function getData<Data>(result: { data?: Data; error?: unknown; response: Response }) {
  const { data, error, response } = result;
  if (data === undefined) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data;
}

/** An account as the real server sees it, for arranging and asserting without the app. */
export class ServerAccount {
  readonly client;

  constructor(
    readonly email: string,
    accessToken: string,
  ) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    this.client = createClient<paths>({ baseUrl: API_URL, headers });
  }

  static async signIn(email = createEmailAddress()) {
    const client = createClient<paths>({ baseUrl: API_URL });
    await client.POST('/auth/email/start', { body: { email } });
    const body = { email, code: await readEmailCode(email) };
    const { accessToken } = getData(await client.POST('/auth/email/verify', { body }));
    return new ServerAccount(email, accessToken);
  }

  async getProfile() {
    return getData(await this.client.GET('/account'));
  }

  async updateProfile(body: Partial<Pick<Profile, 'displayName' | 'units'>>) {
    return getData(await this.client.PATCH('/account', { body }));
  }

  async createSurvey(overrides: Partial<SurveyRequest> = {}) {
    const params = { path: { id: randomUUID() } };
    const body = buildSurveyRequest(overrides);
    return getData(await this.client.PUT('/surveys/{id}', { params, body }));
  }

  async listSurveys() {
    return getData(await this.client.GET('/surveys')).surveys;
  }

  async getImpact() {
    return getData(await this.client.GET('/impact'));
  }
}
