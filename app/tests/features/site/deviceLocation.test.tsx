import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import type { SiteDraft } from '../../../src/models/site/siteDraft';
import type { DevicePosition } from '../../../src/types/adapters/system';
import { renderSiteStep } from '../../support/renderSiteStep';
import { BONAIRE, buildSiteDraft, KOH_TAO } from '../../support/siteFactories';

/** Renders the step with location permitted, and the position pending until deliverPosition. */
async function renderWhileLocating(site?: SiteDraft) {
  const adapters = createFakeAdapters();
  let resolvePosition: (position: DevicePosition) => void;
  adapters.location.isPermitted = true;
  adapters.location.position = new Promise((resolve) => (resolvePosition = resolve));
  const deliverPosition = () => act(async () => resolvePosition({ ...KOH_TAO, accuracyM: 8 }));
  return { ...(await renderSiteStep({ adapters, site })), deliverPosition };
}

const pressLocateButton = () =>
  act(async () => fireEvent.press(screen.getByLabelText('Go to my position')));

it('moves the camera to the position', async () => {
  const { deliverPosition, listMessages } = await renderWhileLocating();

  await deliverPosition();

  expect(listMessages('moveCamera').at(-1)).toMatchObject({
    target: { kind: 'bounds', maxZoom: 18 },
  });
});

it('shows the position with its accuracy', async () => {
  const { deliverPosition, listMessages } = await renderWhileLocating();

  await deliverPosition();

  expect(listMessages('setOverlay').at(-1)).toMatchObject({
    overlay: { device: { position: KOH_TAO, accuracyM: 8 } },
  });
});

it('does not change the draft when the position arrives', async () => {
  const { deliverPosition, getSite } = await renderWhileLocating();
  const untouchedSite = getSite();

  await deliverPosition();

  expect(getSite()).toBe(untouchedSite);
});

it('accepts points while the position request is pending', async () => {
  const { addPoints, getSite } = await renderWhileLocating();

  await addPoints([BONAIRE]);

  expect(getSite().polygon).toEqual([BONAIRE]);
});

it('moves neither site nor view when the position arrives after drawing began', async () => {
  const { addPoints, deliverPosition, getSite, listMessages } = await renderWhileLocating();
  await addPoints([BONAIRE]);

  await deliverPosition();

  expect(getSite().polygon).toEqual([BONAIRE]);
  expect(listMessages('moveCamera')).toHaveLength(1);
});

it('keeps the view on the site of a resumed draft', async () => {
  const { deliverPosition, listMessages } = await renderWhileLocating(buildSiteDraft());

  await deliverPosition();

  expect(listMessages('moveCamera')).toMatchObject([
    { target: { positions: buildSiteDraft().polygon } },
  ]);
});

it('times out the position request after 15 s', async () => {
  await renderWhileLocating();
  jest.useFakeTimers();
  await pressLocateButton();

  await act(() => jest.advanceTimersByTimeAsync(15_000));
  jest.useRealTimers();

  expect(screen.getByText(/^No position found/)).toBeOnTheScreen();
});

it('offers Settings when the user asks for a position that is denied', async () => {
  const { adapters } = await renderSiteStep();
  await pressLocateButton();

  fireEvent.press(screen.getByText('Settings'));

  expect(adapters.system.settingsOpenCount).toBe(1);
});
