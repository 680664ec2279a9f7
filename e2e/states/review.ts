import { WizardPage } from '../pages/WizardPage';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { updatePreviewDevice } from '../support/previewDevice';

let wizard: WizardPage;

test.beforeEach(async ({ page, signedInAccount: _account }) => {
  wizard = new WizardPage(page);
  await wizard.openNewSurvey();
});

test('review with errors and warnings', async ({ page }) => {
  await wizard.site.fillSiteByHand({ coordinates: '12, -68.0' });
  await wizard.goToStep('review');
  await wizard.review.submitButton.click();
  await captureState(page, 'review-errors');

  await wizard.review.editStep('Dive details');
  await wizard.dive.fillDive();
  await wizard.review.finishEdit();
  await wizard.review.getIssue('Add items').click();
  await captureState(page, 'debris-error');

  await wizard.debris.getItem('Drink can').setCount(3);
  await wizard.debris.setWeight('250');
  await wizard.review.finishEdit();
  await wizard.review.getIssue('Check the weight').scrollIntoViewIfNeeded();
  await captureState(page, 'review-warnings');
});

test('review and Submit', async ({ page, context }) => {
  await wizard.fillUntilWildlife();
  await wizard.tapBack();
  await wizard.debris.enterSampleCounts();
  await wizard.debris.setWeight('6.4');
  await wizard.goToStep('review');
  await context.setOffline(true);
  await captureState(page, 'review-offline');

  await updatePreviewDevice(page, { isStorageFull: true });
  await wizard.review.submitButton.click();
  await captureState(page, 'review-storage-error');
  await updatePreviewDevice(page, { isStorageFull: false });

  // Drops long timers, so that the confirmation stays until every variant is captured.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 2000 && startTimer(callback, delayMs),
    });
  });
  await wizard.review.submitButton.click();
  await expect(wizard.review.confirmation).toBeVisible();
  await captureState(page, 'review-confirmation');
});
