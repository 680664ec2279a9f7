import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { SitesMap } from '../../../src/features/map/SitesMap';
import { SurveyMap } from '../../../src/features/map/SurveyMap';
import { renderWithProviders } from '../../support/renderWithProviders';
import { BONAIRE, buildRectangle, KOH_TAO } from '../../support/siteFactories';
import { startMapPage } from '../../support/startMapPage';

const SITE = { siteName: 'Salt Pier', position: BONAIRE, polygon: [] };
const FAILURE_TEXT = 'The map could not open.';

async function renderMap(element = <SurveyMap site={SITE} />) {
  const { adapters } = await renderWithProviders(<></>);
  await screen.rerenderAsync(element);
  return { adapters, ...(await startMapPage(adapters.htmlView)) };
}

it('shows a survey without a polygon as a pin', async () => {
  const { listMessages } = await renderMap();

  expect(listMessages('setOverlay')).toMatchObject([{ overlay: { tool: 'none', pin: BONAIRE } }]);
});

it('shows the polygon of a drawn survey', async () => {
  const polygon = buildRectangle(BONAIRE);

  const { listMessages } = await renderMap(<SurveyMap site={{ ...SITE, polygon }} />);

  expect(listMessages('setOverlay')).toMatchObject([{ overlay: { polygon, pin: null } }]);
});

it('frames all sites of a sites map', async () => {
  const { listMessages } = await renderMap(
    <SitesMap sites={[SITE, { siteName: 'Twins', position: KOH_TAO }]} />,
  );

  expect(listMessages('moveCamera')).toMatchObject([{ target: { positions: [BONAIRE, KOH_TAO] } }]);
});

it('opens full screen on a tap', async () => {
  await renderMap();

  await act(async () => fireEvent.press(screen.getByLabelText('Full-screen map')));

  expect(screen.getByText('12.0834° N, 68.2837° W')).toBeOnTheScreen();
});

it('responds to a tile read with that range in base64', async () => {
  const { adapters, sendMessages, listMessages } = await renderMap();
  adapters.mapAssets.tileArchive = Uint8Array.of(9, 0, 128, 255, 9);

  await sendMessages({ type: 'readTileBytes', requestId: 7, offset: 1, length: 3 });

  expect(listMessages('tileBytes')).toEqual([{ type: 'tileBytes', requestId: 7, base64: 'AID/' }]);
});

it('fails when a tile read is rejected', async () => {
  const { adapters, sendMessages } = await renderMap();
  jest.spyOn(adapters.mapAssets, 'readTileBytes').mockRejectedValue(new Error('ENOSPC'));

  await sendMessages({ type: 'readTileBytes', requestId: 0, offset: 0, length: 1 });

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});

it('fails when the page asset is unreadable', async () => {
  const adapters = createFakeAdapters();
  adapters.mapAssets.pageHtml = null;
  await renderWithProviders(<></>, { adapters });

  await screen.rerenderAsync(<SurveyMap site={SITE} />);

  expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
});

it('draws the site on a new page after the renderer is terminated', async () => {
  const { adapters } = await renderMap();
  adapters.htmlView.postedMessages.length = 0;

  await act(async () => adapters.htmlView.getProps().onTerminate());
  const { listMessages } = await startMapPage(adapters.htmlView);

  expect(listMessages('setOverlay')).toMatchObject([{ overlay: { pin: BONAIRE } }]);
});

it('fails when the renderer is terminated for the sixth time', async () => {
  const { adapters } = await renderMap();

  for (let terminationCount = 0; terminationCount < 6; terminationCount += 1) {
    await act(async () => adapters.htmlView.getProps().onTerminate());
  }

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});

async function renderMapUntilTimeout() {
  const { adapters } = await renderWithProviders(<></>);
  jest.useFakeTimers();
  screen.rerender(<SurveyMap site={SITE} />);

  await act(() => jest.advanceTimersByTimeAsync(20_000));
  jest.useRealTimers();
  return adapters.htmlView;
}

it('shows a timeout message when the page has not rendered after 20 s', async () => {
  await renderMapUntilTimeout();

  expect(screen.getByText('The map is slow to open.')).toBeOnTheScreen();
});

it('still shows a page that renders after the timeout', async () => {
  await startMapPage(await renderMapUntilTimeout());

  expect(screen.queryByText(/The map/)).toBeNull();
});
