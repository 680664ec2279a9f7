import { AccountPage } from '../pages/AccountPage';
import { SignInPage } from '../pages/SignInPage';
import { expect, test } from '../support/fixtures';
import { createEmailAddress } from '../support/ServerAccount';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator';

test.beforeEach(({ page }) => addVirtualAuthenticator(page));

test('a passkey added at the first sign-in signs in with no typing', async ({ page }) => {
  const signIn = new SignInPage(page);
  const accountPage = new AccountPage(page);
  const email = createEmailAddress();
  await signIn.openApp();
  await signIn.submitEmail(email);
  await signIn.enterMailedCode(email);
  await signIn.submitName('Maya Reef');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await accountPage.openTab();
  await accountPage.signOut();

  await signIn.passkeyButton.click();

  await accountPage.openTab();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
  await accountPage.openRow('Passkeys');
  await expect(page.getByText(/^Last used/)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page, account }) => {
  const signIn = new SignInPage(page);
  const accountPage = new AccountPage(page);
  await signIn.signIn(account.email);
  await accountPage.openTab();
  await accountPage.openRow('Passkeys');
  await page.getByRole('button', { name: 'Add a passkey' }).click();

  await page.getByRole('button', { name: 'Remove the passkey' }).click();
  await accountPage.pressDialogButton('Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await accountPage.signOut();
  await signIn.passkeyButton.click();

  await expect(page.getByRole('alert')).toContainText('no longer linked to an account');
});
