import { ImpactPage } from '../pages/ImpactPage';
import { SignInPage } from '../pages/SignInPage';
import { SurveyDetailPage } from '../pages/SurveyDetailPage';
import { SurveysPage } from '../pages/SurveysPage';
import { WizardPage } from '../pages/WizardPage';
import { buildSampleSurveys } from '../samples/sampleSurveys';
import { submitSample } from '../samples/storeSamples';
import { failSurveyUploads } from '../samples/uploadFaults';
import { expect, test } from '../support/fixtures';

test('acceptance 1: a fresh install shows the empty state and zero totals', async ({
  page,
  account,
}) => {
  const impact = new ImpactPage(page);

  await new SignInPage(page).signIn(account.email);

  await expect(new SurveysPage(page).emptyMessage).toBeVisible();
  await impact.openTab();
  await impact.expectUserTotal('Surveys', '0');
  await impact.expectUserTotal('Items', '0');
  await impact.expectUserTotal('Weight', '0 kg');
  await expect(impact.content).toContainText('0m² surveyed0debris-free0wildlife records');
});

test('acceptance 9: a 500 gives Failed with a reason, and Retry submits one survey', async ({
  page,
  signedInAccount,
}) => {
  const surveys = new SurveysPage(page);
  // The server stores the survey before the 500 is injected, so the retry is a true resend.
  const removeFault = await failSurveyUploads(page, { isStoredFirst: true });
  await new WizardPage(page).logSurvey();
  await surveys.expectStatus('Salt Pier', 'Failed');
  await expect(surveys.getCard('Salt Pier')).toContainText('The server had a problem.');
  // A second failure moves the automatic retry beyond the end of this test.
  await surveys.retrySurvey('Salt Pier');
  await expect(surveys.getCard('Salt Pier')).toContainText('Trying again in 2 min.');

  await removeFault();
  await surveys.retrySurvey('Salt Pier');

  await surveys.expectStatus('Salt Pier', 'Submitted');
  expect(await signedInAccount.listSurveys()).toHaveLength(1);
  expect((await signedInAccount.getImpact()).userTotals).toMatchObject({ surveys: 1, items: 3 });
});

test('acceptance 11: a deleted survey leaves the list, the server and the totals', async ({
  page,
  account,
}) => {
  const surveys = new SurveysPage(page);
  const impact = new ImpactPage(page);
  await account.createSurvey();
  await new SignInPage(page).signIn(account.email);
  await impact.openTab();
  await impact.expectUserTotal('Items', '12');
  await surveys.openTab();

  await surveys.openSurvey('Salt Pier');
  await new SurveyDetailPage(page).deleteSurvey();

  await expect(surveys.emptyMessage).toBeVisible();
  await expect.poll(() => account.listSurveys()).toEqual([]);
  await impact.openTab();
  await impact.expectUserTotal('Surveys', '0');
  await impact.expectUserTotal('Items', '0');
});

test('a second phone restores surveys with their photos and sees a deletion', async ({
  page,
  browser,
  account,
}) => {
  const { saltPier, angelCity } = buildSampleSurveys();
  await submitSample(account, saltPier);
  await submitSample(account, angelCity);
  await new SignInPage(page).signIn(account.email);
  const secondPhone = await browser.newPage();
  const restoredSurveys = new SurveysPage(secondPhone);

  await new SignInPage(secondPhone).signIn(account.email);

  await expect(restoredSurveys.cards).toHaveCount(2);
  await expect(restoredSurveys.getCard('Salt Pier').locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );

  await new SurveysPage(page).openSurvey('Angel City');
  await new SurveyDetailPage(page).deleteSurvey();

  await expect(restoredSurveys.cards).toHaveText([/Salt Pier/]);
  await secondPhone.close();
});

test('a scrolled list shows a newly submitted survey', async ({ page, account }) => {
  const surveys = new SurveysPage(page);
  await Promise.all(Array.from({ length: 25 }, () => account.createSurvey()));
  await new SignInPage(page).signIn(account.email);
  await surveys.cards.first().hover();
  await page.mouse.wheel(0, 1500);

  await new WizardPage(page).logSurvey({ siteName: 'Karpata' });

  await expect(surveys.getCard('Karpata')).toBeInViewport({ ratio: 1 });
});

test('the list loads nothing of the map', async ({ page, account }) => {
  await account.createSurvey();

  await new SignInPage(page).signIn(account.email);
  await new SurveysPage(page).expectStatus('Salt Pier', 'Submitted');

  const markNames = await page.evaluate(() =>
    performance.getEntriesByType('mark').map(({ name }) => name),
  );
  expect(markNames.filter((name) => name.startsWith('map:'))).toEqual([]);
});
