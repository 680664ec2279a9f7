import { createApiClient, type ApiClient } from '../../app/src/lib/api/apiClient';
import { systemClock } from '../../app/src/lib/clock';
import type { SurveyFields } from '../../app/src/models/survey/surveyRecord';
import type { SignIn, Survey } from '../../app/src/types/api';
import { buildSurveyFields } from '../../app/tests/support/surveyFactories';

// 8 × 8 grey pixels.
const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEB' +
  'AQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAA' +
  'AAAAAAAAAAD/2gAIAQEAAD8AP//Z';

/** A valid JPEG whose trailing bytes make it unique to photoId. */
export function buildJpeg(photoId: string): Buffer<ArrayBuffer> {
  return Buffer.concat([Buffer.from(JPEG_BASE64, 'base64'), Buffer.from(photoId)]);
}

/** Fields that Django accepts on any day. */
export function buildCurrentSurveyFields(itemCount: number, photoIds: string[]): SurveyFields {
  return buildSurveyFields({
    date: new Date().toISOString().slice(0, 10),
    debrisCounts: [{ itemTypeId: 'plastic_bag', count: itemCount, otherLabel: null }],
    photoIds,
  });
}

/** A client that reaches apiUrl directly, without the fault-injecting proxy. */
export function createDirectClient(apiUrl: string, accessToken?: string): ApiClient {
  return createApiClient({
    apiUrl,
    clock: systemClock,
    signal: new AbortController().signal,
    getAccessToken: accessToken === undefined ? undefined : async () => accessToken,
  });
}

export async function signInByEmail(apiUrl: string, email: string): Promise<SignIn> {
  const { sendRequest } = createDirectClient(apiUrl);
  await sendRequest((client) => client.POST('/auth/email/start', { body: { email } }));
  const mailboxResponse = await fetch(`${apiUrl}/dev/mailbox?email=${encodeURIComponent(email)}`);
  const { code } = await mailboxResponse.json();
  return sendRequest((client) => client.POST('/auth/email/verify', { body: { email, code } }));
}

export async function fetchAllSurveys(api: ApiClient, cursor = 0): Promise<Survey[]> {
  const page = await api.sendRequest((client) =>
    client.GET('/surveys', { params: { query: { cursor } } }),
  );
  return [...page.surveys, ...(page.hasMore ? await fetchAllSurveys(api, page.nextCursor) : [])];
}

export async function fetchPhoto(api: ApiClient, id: string, photoId: string): Promise<Buffer> {
  const params = { path: { id, photoId } };
  const content = await api.sendRequest((client) =>
    client.GET('/surveys/{id}/photos/{photoId}', { params, parseAs: 'arrayBuffer' }),
  );
  return Buffer.from(content);
}
