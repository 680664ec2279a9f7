import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../lib/api/apiError';
import { AuthenticatorError } from '../../services/passkeyService';
import { StorageError } from '../../stores/storageError';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const TRANSLATED_CODES = [
  'wrong_code',
  'expired_code',
  'too_many_code_attempts',
  'invalid_passkey',
  'unknown_passkey',
  'duplicate_passkey',
  'expired_challenge',
  'not_found',
] as const;

function getRateLimitMessage(t: TFunction, retryAfterMs: number | null): string {
  if (retryAfterMs === null) return t('errors.rateLimited.later');
  return retryAfterMs < HOUR_MS
    ? t('errors.rateLimited.minutes', { count: Math.ceil(retryAfterMs / MINUTE_MS) })
    : t('errors.rateLimited.hours', { count: Math.ceil(retryAfterMs / HOUR_MS) });
}

function getApiErrorMessage(t: TFunction, error: ApiError): string {
  const code = TRANSLATED_CODES.find((translatedCode) => translatedCode === error.code);
  if (code) return t(`errors.codes.${code}`);
  if (error.status === 429) return getRateLimitMessage(t, error.retryAfterMs);
  return t(`errors.kinds.${error.kind}`);
}

/** Returns a function that translates an error by its class, kind and code. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof ApiError) return getApiErrorMessage(t, error);
    if (error instanceof StorageError) return t('errors.storage');
    if (error instanceof AuthenticatorError) return t('errors.passkey');
    return t('errors.unknown');
  };
}
