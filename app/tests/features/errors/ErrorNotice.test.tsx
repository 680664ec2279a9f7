import { screen } from '@testing-library/react-native';
import { ErrorNotice } from '../../../src/features/errors/ErrorNotice';
import { ApiError } from '../../../src/lib/api/apiError';
import { StorageError } from '../../../src/stores/storageError';
import { renderWithProviders } from '../../support/renderWithProviders';

it.each([
  ['No connection. Check your signal and try again.', new ApiError('network')],
  [
    'That code has expired. Ask for a new one.',
    new ApiError('http', { status: 400, code: 'expired_code' }),
  ],
  [
    'The server had a problem. Try again in a moment.',
    new ApiError('http', { status: 503, code: 'service_unavailable' }),
  ],
  [
    'Too many tries. Try again in 1 minute.',
    new ApiError('http', { status: 429, retryAfterMs: 20_000 }),
  ],
  [
    'Too many tries. Try again in 24 hours.',
    new ApiError('http', { status: 429, retryAfterMs: 86_000_000 }),
  ],
  ['Too many tries. Try again later.', new ApiError('http', { status: 429 })],
  [
    'This phone could not save that. Free up some space and try again.',
    new StorageError('Cannot store key', null),
  ],
  ['Something went wrong. Try again.', new Error('Network request failed')],
])('shows "%s"', async (expectedMessage, error) => {
  await renderWithProviders(<ErrorNotice error={error} />, { isSignedIn: false });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
