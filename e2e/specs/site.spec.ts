import type { Page } from '@playwright/test';
import { createSquare, MapPage } from '../pages/MapPage';
import { SignInPage } from '../pages/SignInPage';
import type { SiteStepPage } from '../pages/SiteStepPage';
import { WizardPage } from '../pages/WizardPage';
import { expect, test } from '../support/fixtures';

const AREA_OF_100_M2 = /^(98|99|100|101|102)\sm²$/;
const WORLD_SCALE = /^[\d,]{5,}\skm$/;

async function openSiteStep(page: Page) {
  const wizard = new WizardPage(page);
  await wizard.openNewSurvey();
  return wizard.site;
}

async function zoomInOnSite({ map }: SiteStepPage) {
  await map.expectScale('20 m');
  await map.zoomOneLevel('in', '10 m');
  await map.zoomOneLevel('in', '5 m');
}

async function openAtDevicePosition(page: Page) {
  await new MapPage(page).allowLocation();
  const site = await openSiteStep(page);
  await zoomInOnSite(site);
  return site;
}

test.beforeEach(({ page, account }) => new SignInPage(page).signIn(account.email));

test('acceptance 2: a square of 10 m by 10 m, drawn offline, shows 100 m²', async ({
  page,
  context,
}) => {
  await new MapPage(page).waitUntilInstalled();
  await context.setOffline(true);
  const site = await openAtDevicePosition(page);

  await site.map.drawPoints(createSquare(10));

  await expect(site.area).toHaveText(AREA_OF_100_M2);
  await expect(site.map.edgeLabels).toHaveText(Array(4).fill(/^(9\.9|10)\sm$/));
  await expect(site.getButton('Country: Bonaire')).toBeVisible();
});

test('acceptance 3: a transect of 50 m by 4 m shows 200 m²', async ({ page }) => {
  const site = await openSiteStep(page);

  await site.getRadio('Transect').tap();
  await site.getField('Length').fill('50');
  await site.getField('Width').fill('4');

  await expect(site.area).toHaveText('200 m²');
});

test('acceptance 12: with location denied, the site is drawn from the world view', async ({
  page,
}) => {
  const site = await openSiteStep(page);
  await expect(page.getByText('Location is off.')).toBeVisible();
  await site.map.expectScale(WORLD_SCALE);

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    await site.map.tapToZoomIn();
  }
  await expect(site.map.pointHandles).toHaveCount(0);
  await site.map.drawPoints(createSquare(50));

  await expect(site.area).toHaveText(/^2,[45]\d\d\sm²$/);
});

test('a 10 m square across the antimeridian is 100 m², and is framed as a small site', async ({
  page,
}) => {
  const site = await openSiteStep(page);
  await site.moveMapToCoordinates('-16.8, 180');
  await zoomInOnSite(site);
  await site.map.drawPoints(createSquare(10));

  await site.getRadio('By hand').tap();
  await site.map.expectScale('2 km');
  await site.getRadio('Draw').tap();

  await site.map.expectScale('5 m');
  await expect(site.area).toHaveText(AREA_OF_100_M2);
  for (const handle of await site.map.pointHandles.all()) {
    await expect(handle).toBeInViewport();
  }
});

test('a position that arrives after the user has zoomed does not move the view', async ({
  page,
}) => {
  const deliverPosition = await new MapPage(page).deferLocation();
  const site = await openSiteStep(page);
  await site.map.expectScale(WORLD_SCALE);
  await site.map.tapToZoomIn();

  await deliverPosition();

  await expect(page.getByText('Tap the map to zoom in on your site.')).toBeVisible();
  await site.map.zoomOneLevel('in', '500 km');
});

test('dragging a point changes the area before the drag ends', async ({ page }) => {
  const site = await openAtDevicePosition(page);
  await site.map.drawPoints(createSquare(10));

  const endDrag = await site.map.startDrag([-5, 5], [-10, 5]);
  await expect(site.area).toHaveText(/^12\d\sm²$/);
  await endDrag();

  await expect(site.map.edgeLabels.first()).toHaveText('15 m');
  await expect(site.map.pointHandles).toHaveCount(4);
});

test('a tap on an edge length inserts a point, and a tap on a point offers to remove it', async ({
  page,
}) => {
  const site = await openAtDevicePosition(page);
  await site.map.drawPoints(createSquare(10));

  await site.map.drawPoints([[0, 5]]);
  await site.map.tapOffset([-5, 5]);
  await site.getButton('Remove point').tap();

  await expect(site.area).toHaveText(/^7[3-7]\sm²$/);
});

test('the transect pin is placed by a tap and moved by a drag', async ({ page }) => {
  const site = await openAtDevicePosition(page);
  const positionText = page.getByText(/° N, .*° W$/);
  await site.getRadio('Transect').tap();
  await site.map.tapOffset([5, 0]);
  const placedText = await positionText.innerText();
  await expect(site.map.pin).toBeVisible();

  const endDrag = await site.map.startDrag([5, 1.5], [-10, 1.5]);
  await endDrag();

  await expect(positionText).not.toHaveText(placedText);
});

test('panning the map does not scroll the form', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  const site = await openAtDevicePosition(page);
  await site.map.drawPoints([[0, 0]]);
  const fieldBox = await site.getField('Site name').boundingBox();
  const handleBox = await site.map.pointHandles.boundingBox();

  const endDrag = await site.map.startDrag([-8, -7], [-8, 2]);
  await endDrag();

  await expect.poll(() => site.map.pointHandles.boundingBox()).not.toEqual(handleBox);
  expect(await site.getField('Site name').boundingBox()).toEqual(fieldBox);
});

test('the map reads nothing at app start, and under 150 KB of tiles for its first view', async ({
  page,
}) => {
  const map = new MapPage(page);
  expect(await map.getAssetReads()).toEqual({ pageReadCount: 0, tileByteCount: 0 });

  await openSiteStep(page);
  await map.expectScale(WORLD_SCALE);

  expect((await map.getAssetReads()).tileByteCount).toBeLessThan(150_000);
});
