import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CodeForm } from '../../../src/features/auth/CodeForm';
import { renderWithProviders } from '../../support/renderWithProviders';
import { TEST_EMAIL } from '../../support/testServices';

// A mutation notifies from a timer, which can fire between two awaited queries.
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));

async function renderCodeForm() {
  const testServices = await renderWithProviders(
    <CodeForm email={TEST_EMAIL} onChangeEmail={jest.fn()} />,
    { isSignedIn: false },
  );
  await testServices.services.session.sendEmailCode(TEST_EMAIL, 'en-GB');
  return {
    ...testServices,
    code: testServices.server.getEmailCode(TEST_EMAIL),
    getSessionStatus: () => testServices.services.session.store.getState().status,
  };
}

function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

function findResendButtonAfter30Seconds() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  return screen.findByRole('button', { name: 'Send a new code' });
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

it('requests one-time-code autofill', async () => {
  await renderCodeForm();

  expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
});

it('verifies a complete code without a tap', async () => {
  const { code, getSessionStatus } = await renderCodeForm();

  enterCode(code);

  await waitFor(() => expect(getSessionStatus()).toBe('signedIn'));
});

it('asks for all digits when an incomplete code is submitted', async () => {
  await renderCodeForm();
  enterCode('123');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByRole('alert', { name: 'Enter all 6 digits.' })).toBeOnTheScreen();
});

it('clears a wrong code', async () => {
  await renderCodeForm();

  enterCode('000000');

  await screen.findByRole('alert', { name: /That code is not right/ });
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code for a retry after a network error', async () => {
  const { code, server, getSessionStatus } = await renderCodeForm();
  server.addFault({ kind: 'networkError', route: 'POST /auth/email/verify', count: 1 });
  enterCode(code);
  await screen.findByRole('alert', { name: /No connection/ });

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(getSessionStatus()).toBe('signedIn'));
});

it('shows a countdown in place of the resend button', async () => {
  await renderCodeForm();

  expect(screen.getByText(/^New code in \d+ s$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

it('restarts the countdown after a resend', async () => {
  await renderCodeForm();

  fireEvent.press(await findResendButtonAfter30Seconds());

  await screen.findByText(/We sent a new code/);
  expect(screen.getByText('New code in 30 s')).toBeOnTheScreen();
});

it('shows the wait when a resend is rate limited', async () => {
  const { server } = await renderCodeForm();
  server.addFault({ kind: 'rateLimited' });

  fireEvent.press(await findResendButtonAfter30Seconds());

  expect(await screen.findByText('Too many tries. Try again in 2 minutes.')).toBeOnTheScreen();
});
