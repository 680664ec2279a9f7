import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../dev/stand-in-server/http';
import { PasskeysScreen } from '../../../src/screens/account/PasskeysScreen';
import type { Passkey } from '../../../src/types/api';
import { renderWithProviders } from '../../support/renderWithProviders';

// Timestamps without an offset give the same dates in every time zone.
const PASSKEY = { id: '1', createdAt: '2026-03-04T12:00:00', lastUsedAt: '2027-01-05T12:00:00' };

/** Starts offline, so that the list is requested only after the routes are stubbed. */
async function renderPasskeysScreen(passkeys: Passkey[]) {
  const testServices = await renderWithProviders(<PasskeysScreen />, { isOnline: false });
  const { server, adapters } = testServices;
  server.stubResponse('GET /account/passkeys', () => Response.json(passkeys));
  server.stubResponse('POST /auth/passkey/options', () =>
    Response.json({ ceremony: 'registration', options: {} }),
  );
  return { ...testServices, connectDevice: () => act(() => adapters.connectivity.setOnline(true)) };
}

it('shows when a passkey was added and last used', async () => {
  const { connectDevice } = await renderPasskeysScreen([PASSKEY]);

  connectDevice();

  expect(await screen.findByText('Added 4 Mar 2026')).toBeOnTheScreen();
  expect(screen.getByText('Last used 5 Jan 2027')).toBeOnTheScreen();
});

it('has no add button while offline', async () => {
  await renderPasskeysScreen([]);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a passkey' })).toBeNull();
});

it('reloads the list after a server error', async () => {
  const { server, connectDevice } = await renderPasskeysScreen([]);
  server.addFault({ kind: 'serverError', route: 'GET /account/passkeys', count: 1 });
  connectDevice();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

it.each([
  ['cancelled', 'No passkey was added.'],
  ['failed', /This phone may have one already/],
] as const)('explains a %s registration', async (outcome, expectedMessage) => {
  const { adapters, connectDevice } = await renderPasskeysScreen([]);
  adapters.passkeys.ceremonyOutcome = outcome;
  connectDevice();

  fireEvent.press(await screen.findByRole('button', { name: 'Add a passkey' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('treats a 404 on removal as success', async () => {
  const { server, connectDevice } = await renderPasskeysScreen([PASSKEY]);
  connectDevice();
  fireEvent.press(await screen.findByRole('button', { name: /Remove the passkey/ }));
  server.stubResponse('DELETE /account/passkeys/1', () => createErrorResponse(404, 'not_found'));
  server.stubResponse('GET /account/passkeys', () => Response.json([]));

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});
