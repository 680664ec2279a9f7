import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { OnboardingScreen } from '../../../src/screens/auth/OnboardingScreen';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function submitName(text: string) {
  fireEvent.changeText(screen.getByLabelText('Display name'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it('saves the name without an offer on a device without passkeys', async () => {
  const adapters = createFakeAdapters();
  adapters.passkeys.isSupported = false;
  const { services } = await renderWithProviders(<OnboardingScreen />, { adapters });

  submitName('Maya');

  await waitFor(() => expect(services.session.store.getState().profile?.displayName).toBe('Maya'));
});

it('keeps the offer open after a cancelled registration', async () => {
  const { adapters, server, services } = await renderWithProviders(<OnboardingScreen />);
  adapters.passkeys.ceremonyOutcome = 'cancelled';
  server.stubResponse('POST /auth/passkey/options', () =>
    Response.json({ ceremony: 'registration', options: {} }),
  );
  submitName('Maya');

  fireEvent.press(screen.getByRole('button', { name: 'Add a passkey' }));

  expect(await screen.findByText('No passkey was added.')).toBeOnTheScreen();
  expect(services.session.store.getState().profile?.displayName).toBe('');
});
