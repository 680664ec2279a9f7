import { buildSubmittedRecord } from '../../app/tests/support/surveyFactories';
import { SignInPage } from '../pages/SignInPage';
import { SurveysPage } from '../pages/SurveysPage';
import { buildUnsentRecords } from '../samples/sampleRecords';
import { buildExtremeSurvey, buildSampleSurveys } from '../samples/sampleSurveys';
import { restartWithRecords, submitSample } from '../samples/storeSamples';
import { failSurveyUploads, stallPhotoUploads } from '../samples/uploadFaults';
import { captureState } from '../support/captureState';
import { startWithExpiredSession } from '../support/expiredSession';
import { expect, test } from '../support/fixtures';
import { updatePreviewDevice } from '../support/previewDevice';

const PULL_URL_PATTERN = /\/surveys\?cursor=/;

test('empty list', async ({ page, context, account }) => {
  await new SignInPage(page).signIn(account.email);
  await expect(new SurveysPage(page).emptyMessage).toBeVisible();
  await captureState(page, 'surveys-empty');

  await context.setOffline(true);
  await captureState(page, 'surveys-empty-offline');
});

test('restoring', async ({ page, account }) => {
  await page.route(PULL_URL_PATTERN, () => {});
  await new SignInPage(page).signIn(account.email);
  await expect(page.getByText('Restoring your surveys')).toBeVisible();
  await captureState(page, 'surveys-restoring');
});

test('loading', async ({ page, account }) => {
  await new SignInPage(page).signIn(account.email);
  await expect(page.getByText('Ready for your next dive')).toBeVisible();
  // The returned request never fires an event, so the stored surveys are never listed.
  await page.addInitScript('IDBObjectStore.prototype.getAllKeys = () => ({})');
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading your surveys' })).toBeVisible();
  await captureState(page, 'surveys-loading');
});

test('submitted surveys and search', async ({ page, account }) => {
  const surveys = new SurveysPage(page);
  for (const survey of Object.values(buildSampleSurveys())) await submitSample(account, survey);
  await new SignInPage(page).signIn(account.email);
  await expect(page.getByText('All surveys sent')).toBeVisible();
  await captureState(page, 'surveys-submitted');

  await surveys.searchSurveys('salt');
  await captureState(page, 'surveys-search');

  await page.getByRole('textbox', { name: 'Search surveys' }).fill('Blue Hole');
  await captureState(page, 'surveys-search-no-match');

  await page.route(PULL_URL_PATTERN, () => {});
  await page.reload();
  await surveys.expectStatus('Angel City', 'Submitted');
  await captureState(page, 'surveys-refreshing');
});

test('sync statuses', async ({ page, signedInAccount }) => {
  const surveys = new SurveysPage(page);
  await submitSample(signedInAccount, buildSampleSurveys().saltPier);
  const removeFault = await failSurveyUploads(page);
  await restartWithRecords(page, signedInAccount, buildUnsentRecords());
  await surveys.expectStatus('Town Pier', 'Failed');
  await captureState(page, 'surveys-failed');

  await removeFault();
  await stallPhotoUploads(page);
  await surveys.retrySurvey('Town Pier');
  await expect(page.getByText('Photo 3 of 5')).toBeVisible();
  await surveys.retrySurvey('Angel City');
  await captureState(page, 'surveys-uploading');
});

test('queued offline', async ({ page, context, signedInAccount }) => {
  const surveys = new SurveysPage(page);
  await restartWithRecords(page, signedInAccount, buildUnsentRecords());
  await surveys.expectStatus('Town Pier', 'Failed');
  await context.setOffline(true);
  await surveys.retrySurvey('Town Pier');
  await surveys.expectStatus('Town Pier', 'Queued');
  await captureState(page, 'surveys-offline');

  await updatePreviewDevice(page, { isStorageFull: true });
  await surveys.retrySurvey('Angel City');
  await expect(page.getByText('could not be saved').first()).toBeVisible();
  await captureState(page, 'surveys-storage-full');
});

test('a long name and an unreadable record', async ({ page, signedInAccount }) => {
  const survey = buildExtremeSurvey();
  // JSON stores NaN as null, which the record's schema refuses.
  const unreadableRecord = buildSubmittedRecord({ survey: { ...survey, areaM2: NaN } });
  await restartWithRecords(page, signedInAccount, [
    buildSubmittedRecord({ survey }),
    unreadableRecord,
  ]);
  await new SurveysPage(page).expectStatus('Washington', 'Submitted');
  await captureState(page, 'surveys-unreadable-record');
});

test('expired session', async ({ page, account }) => {
  await startWithExpiredSession(page, account);
  await restartWithRecords(page, account, buildUnsentRecords());
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureState(page, 'surveys-session-expired');
});
