import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { validateSite } from '../../../src/models/site/validateSite';
import { renderSiteStep } from '../../support/renderSiteStep';
import { BONAIRE, buildSiteDraft, KOH_TAO } from '../../support/siteFactories';
import { buildSubmittedRecord, buildSurveyRequest } from '../../support/surveyFactories';

describe('entry by hand', () => {
  beforeEach(() => renderSiteStep({ site: buildSiteDraft({ geometryType: 'manual' }) }));

  it('accepts 16.8° S, 179.9° W without a minus key', async () => {
    await userEvent.type(screen.getByLabelText('Latitude'), '16.8');
    fireEvent.press(screen.getByText('S'));
    await userEvent.type(screen.getByLabelText('Longitude'), '179.9');
    fireEvent.press(screen.getByText('W'));

    expect(screen.getByText('16.8000° S, 179.9000° W')).toBeOnTheScreen();
  });

  it('fills both fields from a pair pasted into either', () => {
    fireEvent.changeText(screen.getByLabelText('Longitude'), "12°05.004'N 68°17.022'W");

    expect(screen.getByText('12.0834° N, 68.2837° W')).toBeOnTheScreen();
  });

  it('splits a typed pair only on blur', async () => {
    await userEvent.type(screen.getByLabelText('Latitude'), '12.0834, -68.2837');

    expect(screen.getByText('12.0834° N, 68.2837° W')).toBeOnTheScreen();
  });

  it('keeps a hemisphere that is tapped before a typed pair is split', async () => {
    await userEvent.type(screen.getByLabelText('Latitude'), '8.27, 115.59', { skipBlur: true });
    fireEvent.press(screen.getByText('S'));

    fireEvent(screen.getByLabelText('Latitude'), 'blur');

    expect(screen.getByText('8.2700° S, 115.5900° E')).toBeOnTheScreen();
  });

  it('shows the range error for swapped coordinates', () => {
    fireEvent.changeText(screen.getByLabelText('Latitude'), '99.8156, 10.1185');

    expect(screen.getByText(/Latitude goes up to 90°/)).toBeOnTheScreen();
  });
});

it('keeps a picked country when the site moves', async () => {
  const { adapters, addPoints } = await renderSiteStep();
  fireEvent.press(screen.getByLabelText('Country: Choose'));
  act(() => adapters.optionPicker.getProps().onSelect('CW'));

  await addPoints([BONAIRE]);

  expect(screen.getByLabelText('Country: Curaçao')).toBeOnTheScreen();
});

describe('past sites', () => {
  const buildRecord = (siteName: string) =>
    buildSubmittedRecord({
      survey: buildSurveyRequest({ siteId: siteName, siteName, position: BONAIRE }),
    });

  async function openPastSites(siteNames: string[]) {
    const siteStep = await renderSiteStep({ records: siteNames.map(buildRecord) });
    fireEvent.press(await screen.findByText('Past sites'));
    return siteStep;
  }

  it('are not offered before the first survey', async () => {
    await renderSiteStep();

    expect(screen.queryByText('Past sites')).toBeNull();
  });

  it('fill the whole step with one tap, and keep the siteId', async () => {
    const { getSite } = await openPastSites(['Town Pier']);

    fireEvent.press(screen.getByText('Town Pier'));

    expect(validateSite(getSite(), '.')).toMatchObject({
      value: {
        siteId: 'Town Pier',
        siteName: 'Town Pier',
        country: 'BQ',
        environment: 'reef',
        areaM2: 200,
      },
    });
  });

  it('become a new site when moved far away', async () => {
    const { sendMessages } = await openPastSites(['Town Pier']);
    fireEvent.press(screen.getByText('Town Pier'));

    await sendMessages({ type: 'pinPlaced', position: KOH_TAO });

    expect(screen.getByText(/km from Town Pier, so this is a new site/)).toBeOnTheScreen();
  });

  it('are searched ignoring case and accents', async () => {
    await openPastSites(['Île Plate', 'A', 'B', 'C', 'D', 'E', 'F', 'Town Pier']);

    fireEvent.changeText(screen.getByLabelText('Search your sites'), 'ile');

    expect(screen.getByText('Île Plate')).toBeOnTheScreen();
    expect(screen.queryByText('Town Pier')).toBeNull();
  });
});
