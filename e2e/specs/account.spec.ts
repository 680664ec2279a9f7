import { readFile } from 'node:fs/promises';
import { AccountPage } from '../pages/AccountPage';
import { SignInPage } from '../pages/SignInPage';
import { SurveysPage } from '../pages/SurveysPage';
import { WizardPage } from '../pages/WizardPage';
import { expect, test } from '../support/fixtures';
import { listStoredKeys } from '../support/previewStorage';
import { ServerAccount } from '../support/ServerAccount';

test('a name and units changed offline reach the server later', async ({
  page,
  context,
  signedInAccount,
}) => {
  const accountPage = new AccountPage(page);
  await accountPage.openTab();
  await context.setOffline(true);

  await accountPage.changeName('Maya Reef');
  await accountPage.selectSetting('Units', 'Imperial');
  await expect(page.getByText('Maya Reef')).toBeVisible();
  expect(await signedInAccount.getProfile()).toMatchObject({ displayName: 'Test Diver' });
  await context.setOffline(false);

  await expect
    .poll(() => signedInAccount.getProfile())
    .toMatchObject({ displayName: 'Maya Reef', units: 'imperial' });
});

test('an unsent survey survives sign-out and is hidden from another account', async ({
  page,
  context,
  signedInAccount,
}) => {
  test.slow();
  const signIn = new SignInPage(page);
  const accountPage = new AccountPage(page);
  const surveys = new SurveysPage(page);
  const otherAccount = await ServerAccount.signIn();
  await otherAccount.updateProfile({ displayName: 'Other Diver' });
  await context.setOffline(true);
  await new WizardPage(page).logSurvey({ siteName: 'Salt Pier' });

  await accountPage.openTab();
  await accountPage.openRow('Sign out');
  await expect(accountPage.dialog).toContainText('1 survey has not been sent yet.');
  await accountPage.pressDialogButton('Sign out');
  await expect(signIn.offlineMessage).toBeVisible();
  await context.setOffline(false);

  await signIn.signIn(otherAccount.email);
  await expect(surveys.emptyMessage).toBeVisible();
  await accountPage.openTab();
  await accountPage.signOut();
  expect(await otherAccount.listSurveys()).toEqual([]);
  expect(await signedInAccount.listSurveys()).toEqual([]);

  await signIn.signIn(signedInAccount.email);
  await surveys.expectStatus('Salt Pier', 'Submitted');
  expect(await signedInAccount.listSurveys()).toMatchObject([{ siteName: 'Salt Pier' }]);
});

test('deleting the account erases it on the server and the phone', async ({ page, account }) => {
  const accountPage = new AccountPage(page);
  const wizard = new WizardPage(page);
  const { ownerId } = await account.createSurvey({ siteName: 'Town Pier' });
  const listOwnerKeys = async () =>
    (await listStoredKeys(page)).filter((key) => key.includes(ownerId));
  await new SignInPage(page).signIn(account.email);
  await new SurveysPage(page).expectStatus('Town Pier', 'Submitted');
  await wizard.openNewSurvey();
  await wizard.site.fillSiteByHand({ name: 'Salt Pier' });
  await wizard.closeWizard();
  expect(await listOwnerKeys()).not.toEqual([]);

  await accountPage.openTab();
  await accountPage.deleteAccount();

  expect(await listOwnerKeys()).toEqual([]);
  const recreatedAccount = await ServerAccount.signIn(account.email);
  expect(await recreatedAccount.getProfile()).toMatchObject({ displayName: '' });
  expect(await recreatedAccount.listSurveys()).toEqual([]);
});

test('the export offers a ZIP in the share sheet', async ({ page, signedInAccount }) => {
  const accountPage = new AccountPage(page);
  await signedInAccount.createSurvey();
  await accountPage.openTab();

  await accountPage.openRow('Export my surveys');
  await accountPage.pressDialogButton('Share ZIP file');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog', { name: 'Share sheet' }).getByRole('link').click(),
  ]);

  // A ZIP starts with this signature, and stores its entry names uncompressed.
  const zipContent = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toBe('clearfathom-surveys.zip');
  expect(zipContent.slice(0, 4)).toBe('PK\x03\x04');
  expect(zipContent).toContain('surveys.csv');
});
