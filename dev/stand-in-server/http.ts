import type { ErrorResponse } from '../../app/src/types/api';

/** A request whose body has been read in full. */
export interface ReceivedRequest {
  /** The method and path, such as "GET /impact". */
  route: string;
  method: string;
  url: URL;
  headers: Headers;
  body: Buffer<ArrayBuffer>;
}

export type RequestHandler = (request: ReceivedRequest) => Response | Promise<Response>;

export function createErrorResponse(
  status: number,
  code: string,
  attr: string | null = null,
): Response {
  const clientErrorType = status === 400 ? 'validation_error' : 'client_error';
  const body: ErrorResponse = {
    type: status >= 500 ? 'server_error' : clientErrorType,
    errors: [{ code, detail: `The stand-in server answered ${code}.`, attr }],
  };
  return Response.json(body, { status });
}

/** Thrown inside the stand-in API to answer with an error response. */
export class HttpError extends Error {
  readonly response: Response;

  constructor(status: number, code: string, attr: string | null = null) {
    super(`Status ${status} with code ${code}`);
    this.response = createErrorResponse(status, code, attr);
  }
}

export function parseJsonBody<Body>(request: ReceivedRequest): Body {
  return JSON.parse(request.body.toString());
}
