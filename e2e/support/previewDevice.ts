import type { Page } from '@playwright/test';
import type { PreviewDevice } from '../../dev/preview/previewDevice';

/** Changes simulated device conditions, as a visit to the phone's Settings app would. */
export async function updatePreviewDevice(page: Page, changes: Partial<PreviewDevice>) {
  await page.evaluate((deviceChanges) => {
    const device = JSON.parse(localStorage.getItem('previewDevice') ?? '{}');
    localStorage.setItem('previewDevice', JSON.stringify({ ...device, ...deviceChanges }));
    document.dispatchEvent(new Event('visibilitychange'));
  }, changes);
}
