import { randomUUID } from 'node:crypto';
import { checkResponse } from '../../../app/src/lib/api/checkResponse';
import {
  noContentSchema,
  photoUploadSchema,
  surveyChangesSchema,
  surveySchema,
  tokenPairSchema,
} from '../../../app/src/lib/api/responseSchemas';
import {
  buildCurrentSurveyFields,
  buildJpeg,
  createDirectClient,
  fetchPhoto,
  signInByEmail,
} from '../../simulation/apiCalls';

/** Signs in as a new account. Every call checks its response as the app does. */
export async function createContractClient(apiUrl: string) {
  const signIn = await signInByEmail(apiUrl, `${randomUUID()}@example.org`);
  const api = createDirectClient(apiUrl, signIn.accessToken);
  return {
    api,
    signIn,
    putSurvey(id: string, { itemCount = 12, photoIds = [] as string[], revision = 1 } = {}) {
      const body = { ...buildCurrentSurveyFields(itemCount, photoIds), revision };
      return api.sendRequest(
        (client) => client.PUT('/surveys/{id}', { params: { path: { id } }, body }),
        { schema: surveySchema },
      );
    },
    async postPhoto(id: string, photoId: string) {
      const response = await fetch(`${apiUrl}/surveys/${id}/photos/${photoId}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${signIn.accessToken}`, 'Content-Type': 'image/jpeg' },
        body: buildJpeg(photoId),
      });
      const body = await response.json();
      return checkResponse({ response, data: body, error: body }, photoUploadSchema);
    },
    getPhoto: (id: string, photoId: string) => fetchPhoto(api, id, photoId),
    deleteSurvey: (id: string) =>
      api.sendRequest((client) => client.DELETE('/surveys/{id}', { params: { path: { id } } }), {
        schema: noContentSchema,
      }),
    async getChanges(cursor = 0) {
      const page = await api.sendRequest(
        (client) => client.GET('/surveys', { params: { query: { cursor } } }),
        { schema: surveyChangesSchema },
      );
      for (const survey of page.surveys) surveySchema.parse(survey);
      return page;
    },
    getTotals: async () => (await api.sendRequest((client) => client.GET('/impact'))).userTotals,
    getProfile: () => api.sendRequest((client) => client.GET('/account')),
    refreshTokens: (refreshToken: string) =>
      createDirectClient(apiUrl).sendRequest(
        (client) => client.POST('/auth/refresh', { body: { refreshToken } }),
        { schema: tokenPairSchema },
      ),
  };
}

export type CreateClient = () => ReturnType<typeof createContractClient>;
