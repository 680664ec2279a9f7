import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppProviders } from '../../src/providers/AppProviders';
import { pressControl } from '../support/renderWizardRoutes';
import { buildDraftRecord } from '../support/surveyFactories';
import { startTestServices, type TestServices } from '../support/testServices';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// StatusBar would pass a fake timer's handle to the real clearImmediate, which hangs Node.
jest.mock('expo-status-bar', () => ({ StatusBar: () => null }));
// expo-router installs Reanimated's published mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

function renderApp({ adapters, services }: TestServices, initialUrl: string) {
  function ProvidersWrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders adapters={adapters} services={services}>
        {children}
      </AppProviders>
    );
  }
  const app = renderRouter('./app', { initialUrl, wrapper: ProvidersWrapper });
  // renderRouter installs fake timers, which would stall the services and the stand-in server.
  jest.useRealTimers();
  return app;
}

it('goes back to sign-in from a screen that a link opened without a session', async () => {
  const app = renderApp(await startTestServices({ isSignedIn: false, isOnline: false }), '/about');

  await pressControl('Back');

  expect(app.getPathname()).toBe('/sign-in');
});

it('goes to sign-in from an unknown route without a session', async () => {
  const app = renderApp(await startTestServices({ isSignedIn: false, isOnline: false }), '/absent');

  await pressControl('Back to the start');

  expect(app.getPathname()).toBe('/sign-in');
});

describe('when another account signs in without a sign-out', () => {
  const record = buildDraftRecord();

  async function renderSurveysTab() {
    const phone = await startTestServices({ records: [record], isOnline: false });
    await phone.services.session.updateProfile({ displayName: 'Maya' });
    renderApp(phone, '/');
    return phone;
  }

  async function signInOtherAccount({ server, services }: TestServices) {
    const signIn = server.createSignIn('other@example.org');
    const profile = { ...signIn.profile, displayName: 'Other' };
    await act(() => services.session.acceptSignIn({ ...signIn, profile }));
  }

  it('closes the open draft', async () => {
    const phone = await renderSurveysTab();
    act(() => router.push(`/surveys/wizard/${record.id}/review`));
    await screen.findAllByText(/Salt Pier/);

    await signInOtherAccount(phone);

    expect(screen.queryAllByText(/Salt Pier/, { includeHiddenElements: true }).length).toBe(0);
  });

  it('clears the search query', async () => {
    const phone = await renderSurveysTab();
    await pressControl('Search surveys');
    fireEvent.changeText(screen.getByLabelText('Search surveys'), 'salt');

    await signInOtherAccount(phone);

    expect(screen.queryByDisplayValue('salt')).not.toBeOnTheScreen();
  });
});
