import type { components } from '../../app/src/generated/apiSchema';
import { calculateImpact } from './calculateImpact';
import { FakeAccounts } from './fakeAccounts';
import { FakeSurveys } from './fakeSurveys';
import { HttpError, parseJsonBody, type ReceivedRequest } from './http';

type Schemas = components['schemas'];

interface FakeApi {
  accounts: FakeAccounts;
  surveys: FakeSurveys;
  handleRequest(request: ReceivedRequest): Response;
}

function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

/** The API's sign-in, account, survey and impact calls over in-memory maps. */
export function createFakeApi(): FakeApi {
  const accounts = new FakeAccounts();
  const surveys = new FakeSurveys();

  function routePublicRequest(request: ReceivedRequest): Response | null {
    switch (request.route) {
      case 'POST /auth/email/start':
        accounts.sendEmailCode(parseJsonBody<Schemas['EmailStartRequest']>(request).email);
        return createEmptyResponse();
      case 'POST /auth/email/verify': {
        const { email, code } = parseJsonBody<Schemas['EmailVerifyRequest']>(request);
        return Response.json(accounts.verifyEmailCode(email, code));
      }
      case 'POST /auth/refresh': {
        const { refreshToken } = parseJsonBody<Schemas['RefreshTokenRequest']>(request);
        return Response.json(accounts.refreshTokens(refreshToken));
      }
      case 'POST /auth/signout':
        accounts.revokeSession(parseJsonBody<Schemas['RefreshTokenRequest']>(request).refreshToken);
        return createEmptyResponse();
      case 'GET /dev/mailbox': {
        const email = request.url.searchParams.get('email') ?? '';
        return Response.json({ email, code: accounts.getEmailCode(email) });
      }
      default:
        return null;
    }
  }

  function routeOwnerRequest(request: ReceivedRequest): Response {
    const profile = accounts.getProfile(request.headers.get('Authorization'));
    const [, , id = '', , photoId = ''] = request.url.pathname.split('/');
    switch (request.route.replace(/(surveys|photos)\/[^/]+/g, '$1/*')) {
      case 'GET /account':
        return Response.json(profile);
      case 'PATCH /account':
        return Response.json(Object.assign(profile, parseJsonBody(request)));
      case 'DELETE /account':
        surveys.deleteOwnerSurveys(profile.id);
        accounts.deleteProfile(profile);
        return createEmptyResponse();
      case 'GET /impact':
        return Response.json(calculateImpact(surveys.listSurveys(), profile.id));
      case 'GET /surveys': {
        const cursor = Number(request.url.searchParams.get('cursor'));
        return Response.json(surveys.listChanges(profile, cursor));
      }
      case 'PUT /surveys/*':
        return Response.json(surveys.putSurvey(profile.id, id, parseJsonBody(request)));
      case 'DELETE /surveys/*':
        surveys.deleteSurvey(profile.id, id);
        return createEmptyResponse();
      case 'POST /surveys/*/photos/*':
        return Response.json(surveys.putPhoto(profile.id, id, photoId, request.body));
      case 'GET /surveys/*/photos/*':
        return new Response(surveys.getPhoto(profile.id, id, photoId), {
          headers: { 'Content-Type': 'image/jpeg' },
        });
      default:
        throw new HttpError(404, 'not_found');
    }
  }

  function handleRequest(request: ReceivedRequest): Response {
    try {
      return routePublicRequest(request) ?? routeOwnerRequest(request);
    } catch (error) {
      if (error instanceof HttpError) return error.response;
      throw error;
    }
  }

  return { accounts, surveys, handleRequest };
}
