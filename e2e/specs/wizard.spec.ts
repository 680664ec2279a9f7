import { ImpactPage } from '../pages/ImpactPage';
import { SurveysPage } from '../pages/SurveysPage';
import { WizardPage } from '../pages/WizardPage';
import { expect, test } from '../support/fixtures';
import { updatePreviewDevice } from '../support/previewDevice';

let wizard: WizardPage;
let surveys: SurveysPage;
let impact: ImpactPage;

test.beforeEach(({ page, signedInAccount: _account }) => {
  wizard = new WizardPage(page);
  surveys = new SurveysPage(page);
  impact = new ImpactPage(page);
});

test('acceptance 4: a debris-free survey gets its badge and is counted', async () => {
  await impact.openTab();
  await impact.expectDebrisFreeCount(0);

  await wizard.logSurvey({ isDebrisFree: true });

  await expect(surveys.getCard('Salt Pier')).toContainText('Debris-free');
  await impact.openTab();
  await impact.expectDebrisFreeCount(1);
});

test('acceptance 5: Submit is blocked without items or the debris-free mark', async ({
  page,
  account,
}) => {
  await wizard.openNewSurvey();
  await wizard.site.fillSiteByHand({ name: 'Salt Pier' });
  await wizard.goToStep('dive');
  await wizard.dive.fillDive();
  await wizard.goToStep('review');

  await wizard.review.submitButton.click();

  await expect(page.getByText('1 thing to fix first')).toBeVisible();
  await expect(wizard.review.getIssue('Add items or mark the site debris-free')).toBeInViewport();
  await wizard.closeWizard();
  await surveys.expectStatus('Salt Pier', 'Draft');
  expect(await account.listSurveys()).toEqual([]);
});

test('acceptance 8: a survey logged offline is sent on reconnection', async ({
  context,
  account,
}) => {
  await context.setOffline(true);
  await wizard.logSurvey();
  await surveys.expectStatus('Salt Pier', 'Queued');

  await context.setOffline(false);

  await surveys.expectStatus('Salt Pier', 'Submitted');
  expect(await account.listSurveys()).toMatchObject([
    {
      siteName: 'Salt Pier',
      areaM2: 200,
      debrisCounts: [{ itemTypeId: 'fishing_line', count: 3 }],
    },
  ]);
  await impact.openTab();
  await impact.expectUserTotal('Items', '3');
});

test('counts 58 items of five types in 15 taps, without scrolling', async ({ page }) => {
  // An iPhone's status bar and home indicator take 81 of its 844 points; the preview has neither.
  await page.setViewportSize({ width: 390, height: 844 - 81 });
  await wizard.openNewSurvey();
  await wizard.goToStep('debris');
  const eventCounts = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, scrollCount: 0 };
    document.addEventListener('pointerdown', () => counts.tapCount++, true);
    document.addEventListener('scroll', () => counts.scrollCount++, true);
    return counts;
  });

  await wizard.debris.enterSampleCounts();

  await expect(wizard.debris.summary).toContainText('58 items');
  const { tapCount, scrollCount } = await eventCounts.jsonValue();
  expect(tapCount).toBe(15);
  expect(scrollCount).toBe(0);
});

test('leaves no draft when it is opened, paged through and closed', async ({ page }) => {
  await wizard.openNewSurvey();
  await wizard.goToStep('review');

  await wizard.closeWizard();

  await expect(surveys.emptyMessage).toBeVisible();
  await page.reload();
  await expect(surveys.emptyMessage).toBeVisible();
});

test('resumes a draft at its step after a restart, with the earlier steps intact', async ({
  page,
}) => {
  await wizard.openNewSurvey();
  await wizard.fillUntilWildlife();
  await wizard.closeWizard();
  await surveys.expectStatus('Salt Pier', 'Draft');
  await page.reload();

  await surveys.resumeDraft('Salt Pier');

  await expect(wizard.progress).toHaveText('Step 4 of 5 · Draft saved');
  await wizard.tapBack();
  await expect(wizard.debris.summary).toContainText('3 items');
  await wizard.tapBack();
  await expect(wizard.dive.durationField).toHaveValue('45');
});

test('stores a weight of "2,5" as 2.5 kg after Next, Back and Next', async ({ account }) => {
  await wizard.openNewSurvey();
  await wizard.fillUntilWildlife();
  await wizard.tapBack();

  await wizard.debris.setWeight('2,5');
  await wizard.goToStep('wildlife');
  await wizard.tapBack();
  await wizard.goToStep('review');
  await wizard.submitSurvey();

  await expect.poll(() => account.listSurveys()).toMatchObject([{ totalWeightKg: 2.5 }]);
});

test('leads from an error in the review to its field, and straight back', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await wizard.openNewSurvey();
  await wizard.goToStep('review');

  await wizard.review.getIssue('Deepest: Enter a number.').click();

  await expect(wizard.dive.maxDepthField).toBeInViewport({ ratio: 1 });
  await wizard.dive.maxDepthField.fill('12');
  await wizard.review.finishEdit();
  await wizard.expectStep('review');
  await expect(wizard.review.getIssue('Deepest')).toBeHidden();
});

test('keeps the form when the phone is full, and submits once there is space', async ({ page }) => {
  await wizard.openNewSurvey();
  await wizard.fillSurvey();
  await updatePreviewDevice(page, { isStorageFull: true });

  await wizard.review.submitButton.click();

  await expect(page.getByText('Not saved. Free up space')).toBeVisible();
  await updatePreviewDevice(page, { isStorageFull: false });
  await wizard.submitSurvey();
  await surveys.expectStatus('Salt Pier', 'Submitted');
});
