import { randomUUID } from 'node:crypto';
import { createSquare } from '../pages/MapPage';
import { SignInPage } from '../pages/SignInPage';
import { WizardPage } from '../pages/WizardPage';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

test('site states without a position', async ({ page, signedInAccount }) => {
  const wizard = new WizardPage(page);
  const { site } = wizard;
  await wizard.openNewSurvey();
  await site.map.expectScale(/km$/);
  await captureState(page, 'site-world-view');

  await site.getButton('Go to my position').click();
  await expect(site.getButton('Settings')).toBeVisible();
  await captureState(page, 'site-location-denied');

  await wizard.closeWizard();
  await site.map.deferLocation();
  await wizard.openNewSurvey();
  await expect(page.getByText('Finding your position…')).toBeVisible();
  await captureState(page, 'site-locating');

  await wizard.goToStep('dive');
  await wizard.tapBack();
  await page.getByText('Choose the environment.').scrollIntoViewIfNeeded();
  await captureState(page, 'site-missing-fields');
});

test('site states while drawing', async ({ page, signedInAccount }) => {
  const wizard = new WizardPage(page);
  const { site } = wizard;
  await site.map.allowLocation();
  await wizard.openNewSurvey();
  await site.map.expectScale('20 m');
  await captureState(page, 'site-located');

  await site.map.drawPoints([
    [-26, 10],
    [11, 16],
    [19, -16],
    [-18, -24],
  ]);
  await site.fillDetails();
  await captureState(page, 'site-drawing');

  await site.map.drawPoints([[25, 6]]);
  await captureState(page, 'site-crossing-edges');

  await site.getButton('Undo').click();
  await site.getButton('Full-screen map').click();
  await site.map.expectScale('20 m');
  await site.map.pointHandles.nth(1).tap();
  await expect(site.getButton('Remove point').last()).toBeVisible();
  await captureState(page, 'site-full-screen-map');

  await site.getButton('Done').click();
  await site.map.reportFailure();
  await expect(site.getButton('Enter by hand')).toBeVisible();
  await captureState(page, 'site-map-failed');
});

test('site states with a large area', async ({ page, signedInAccount }) => {
  const wizard = new WizardPage(page);
  const { site } = wizard;
  await site.map.allowLocation();
  await wizard.openNewSurvey();
  await site.map.expectScale('20 m');
  for (const scaleText of ['50 m', '100 m', '200 m']) {
    await site.map.zoomOneLevel('out', scaleText);
  }
  await site.map.drawPoints(createSquare(300));
  await captureState(page, 'site-area-warning');

  await site.getRadio('Transect').click();
  await site.getField('Length').fill('5000');
  await site.getField('Width').fill('400');
  await captureState(page, 'site-area-out-of-range');
});

test('site states with typed input', async ({ page, signedInAccount }) => {
  const wizard = new WizardPage(page);
  const { site } = wizard;
  await wizard.openNewSurvey();
  await site.getRadio('By hand').click();
  await site.getField('Latitude').fill("10°75.2'N");
  await captureState(page, 'site-invalid-coordinates');

  await site.fillSiteByHand({ name: 'Japanese Gardens', coordinates: '10.1185, 99.8156' });
  await site.getRadio('By hand').scrollIntoViewIfNeeded();
  await captureState(page, 'site-by-hand');

  await site.getRadio('Transect').click();
  await site.getField('Length').fill('50');
  await site.getField('Width').fill('4');
  await captureState(page, 'site-transect');
});

test('site states with past sites', async ({ page, account }) => {
  const wizard = new WizardPage(page);
  const { site } = wizard;
  const pastSites = [
    { siteName: 'Town Pier', environment: 'sand', position: { lat: 12.1497, lng: -68.2784 } },
    { siteName: 'Hilma Hooker', environment: 'wreck', position: { lat: 12.1038, lng: -68.2906 } },
    { siteName: 'Salt Pier', environment: 'reef', position: { lat: 12.0836, lng: -68.2839 } },
  ] as const;
  for (const pastSite of pastSites) {
    await account.createSurvey({ ...pastSite, siteId: randomUUID() });
  }
  await account.updateProfile({ units: 'imperial' });
  await site.map.allowLocation();
  await new SignInPage(page).signIn(account.email);
  await wizard.openNewSurvey();
  await site.getButton('Past sites').click();
  await captureState(page, 'site-past-sites');

  await page.getByRole('dialog').getByRole('button', { name: 'Hilma Hooker' }).click();
  await site.map.expectScale(/ft$/);
  await captureState(page, 'site-repeat-imperial');
});
