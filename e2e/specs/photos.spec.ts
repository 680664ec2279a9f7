import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PhotosCardPage } from '../pages/PhotosCardPage';
import { SurveysPage } from '../pages/SurveysPage';
import { WizardPage } from '../pages/WizardPage';
import { expect, test } from '../support/fixtures';
import type { ServerAccount } from '../support/ServerAccount';

test('acceptance 7: with 9 photos attached, only 1 of 3 more is added and a notice appears', async ({
  page,
  signedInAccount: _,
}) => {
  const wizard = new WizardPage(page);
  const photos = new PhotosCardPage(page);
  await wizard.openNewSurvey();
  await wizard.goToStep('review');
  await photos.pickSamplePhotos(9);
  await expect(photos.thumbnails).toHaveCount(9);

  await photos.pickSamplePhotos(3);

  await expect(page.getByText('Maximum 10 photos', { exact: true })).toBeVisible();
  await expect(page.getByText('10 of 10', { exact: true })).toBeVisible();
  await expect(photos.thumbnails).toHaveCount(10);
});

test.describe('a 4032 × 3024 JPEG with EXIF orientation 6 and a GPS position', () => {
  /** Submits a survey with that JPEG, and returns the bytes that the server stored. */
  async function submitRotatedPhoto(page: Page, account: ServerAccount) {
    const wizard = new WizardPage(page);
    const jpeg = readFileSync(path.join(__dirname, '../samples/photos/rotated-with-gps.jpg'));
    await wizard.openNewSurvey();
    await wizard.fillSurvey({ siteName: 'Salt Pier' });
    await new PhotosCardPage(page).pickFiles([jpeg]);
    await wizard.submitSurvey();
    await new SurveysPage(page).expectStatus('Salt Pier', 'Submitted');

    const [{ id, photoIds }] = await account.listSurveys();
    const { data } = await account.client.GET('/surveys/{id}/photos/{photoId}', {
      params: { path: { id, photoId: photoIds[0] } },
      parseAs: 'arrayBuffer',
    });
    return Buffer.from(data);
  }

  test('reaches the server upright at 1536 × 2048', async ({ page, signedInAccount }) => {
    const storedJpeg = await submitRotatedPhoto(page, signedInAccount);

    const size = await page.evaluate(
      async (bytes) => {
        const { width, height } = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
        return { width, height };
      },
      [...storedJpeg],
    );
    expect(size).toEqual({ width: 1536, height: 2048 });
  });

  test('reaches the server without EXIF metadata', async ({ page, signedInAccount }) => {
    const storedJpeg = await submitRotatedPhoto(page, signedInAccount);

    expect(storedJpeg.includes('Exif')).toBe(false);
  });
});
