import { SignInPage } from '../pages/SignInPage';
import { SurveysPage } from '../pages/SurveysPage';
import { API_URL } from '../support/addresses';
import { startWithExpiredSession } from '../support/expiredSession';
import { expect, test } from '../support/fixtures';
import { createEmailAddress, readEmailCode, ServerAccount } from '../support/ServerAccount';

test('a first sign-in with a pasted code creates a named profile', async ({ page }) => {
  const signIn = new SignInPage(page);
  const email = `club+${createEmailAddress()}`;
  await signIn.openApp();

  await signIn.submitEmail(` ${email.toUpperCase()} `);
  await expect(signIn.codeField).toBeFocused();
  await page.keyboard.insertText(`Your code is ${await readEmailCode(email)}.`);
  await signIn.submitName('Maya Reef');
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(new SurveysPage(page).emptyMessage).toBeVisible();
  const account = await ServerAccount.signIn(email);
  await expect.poll(() => account.getProfile()).toMatchObject({ email, displayName: 'Maya Reef' });
});

test('an unreachable server without a session asks to connect', async ({ page }) => {
  const signIn = new SignInPage(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await signIn.openApp();

  await expect(signIn.offlineMessage).toBeVisible();
});

test('a cached session opens the app while the server is unreachable', async ({
  page,
  account,
}) => {
  const surveys = new SurveysPage(page);
  await account.createSurvey({ siteName: 'Town Pier' });
  await new SignInPage(page).signIn(account.email);
  await surveys.expectStatus('Town Pier', 'Submitted');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await surveys.expectStatus('Town Pier', 'Submitted');
});

test('renewing an expired session returns to the same tab', async ({ page, account }) => {
  const signIn = new SignInPage(page);
  const bannerButton = page.getByRole('button', { name: 'Sign in', exact: true });
  await startWithExpiredSession(page, account);
  await page.getByRole('tab', { name: 'Account' }).click();

  await bannerButton.click();
  await expect(signIn.emailField).toHaveValue(account.email);
  await page.getByRole('button', { name: 'Back' }).click();
  await bannerButton.click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await signIn.enterMailedCode(account.email);

  await expect(page.getByRole('tab', { name: 'Account', selected: true })).toBeVisible();
  await expect(bannerButton).toBeHidden();
});

test('About and privacy opens without a session', async ({ page }) => {
  await new SignInPage(page).openApp();

  await page.getByRole('link', { name: 'How your data is used' }).click();

  await expect(page.getByRole('heading', { name: 'In the global dataset' })).toBeVisible();
});

test('a protected route redirects to sign-in without a session', async ({ page }) => {
  await page.goto('/passkeys');

  await expect(new SignInPage(page).emailField).toBeVisible();
});
