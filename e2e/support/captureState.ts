import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { LOCAL_DIRECTORY } from '../../dev/scripts/paths';
import { findAxeViolations, findClippedTexts, findSmallControls } from './layoutAudit';
import { updatePreviewDevice } from './previewDevice';
import { waitForMaps } from './waitForMaps';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const RELAYOUT_DELAY_MS = 400;

// French has the longest texts.
const VARIANTS = [
  {
    name: 'light',
    colorScheme: 'light',
    viewport: REGULAR_VIEWPORT,
    languageTag: null,
    fontScale: 1,
  },
  {
    name: 'dark',
    colorScheme: 'dark',
    viewport: REGULAR_VIEWPORT,
    languageTag: null,
    fontScale: 1,
  },
  {
    name: 'small-french',
    colorScheme: 'light',
    viewport: SMALL_VIEWPORT,
    languageTag: 'fr-FR',
    fontScale: 1,
  },
  {
    name: 'large-text',
    colorScheme: 'light',
    viewport: SMALL_VIEWPORT,
    languageTag: null,
    fontScale: 2,
  },
] as const;

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]) {
  const { colorScheme, viewport, languageTag, fontScale } = variant;
  await updatePreviewDevice(page, { languageTag, fontScale });
  await page.emulateMedia({ colorScheme });
  // A phone reports a new font scale as a change of dimensions, so always cause one.
  await page.setViewportSize({ ...viewport, height: viewport.height + 1 });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(viewport);
  await page.waitForTimeout(RELAYOUT_DELAY_MS);
  await waitForMaps(page);
}

/** Writes the current screen as a PNG in each variant, and audits its layout and accessibility. */
export async function captureState(page: Page, stateName: string) {
  // Removes the hover highlight, which a phone does not have.
  await page.mouse.move(0, 0);
  for (const variant of VARIANTS) {
    const fileName = `${stateName}.${variant.name}.png`;
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(LOCAL_DIRECTORY, 'screenshots', fileName) });

    expect.soft(await findSmallControls(page), `small controls in ${fileName}`).toEqual([]);
    expect.soft(await findClippedTexts(page), `clipped texts in ${fileName}`).toEqual([]);
    if (variant.viewport === REGULAR_VIEWPORT) {
      expect.soft(await findAxeViolations(page), `axe violations in ${fileName}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS[0]);
}
