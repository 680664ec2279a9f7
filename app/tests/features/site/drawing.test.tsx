import { act, fireEvent, screen } from '@testing-library/react-native';
import { offsetPosition } from '../../../src/models/geometry/position';
import { renderSiteStep } from '../../support/renderSiteStep';
import { BONAIRE, buildRectangle, buildSiteDraft } from '../../support/siteFactories';
import { startMapPage } from '../../support/startMapPage';

const SQUARE = buildRectangle(BONAIRE);
const [NORTH_WEST, NORTH_EAST, SOUTH_EAST, SOUTH_WEST] = SQUARE;

const renderSquare = () => renderSiteStep({ site: buildSiteDraft() });

it('keeps every point of taps that arrive between two renders', async () => {
  const { addPoints, getSite } = await renderSiteStep();

  await addPoints(SQUARE);

  expect(getSite().polygon).toEqual(SQUARE);
});

it('stores longitude 178.4 when the map reports 538.4', async () => {
  const { addPoints, getSite } = await renderSiteStep();

  await addPoints([{ lat: -18.2, lng: 538.4 }]);

  expect(getSite().polygon).toEqual([{ lat: -18.2, lng: 178.4 }]);
});

it('shows the area during a drag without storing the point', async () => {
  const { sendMessages, getSite } = await renderSquare();

  await sendMessages({
    type: 'pointDragged',
    index: 1,
    position: offsetPosition(NORTH_EAST, 10, 0),
  });

  expect(screen.getByText('150 m²')).toBeOnTheScreen();
  expect(getSite().polygon).toEqual(SQUARE);
});

it('removes the selected point', async () => {
  const { sendMessages, getSite } = await renderSquare();
  await sendMessages({ type: 'pointSelected', index: 1 });

  fireEvent.press(screen.getByText('Remove point'));

  expect(getSite().polygon).toEqual([NORTH_WEST, SOUTH_EAST, SOUTH_WEST]);
});

it('undoes one edit at a time, including a clear', async () => {
  const { addPoints, getSite } = await renderSiteStep();
  await addPoints(SQUARE);
  fireEvent.press(screen.getByLabelText('Clear all points'));

  fireEvent.press(screen.getByLabelText('Undo'));
  fireEvent.press(screen.getByLabelText('Undo'));

  expect(getSite().polygon).toEqual([NORTH_WEST, NORTH_EAST, SOUTH_EAST]);
});

it('adds no point beyond 200', async () => {
  const polygon = Array.from({ length: 200 }, (_, index) => offsetPosition(BONAIRE, index, 0));
  const { addPoints, getSite } = await renderSiteStep({ site: buildSiteDraft({ polygon }) });

  await addPoints([NORTH_WEST]);

  expect(getSite().polygon).toHaveLength(200);
  expect(screen.getByText('This outline cannot take more points.')).toBeOnTheScreen();
});

it.each([
  [/The outline crosses itself/, [NORTH_WEST, NORTH_EAST, SOUTH_WEST, SOUTH_EAST]],
  [/That is over 50,000 m²/, buildRectangle(BONAIRE, 300)],
  [/must be between 1 m² and 1,000,000 m²/, buildRectangle(BONAIRE, 1100)],
])('shows the notice %s', async (expectedText, points) => {
  const { addPoints } = await renderSiteStep();

  await addPoints(points);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('after the renderer is terminated', () => {
  it('offers entry by hand, filled from what was drawn', async () => {
    const { adapters } = await renderSquare();
    act(() => adapters.htmlView.getProps().onTerminate());

    fireEvent.press(screen.getByText('Enter by hand'));

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('12.0834');
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('100');
  });

  it('draws the same polygon on a new page after a retry', async () => {
    const { adapters } = await renderSquare();
    act(() => adapters.htmlView.getProps().onTerminate());
    adapters.htmlView.postedMessages.length = 0;

    fireEvent.press(screen.getByText('Try again'));
    const { listMessages } = await startMapPage(adapters.htmlView);

    expect(listMessages('setOverlay')).toMatchObject([{ overlay: { polygon: SQUARE } }]);
  });

  it('offers entry by hand again when the retry times out', async () => {
    const { adapters, getSite } = await renderSquare();
    act(() => adapters.htmlView.getProps().onTerminate());
    jest.useFakeTimers();
    fireEvent.press(screen.getByText('Try again'));
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    jest.useRealTimers();

    fireEvent.press(screen.getByText('Enter by hand'));

    expect(getSite().geometryType).toBe('manual');
  });

  it('returns to the last view after a retry', async () => {
    const camera = { center: BONAIRE, zoom: 17 };
    const { adapters, sendMessages } = await renderSiteStep();
    await sendMessages({ type: 'cameraMoved', camera });
    act(() => adapters.htmlView.getProps().onTerminate());

    fireEvent.press(screen.getByText('Try again'));
    const { listMessages } = await startMapPage(adapters.htmlView);

    expect(listMessages('moveCamera').at(-1)).toMatchObject({ target: { camera } });
  });
});
