import type { Locator, Page } from '@playwright/test';

function isOnScreen(frame: Locator) {
  return frame.evaluate(
    (element) =>
      new Promise((resolve) => {
        new IntersectionObserver(([entry]) => resolve(entry?.isIntersecting)).observe(element);
      }),
  );
}

/** Waits until every map on screen has finished drawing. A map off screen does not draw. */
export async function waitForMaps(page: Page) {
  for (const frame of await page.locator('iframe').filter({ visible: true }).all()) {
    if (await isOnScreen(frame)) {
      await frame.contentFrame().locator('#map[aria-busy=false]').waitFor();
    }
  }
}
