import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { createErrorResponse } from '../../../../dev/stand-in-server/http';
import { SignInForm } from '../../../src/features/auth/SignInForm';
import { renderWithProviders } from '../../support/renderWithProviders';
import type { TestServicesOptions } from '../../support/testServices';

const OFFLINE_MESSAGE = 'Connect to sign in.';

async function renderSignInForm(options?: TestServicesOptions) {
  const onCodeSent = jest.fn();
  const testServices = await renderWithProviders(
    <SignInForm initialEmail="" offlineMessage={OFFLINE_MESSAGE} onCodeSent={onCodeSent} />,
    { isSignedIn: false, ...options },
  );
  testServices.server.stubResponse('POST /auth/passkey/options', () =>
    Response.json({ ceremony: 'authentication', options: {} }),
  );
  return { ...testServices, onCodeSent };
}

function submitEmail(text: string) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

it('sends a code to the normalized address', async () => {
  const { onCodeSent, server } = await renderSignInForm();

  submitEmail(' Maya@Example.org ');

  await waitFor(() => expect(onCodeSent).toHaveBeenCalledWith('maya@example.org'));
  expect(server.getEmailCode('maya@example.org')).toHaveLength(6);
});

it('shows a field error for an incomplete address', async () => {
  await renderSignInForm({ isOnline: false });

  submitEmail('maya@example');

  expect(screen.getByRole('alert', { name: /Enter a full address/ })).toBeOnTheScreen();
});

it('shows a field error for an address that the server refuses', async () => {
  const { server } = await renderSignInForm();
  server.stubResponse('POST /auth/email/start', () => createErrorResponse(400, 'invalid', 'email'));

  submitEmail('maya,reef@example.org');

  expect(await screen.findByRole('alert', { name: /Enter a full address/ })).toBeOnTheScreen();
});

it('shows offlineMessage while the device is offline', async () => {
  await renderSignInForm({ isOnline: false });

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

it.each(['networkError', 'captivePortal'] as const)(
  'shows offlineMessage after a %s',
  async (kind) => {
    const { server } = await renderSignInForm();
    server.addFault({ kind, route: 'POST /auth/email/start' });

    submitEmail('maya@example.org');

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  },
);

it('offers code entry while sending is rate limited', async () => {
  const { server, onCodeSent } = await renderSignInForm();
  server.addFault({ kind: 'rateLimited' });
  submitEmail('maya@example.org');

  fireEvent.press(await screen.findByRole('button', { name: 'I have a code' }));

  expect(onCodeSent).toHaveBeenCalledWith('maya@example.org');
});

it.each([
  ['cancelled', /No passkey was used/],
  ['failed', /This phone could not use a passkey/],
] as const)('explains a %s passkey ceremony', async (outcome, expectedMessage) => {
  const { adapters } = await renderSignInForm();
  adapters.passkeys.ceremonyOutcome = outcome;

  fireEvent.press(screen.getByRole('button', { name: 'Sign in with a passkey' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('has no passkey button on a device without passkeys', async () => {
  const adapters = createFakeAdapters();
  adapters.passkeys.isSupported = false;

  await renderSignInForm({ adapters });

  expect(screen.queryByRole('button', { name: 'Sign in with a passkey' })).toBeNull();
});
