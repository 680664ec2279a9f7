import { AccountPage } from '../pages/AccountPage';
import { SignInPage } from '../pages/SignInPage';
import { WizardPage } from '../pages/WizardPage';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator';

test.beforeEach(async ({ page, account }) => {
  await new SignInPage(page).signIn(account.email);
  await new AccountPage(page).openTab();
});

test('profile, settings and export', async ({ page, context }) => {
  const accountPage = new AccountPage(page);
  await captureState(page, 'account-profile');

  await accountPage.openRow('Edit name');
  await captureState(page, 'account-name');
  await accountPage.pressDialogButton('Close');

  for (const setting of ['Units', 'Language', 'Appearance']) {
    await accountPage.openRow(setting);
    await captureState(page, `account-${setting.toLowerCase()}`);
    await accountPage.pressDialogButton('Close');
  }

  await accountPage.openRow('Export my surveys');
  await captureState(page, 'account-export');
  await context.setOffline(true);
  await expect(accountPage.dialog).toContainText('Connect to export');
  await captureState(page, 'account-export-offline');
});

test('passkeys', async ({ page, context }) => {
  const accountPage = new AccountPage(page);
  await addVirtualAuthenticator(page);
  await accountPage.openRow('Passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await captureState(page, 'account-passkeys-empty');

  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await captureState(page, 'account-passkeys');

  await page.getByRole('button', { name: 'Remove the passkey' }).click();
  await captureState(page, 'account-passkey-removal');
  await accountPage.pressDialogButton('Cancel');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'You are offline' })).toBeVisible();
  await captureState(page, 'account-passkeys-offline');
});

test('guide and about', async ({ page }) => {
  const accountPage = new AccountPage(page);
  await accountPage.openRow('Survey guide');
  await captureState(page, 'account-guide');
  await page.getByText('A clean site tells').scrollIntoViewIfNeeded();
  await captureState(page, 'account-guide-end');
  await page.getByRole('button', { name: 'Back' }).click();

  await accountPage.openRow('About and privacy');
  await captureState(page, 'account-about');
  await page.getByText('A language model wrote').scrollIntoViewIfNeeded();
  await captureState(page, 'account-about-credits');
});

test('account deletion', async ({ page, context }) => {
  const accountPage = new AccountPage(page);
  await accountPage.openRow('Delete account');
  await captureState(page, 'account-delete-confirmation');

  await context.setOffline(true);
  await expect(accountPage.dialog).toContainText('Connect to delete');
  await captureState(page, 'account-delete-offline');
});

test('sign-out', async ({ page, context }) => {
  const accountPage = new AccountPage(page);
  const wizard = new WizardPage(page);
  await accountPage.openRow('Sign out');
  await captureState(page, 'account-sign-out');
  await accountPage.pressDialogButton('Cancel');

  await context.setOffline(true);
  await wizard.logSurvey();
  await wizard.openNewSurvey();
  await wizard.site.fillSiteByHand({ name: 'Town Pier' });
  await wizard.closeWizard();
  await accountPage.openTab();
  await accountPage.openRow('Sign out');
  await expect(accountPage.dialog).toContainText('1 draft is not finished.');
  await captureState(page, 'account-sign-out-unsent');
});
