import { AccountPage } from '../pages/AccountPage';
import { WizardPage } from '../pages/WizardPage';
import { expect, test } from '../support/fixtures';
import { updatePreviewDevice } from '../support/previewDevice';

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-MX' });

  test('starts in Spanish', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('button', { name: 'Enviarme un código' })).toBeVisible();
  });
});

test('switches to French at once and keeps it after a restart', async ({
  page,
  signedInAccount: _account,
}) => {
  const accountPage = new AccountPage(page);
  const frenchSurveysTab = page.getByRole('tab', { name: 'Relevés' });
  await accountPage.openTab();

  await accountPage.selectSetting('Language', 'Français');
  await expect(frenchSurveysTab).toBeVisible();

  await page.reload();
  await expect(frenchSurveysTab).toBeVisible();
});

test('finds an item by an Indonesian search word', async ({ page, signedInAccount: _account }) => {
  const wizard = new WizardPage(page);
  await wizard.openNewSurvey();
  await wizard.goToStep('debris');
  await updatePreviewDevice(page, { languageTag: 'id-ID' });

  await page.getByRole('textbox', { name: 'Cari benda' }).fill('paralon');

  await expect(page.getByRole('button', { name: 'Tambah satu: Pipa plastik' })).toBeVisible();
});
