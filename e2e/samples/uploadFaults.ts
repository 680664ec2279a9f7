import type { Page } from '@playwright/test';
import { API_URL } from '../support/addresses';

const SURVEY_URL_PATTERN = `${API_URL}/surveys/*`;

/** Answers each survey upload with a 500, and returns the function that removes the fault. */
export async function failSurveyUploads(page: Page, { isStoredFirst = false } = {}) {
  const json = { type: 'server_error', errors: [{ code: 'error', detail: '', attr: null }] };
  await page.route(SURVEY_URL_PATTERN, async (route) => {
    if (isStoredFirst) await route.fetch();
    await route.fulfill({ status: 500, json });
  });
  return () => page.unroute(SURVEY_URL_PATTERN);
}

/** Lets two photo uploads finish, and never answers the following ones. */
export async function stallPhotoUploads(page: Page) {
  let uploadCount = 0;
  await page.route(`${SURVEY_URL_PATTERN}/photos/*`, async (route) => {
    if (route.request().method() !== 'POST' || ++uploadCount <= 2) await route.continue();
  });
}
