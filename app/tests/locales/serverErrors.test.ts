import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { useErrorMessage } from '../../src/features/errors/useErrorMessage';
import { describeSyncError } from '../../src/features/sync/describeSyncError';
import { ApiError } from '../../src/lib/api/apiError';
import { createI18n } from '../../src/lib/i18n';
import { renderHookInLanguage } from '../support/renderHookInLanguage';
import { buildFailedRecord, buildSurveyFields, buildSyncError } from '../support/surveyFactories';

const API_DIRECTORY = path.resolve(__dirname, '../../../api');
const DECLARED_CODE_PATTERN = /(?<=default_code = ")\w+/g;
const REST_FRAMEWORK_CODES = ['not_found', 'throttled'];

const REQUEST_ERRORS = [
  ['wrong_code', 400, 'That code is not right.'],
  ['expired_code', 400, 'That code has expired.'],
  ['invalid_passkey', 400, 'We could not verify that passkey.'],
  ['unknown_passkey', 400, 'That passkey is no longer linked to an account.'],
  ['duplicate_passkey', 400, 'That passkey is already on your account.'],
  ['expired_challenge', 400, 'The passkey request timed out.'],
  ['not_found', 404, 'That is no longer on the server.'],
  ['throttled', 429, 'Too many tries.'],
  ['too_many_address_attempts', 429, 'Too many tries.'],
  ['too_many_code_attempts', 429, 'Too many wrong tries for this code.'],
  ['service_unavailable', 503, 'The server had a problem.'],
] as const;
const PHOTO_ERROR_CODES = ['invalid_photo', 'payload_too_large'];
// These lead to a token refresh or to the removal of data, not to a message.
const UNDISPLAYED_CODES = ['invalid_token', 'survey_deleted', 'account_deleted'];

function readDeclaredCodes() {
  return readdirSync(API_DIRECTORY)
    .map((name) => path.join(API_DIRECTORY, name, 'errors.py'))
    .filter(existsSync)
    .flatMap((modulePath) => readFileSync(modulePath, 'utf8').match(DECLARED_CODE_PATTERN) ?? []);
}

it('has a case for every error code that the server declares', () => {
  const requestCodes = REQUEST_ERRORS.map(([code]) => code);
  const coveredCodes = new Set([...requestCodes, ...PHOTO_ERROR_CODES, ...UNDISPLAYED_CODES]);

  expect(coveredCodes).toEqual(new Set([...readDeclaredCodes(), ...REST_FRAMEWORK_CODES]));
});

it.each(REQUEST_ERRORS)('has a message for %s', (code, status, expectedSentence) => {
  const getErrorMessage = renderHookInLanguage(useErrorMessage, 'en');

  expect(getErrorMessage(new ApiError('http', { status, code }))).toContain(expectedSentence);
});

it.each(PHOTO_ERROR_CODES)('names the photo that was refused with %s', (code) => {
  const record = buildFailedRecord({
    survey: buildSurveyFields({ photoIds: ['first', 'second'] }),
    lastError: buildSyncError({ kind: 'rejected', code, photoId: 'second' }),
  });

  expect(describeSyncError(record, createI18n('en').t)).toBe('The server did not accept photo 2.');
});

it.each([
  ['date_in_future', 'date', 'La date de la plongée est dans le futur.'],
  ['date_too_old', 'date', 'La plongée date de plus de 3 ans.'],
  ['max_value', 'maxDepthM', 'Le serveur a refusé les profondeurs.'],
  ['parse_error', null, 'Le serveur a refusé ce relevé.'],
])('translates the survey refusal %s of field %s', (code, field, expectedMessage) => {
  const record = buildFailedRecord({
    lastError: buildSyncError({ kind: 'rejected', code, field }),
  });

  expect(describeSyncError(record, createI18n('fr').t)).toBe(expectedMessage);
});
