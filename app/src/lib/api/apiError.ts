export type ApiErrorKind =
  | 'network'
  | 'timeout'
  | 'aborted'
  /** The response did not come from the API: a captive portal or a proxy sent it. */
  | 'invalidResponse'
  /** There is no session, or the server refused its refresh token. */
  | 'sessionExpired'
  | 'http';

type ApiErrorDetails = Partial<Pick<ApiError, 'status' | 'code' | 'field' | 'retryAfterMs'>>;

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** The code of the response's first error. */
  readonly code: string | null;
  /** The attr of the response's first error. */
  readonly field: string | null;
  readonly retryAfterMs: number | null;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`API request failed with kind ${kind} and details ${JSON.stringify(details)}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.field = details.field ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }
}

/** Whether a token refresh was refused because its account has been deleted. */
export function isAccountDeletedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'account_deleted';
}

/** Whether the API itself answered with this status. */
export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.kind === 'http' && error.status === status;
}
