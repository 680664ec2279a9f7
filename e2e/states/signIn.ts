import { SignInPage } from '../pages/SignInPage';
import { captureState } from '../support/captureState';
import { startWithExpiredSession } from '../support/expiredSession';
import { expect, test } from '../support/fixtures';
import { createEmailAddress, ServerAccount } from '../support/ServerAccount';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator';

test('e-mail step', async ({ page, context }) => {
  const signIn = new SignInPage(page);
  await addVirtualAuthenticator(page);
  await signIn.openApp();
  await captureState(page, 'sign-in-email');

  await signIn.submitEmail('diver@example');
  await expect(page.getByRole('alert')).toContainText('Enter a full address');
  await captureState(page, 'sign-in-invalid-address');

  await signIn.passkeyButton.click();
  await expect(page.getByRole('alert')).toContainText('No passkey was used');
  await captureState(page, 'sign-in-passkey-cancelled');

  await page.route('**/auth/email/start', () => {});
  await signIn.submitEmail('maya@example.org');
  await expect(page.getByRole('button', { name: 'Sending…' })).toBeVisible();
  await captureState(page, 'sign-in-sending');

  await signIn.openApp();
  await context.setOffline(true);
  await expect(signIn.offlineMessage).toBeVisible();
  await captureState(page, 'sign-in-offline');
});

test('code step', async ({ page }) => {
  const signIn = new SignInPage(page);
  const email = createEmailAddress();
  await signIn.openApp();
  await signIn.submitEmail(email);
  await signIn.codeField.fill('482');
  await expect(page.getByText(/New code in \d+ s/)).toBeVisible();
  await captureState(page, 'sign-in-code-countdown');

  await signIn.enterWrongCode(email);
  await captureState(page, 'sign-in-wrong-code');

  for (let attemptCount = 1; attemptCount <= 5; attemptCount++) {
    await signIn.enterWrongCode(email);
  }
  await expect(page.getByRole('alert')).toContainText('Too many wrong tries');
  await captureState(page, 'sign-in-too-many-tries');

  // Signing in elsewhere consumes the address's code.
  await ServerAccount.signIn(email);
  await signIn.enterMailedCode(email);
  await expect(page.getByRole('alert')).toContainText('That code has expired');
  await captureState(page, 'sign-in-expired-code');

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByRole('alert')).toContainText('We sent a new code');
  await captureState(page, 'sign-in-code-resent');
});

test('first sign-in', async ({ page }) => {
  const signIn = new SignInPage(page);
  const email = createEmailAddress();
  await signIn.openApp();
  await signIn.submitEmail(email);
  await signIn.enterMailedCode(email);
  await expect(page.getByRole('heading', { name: 'Welcome aboard.' })).toBeVisible();
  await captureState(page, 'sign-in-first-name');

  await signIn.submitName('Maya Reef');
  await expect(page.getByRole('button', { name: 'Add a passkey' })).toBeVisible();
  await captureState(page, 'sign-in-passkey-offer');
});

test('expired session', async ({ page, account }) => {
  await startWithExpiredSession(page, account);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back.' })).toBeVisible();
  await captureState(page, 'sign-in-expired-session');
});
