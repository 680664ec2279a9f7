import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { buildSubmittedRecord } from '../../app/tests/support/surveyFactories';
import { MapPage } from '../pages/MapPage';
import { SharePage } from '../pages/SharePage';
import { SignInPage } from '../pages/SignInPage';
import { SurveyDetailPage } from '../pages/SurveyDetailPage';
import { SurveysPage } from '../pages/SurveysPage';
import { buildUnsentRecords } from '../samples/sampleRecords';
import { buildExtremeSurvey, buildSampleSurveys } from '../samples/sampleSurveys';
import { restartWithRecords, submitSample } from '../samples/storeSamples';
import { failSurveyUploads, stallPhotoUploads } from '../samples/uploadFaults';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

async function openDetail(page: Page, siteName: string) {
  await new SurveysPage(page).openSurvey(siteName);
  await new MapPage(page).expectScale(/\d/);
  return new SurveyDetailPage(page);
}

test('a submitted survey', async ({ page, account }) => {
  const { saltPier, secondSaltPier, firstSaltPier } = buildSampleSurveys();
  for (const survey of [saltPier, secondSaltPier, firstSaltPier])
    await submitSample(account, survey);
  await new SignInPage(page).signIn(account.email);
  const detail = await openDetail(page, 'Salt Pier');
  await captureState(page, 'detail-submitted');

  await page.getByRole('button', { name: 'All 5 item types' }).click();
  await captureState(page, 'detail-item-types');
  await detail.closeSheet();

  await detail.openShareCard();
  await new SharePage(page).shareImage('card-survey-photo');
  await captureState(page, 'detail-card-preview');
  await detail.closeSheet();

  await page.getByRole('button', { name: 'Photo 1 of 4' }).click();
  await captureState(page, 'detail-photo-viewer');
  await detail.closeSheet();

  await page.getByText('less than the survey before').scrollIntoViewIfNeeded();
  await captureState(page, 'detail-site-history');

  await detail.selectAction('Delete survey');
  await captureState(page, 'detail-delete-confirmation');
});

test('photos unavailable offline', async ({ page, context, account }) => {
  await submitSample(account, buildSampleSurveys().saltPier);
  await new SignInPage(page).signIn(account.email);
  await expect(new SurveysPage(page).getCard('Salt Pier').locator('img')).toBeVisible();
  await context.setOffline(true);
  await openDetail(page, 'Salt Pier');
  await page.getByRole('button', { name: 'Photo 2 of 4' }).scrollIntoViewIfNeeded();
  await captureState(page, 'detail-photos-offline');

  await page.getByRole('button', { name: 'Photo 2 of 4' }).click();
  await captureState(page, 'detail-photo-unavailable');
});

test('unsent surveys', async ({ page, signedInAccount }) => {
  const removeFault = await failSurveyUploads(page);
  await restartWithRecords(page, signedInAccount, buildUnsentRecords());
  const detail = await openDetail(page, 'Karpata');
  await captureState(page, 'detail-draft');
  await detail.navigateBack();

  await openDetail(page, 'Town Pier');
  await captureState(page, 'detail-failed');

  await page.getByRole('button', { name: 'More actions' }).click();
  await captureState(page, 'detail-actions');

  await removeFault();
  await stallPhotoUploads(page);
  await page.getByRole('button', { name: 'Retry sending' }).click();
  await expect(detail.content).toContainText('Photo 3 of 5');
  await captureState(page, 'detail-uploading');
});

test('a queued debris-free survey', async ({ page, context, signedInAccount }) => {
  await restartWithRecords(page, signedInAccount, buildUnsentRecords());
  const detail = await openDetail(page, 'Angel City');
  await context.setOffline(true);
  await detail.content.getByRole('button', { name: 'Retry' }).click();
  await captureState(page, 'detail-queued-debris-free');

  await detail.openShareCard();
  await new SharePage(page).shareImage('card-survey-debris-free');
});

test('a long name and an unknown id', async ({ page, signedInAccount }) => {
  await restartWithRecords(page, signedInAccount, [
    buildSubmittedRecord({ survey: buildExtremeSurvey() }),
  ]);
  const detail = await openDetail(page, 'Washington');
  await captureState(page, 'detail-long-name');

  await detail.openShareCard();
  await new SharePage(page).shareImage('card-survey-long-name');

  await page.goto(`/surveys/${randomUUID()}`);
  await expect(page.getByText('This survey is not here')).toBeVisible();
  await captureState(page, 'detail-not-found');
});
