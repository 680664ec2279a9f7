import { PhotosCardPage } from '../pages/PhotosCardPage';
import { WizardPage } from '../pages/WizardPage';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { updatePreviewDevice } from '../support/previewDevice';

test('Photos', async ({ page, signedInAccount: _ }) => {
  const wizard = new WizardPage(page);
  const photos = new PhotosCardPage(page);
  await wizard.openNewSurvey();
  await wizard.fillSurvey();
  await captureState(page, 'photos-none');

  await updatePreviewDevice(page, { isCameraDenied: true });
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureState(page, 'photos-permission-denied');

  await photos.pickSamplePhotos(4);
  await photos.pickFiles([Buffer.from('not an image')]);
  await page.getByText('could not be opened as a photo').waitFor();
  await captureState(page, 'photos-unreadable-file');

  await photos.pickSamplePhotos(7);
  await expect(photos.thumbnails).toHaveCount(10);
  await captureState(page, 'photos-limit');

  await photos.thumbnails.first().click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await captureState(page, 'photos-removal');

  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  // The stand-in decoder then never finishes.
  await page.evaluate(() => (window.createImageBitmap = () => new Promise(() => {})));
  await photos.pickSamplePhotos(1);
  await page.getByText('Preparing 1 photo…').waitFor();
  await captureState(page, 'photos-processing');
});
