import type { Page } from '@playwright/test';
import { ImpactPage } from '../pages/ImpactPage';
import { MapPage } from '../pages/MapPage';
import { SharePage } from '../pages/SharePage';
import { SignInPage } from '../pages/SignInPage';
import { buildUnsentRecords } from '../samples/sampleRecords';
import { buildSampleSurveys } from '../samples/sampleSurveys';
import { restartWithRecords, submitSample } from '../samples/storeSamples';
import { failSurveyUploads } from '../samples/uploadFaults';
import { API_URL } from '../support/addresses';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

const IMPACT_URL = `${API_URL}/impact`;

async function openImpact(page: Page, expectedText: string) {
  await new ImpactPage(page).openTab();
  await expect(page.getByText(expectedText)).toBeVisible();
}

test('without totals', async ({ page, context, account }) => {
  await new SignInPage(page).signIn(account.email);
  await context.setOffline(true);
  await openImpact(page, 'No signal out here');
  await captureState(page, 'impact-offline-no-cache');

  await page.route(IMPACT_URL, (route) => route.abort());
  await context.setOffline(false);
  await expect(page.getByText('Your totals did not load')).toBeVisible();
  await captureState(page, 'impact-error');

  await page.route(IMPACT_URL, () => {});
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureState(page, 'impact-loading');
});

test('zero totals, then only a debris-free survey', async ({ page, signedInAccount }) => {
  await openImpact(page, 'Your first dive starts the count');
  await captureState(page, 'impact-zero');

  await submitSample(signedInAccount, buildSampleSurveys().angelCity);
  await new ImpactPage(page).openShareCard();
  await new SharePage(page).shareImage('card-impact-debris-free');
});

test('filled', async ({ page, account }) => {
  for (const survey of Object.values(buildSampleSurveys())) await submitSample(account, survey);
  await new SignInPage(page).signIn(account.email);
  await openImpact(page, 'Items per month');
  await captureState(page, 'impact-filled');

  await page.getByText('Your most found').evaluate((title) => title.scrollIntoView());
  await captureState(page, 'impact-most-found');

  await page.getByText('Items per month').evaluate((title) => title.scrollIntoView());
  await new MapPage(page).expectScale(/\d/);
  await captureState(page, 'impact-months-and-sites');

  await new ImpactPage(page).openShareCard();
  await captureState(page, 'impact-card-preview');
  await new SharePage(page).shareImage('card-impact');
});

test('waiting surveys and stored totals', async ({ page, context, signedInAccount }) => {
  await submitSample(signedInAccount, buildSampleSurveys().playaPiskado);
  await failSurveyUploads(page);
  await restartWithRecords(page, signedInAccount, buildUnsentRecords());
  await openImpact(page, 'Up to date');
  await captureState(page, 'impact-waiting');

  await page.route(IMPACT_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('We could not update your totals')).toBeVisible();
  await captureState(page, 'impact-update-failed');

  await context.setOffline(true);
  await captureState(page, 'impact-offline');
});

test('a long name and very large totals', async ({ page, account }) => {
  const displayName =
    'Maria-Magdalena Wolfeschlegelsteinhausen and the Wednesday Morning Wreck Divers of Western Maluku';
  await account.updateProfile({ displayName, units: 'imperial' });
  const { byMaterial } = await account.getImpact();
  const json = {
    userTotals: {
      surveys: 2000,
      items: 12_345_678,
      kg: 480_000,
      areaM2: 98_000_000,
      debrisFree: 214,
      wildlife: 1305,
    },
    byMaterial: { ...byMaterial, plastic: 8_000_000, fishing_gear: 4_000_000, rubber: 345_678 },
    globalTotals: { surveys: 1_000_000, items: 402_117_950, kg: 31_480_000 },
  };
  await page.route(IMPACT_URL, async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
  await new SignInPage(page).signIn(account.email);
  await openImpact(page, 'Up to date');
  await captureState(page, 'impact-large-totals');

  await new ImpactPage(page).openShareCard();
  await new SharePage(page).shareImage('card-impact-large-totals');
});
