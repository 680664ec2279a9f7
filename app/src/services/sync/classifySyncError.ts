import { ApiError } from '../../lib/api/apiError';
import type { SyncError } from '../../models/sync/syncError';

export class MissingPhotoError extends Error {}

export interface SyncFailure {
  action: 'fail';
  error: SyncError;
  retryAfterMs: number | null;
}

export type SyncOutcome =
  /** The attempt was cancelled or had no session, which says nothing about the survey. */
  | { action: 'requeue' }
  /** The survey was deleted on another device. */
  | { action: 'remove' }
  | SyncFailure;

function getHttpErrorKind(status: number | null): SyncError['kind'] {
  if (status === 408) return 'timeout';
  if (status === 429) return 'rateLimited';
  // A 401 arrives here only for a token that the server has just issued.
  if (status === null || status === 401 || status >= 500) return 'server';
  return 'rejected';
}

/** Decides what any error of a sync step means. photoId names the photo that was being sent. */
export function classifySyncError(error: unknown, photoId: string | null = null): SyncOutcome {
  if (!(error instanceof ApiError)) {
    const kind = error instanceof MissingPhotoError ? 'photoMissing' : 'storage';
    return {
      action: 'fail',
      error: { kind, code: null, field: null, photoId },
      retryAfterMs: null,
    };
  }

  const { status, code, field, retryAfterMs } = error;
  if (error.kind === 'aborted' || error.kind === 'sessionExpired') return { action: 'requeue' };
  if (error.kind === 'http' && status === 410) return { action: 'remove' };

  const kind = error.kind === 'http' ? getHttpErrorKind(status) : error.kind;
  return { action: 'fail', error: { kind, code, field, photoId }, retryAfterMs };
}
