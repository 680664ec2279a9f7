import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WildlifeForm } from '../../../src/features/wildlife/WildlifeForm';
import { createWildlifeRecord } from '../../../src/models/wildlife/wildlifeChanges';
import { renderInWizard } from '../../support/renderInWizard';
import { buildDraft } from '../../support/surveyFactories';

const TARPON = {
  id: 7932,
  commonName: 'Tarpon',
  scientificName: 'Megalops atlanticus',
  taxonGroup: 'bony_fish',
};
const DUGONG = {
  id: 29137,
  commonName: 'Dugong',
  scientificName: 'Dugong dugon',
  taxonGroup: 'marine_mammal',
};
const INJURED_CRAB = {
  ...createWildlifeRecord('crab-id'),
  speciesName: 'Red crab',
  outcome: 'injured',
};

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function typeSpecies(text: string) {
  fireEvent.changeText(screen.getByLabelText('Species'), text);
}

describe('adding an animal', () => {
  async function openAnimalSheet(options = {}) {
    const context = await renderInWizard(<WildlifeForm />, options);
    pressButton('Add an animal');
    return context;
  }

  it('stores the taxonId of a result from the server', async () => {
    const { server, getDraft } = await openAnimalSheet();
    server.stubResponse('GET /taxa', () => Response.json([TARPON]));

    typeSpecies('tarp');
    await selectOption(/Tarpon/);
    pressButton('Add animal');

    expect(getDraft().wildlifeRecords).toMatchObject([{ taxonId: 7932, speciesName: 'Tarpon' }]);
  });

  it('finds a shortlisted taxon offline', async () => {
    await openAnimalSheet({ isOnline: false });

    typeSpecies('HAWKSBILL ');

    expect(screen.getByText('Eretmochelys imbricata')).toBeOnTheScreen();
  });

  it('stores typed text unchanged, with a null taxonId', async () => {
    const { getDraft } = await openAnimalSheet({ isOnline: false });

    typeSpecies(' Blue $t(common.back) {{total}} ');
    await selectOption(/as typed/);
    pressButton('Add animal');

    expect(getDraft().wildlifeRecords).toMatchObject([
      { taxonId: null, speciesName: 'Blue $t(common.back) {{total}}' },
    ]);
  });

  it('shows a notice when the taxon request fails', async () => {
    const { server } = await openAnimalSheet();
    server.addFault({ kind: 'serverError' });

    typeSpecies('tarp');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('keeps newer results when an older response arrives late', async () => {
    const { server } = await openAnimalSheet();
    let sendSlowResponse;
    server.stubResponse('GET /taxa', () => new Promise((resolve) => (sendSlowResponse = resolve)));
    typeSpecies('tarp');
    await waitFor(() => expect(sendSlowResponse).toBeDefined());
    server.stubResponse('GET /taxa', () => Response.json([DUGONG]));
    typeSpecies('dugon');
    await screen.findByText('Dugong dugon');

    sendSlowResponse(Response.json([TARPON]));
    await act(() => fetch(`${server.url}/impact`));

    expect(screen.queryByText('Tarpon')).toBeNull();
  });

  it('keeps the typed species when the sheet is closed and reopened', async () => {
    await openAnimalSheet({ isOnline: false });
    typeSpecies('Blue tang');

    pressButton('Close');
    pressButton('Add an animal');

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Blue tang');
  });
});

describe('editing an animal', () => {
  async function openCrabRecord() {
    const draft = buildDraft({ wildlifeRecords: [INJURED_CRAB] });
    const context = await renderInWizard(<WildlifeForm />, { draft });
    pressButton(/1 × Red crab/);
    return context;
  }

  it('replaces the record', async () => {
    const { getDraft } = await openCrabRecord();

    pressButton('One more: How many');
    pressButton('Save');

    expect(getDraft().wildlifeRecords).toEqual([{ ...INJURED_CRAB, count: 2 }]);
  });

  it('keeps the edit when the sheet is closed', async () => {
    const { getDraft } = await openCrabRecord();

    pressButton('One more: How many');
    pressButton('Close');

    expect(getDraft().wildlifeRecords).toEqual([{ ...INJURED_CRAB, count: 2 }]);
  });

  it('drops the outcome of a dead animal', async () => {
    const { getDraft } = await openCrabRecord();

    await selectOption('Dead');
    pressButton('Save');

    expect(getDraft().wildlifeRecords).toMatchObject([{ status: 'dead', outcome: null }]);
  });

  it('removes the record', async () => {
    const { getDraft } = await openCrabRecord();

    pressButton('Remove animal');

    expect(getDraft().wildlifeRecords).toEqual([]);
  });
});

it('shows a species name with translation syntax as plain text', async () => {
  const wildlifeRecords = [{ ...INJURED_CRAB, speciesName: '$t(common.back) {{total}}' }];

  await renderInWizard(<WildlifeForm />, { draft: buildDraft({ wildlifeRecords }) });

  expect(screen.getByText('1 × $t(common.back) {{total}}')).toBeOnTheScreen();
});

it('offers no Add button at 50 records', async () => {
  const wildlifeRecords = Array.from({ length: 50 }, (_, index) => ({
    ...INJURED_CRAB,
    id: `${index}`,
  }));

  await renderInWizard(<WildlifeForm />, { draft: buildDraft({ wildlifeRecords }) });

  expect(screen.queryByText('Add an animal')).toBeNull();
});
