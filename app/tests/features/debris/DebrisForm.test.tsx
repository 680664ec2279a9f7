import { fireEvent, screen } from '@testing-library/react-native';
import { DebrisForm } from '../../../src/features/debris/DebrisForm';
import { EMPTY_DEBRIS } from '../../../src/models/draft/debrisChanges';
import type { DebrisDraft } from '../../../src/models/draft/draft';
import { renderInWizard } from '../../support/renderInWizard';
import { buildDraft, buildQueuedRecord, buildSurveyRequest } from '../../support/surveyFactories';

const KETTLE = { id: 'kettle', label: 'Kettle', count: 1 };

const pressText = (text: string) => fireEvent.press(screen.getByText(text));
const pressLabel = (label: string) => fireEvent.press(screen.getByLabelText(label));
const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const turnOnDebrisFree = () =>
  fireEvent(screen.getByLabelText('No debris found'), 'valueChange', true);
const listRowLabels = () =>
  screen
    .queryAllByLabelText(/^One more: /)
    .map(({ props }) => props.accessibilityLabel.replace('One more: ', ''));

function renderForm(debris: Partial<DebrisDraft> = {}) {
  return renderInWizard(<DebrisForm />, {
    draft: buildDraft({ debris: { ...EMPTY_DEBRIS, ...debris } }),
  });
}

describe('the item list', () => {
  it('opens on the common types, followed by those that the user has logged', async () => {
    const survey = buildSurveyRequest({
      debrisCounts: [{ itemTypeId: 'tyre', count: 1, otherLabel: null }],
    });

    await renderInWizard(<DebrisForm />, {
      records: [buildQueuedRecord({ survey })],
      isOnline: false,
    });

    expect(listRowLabels().slice(12)).toEqual(['Tyre']);
  });

  it("shows a group's types under a chip with its running count", async () => {
    await renderForm({ itemCounts: { pallet: 2, timber: 1, straw: 9 } });

    pressText('Wood · 3');

    expect(listRowLabels()).toEqual([
      'Plank or beam (over 50 cm)',
      'Pallet',
      'Worked wood piece (2.5–50 cm)',
    ]);
  });

  it('keeps the order of the counted rows while their counts change', async () => {
    await renderForm({ itemCounts: { straw: 1, tyre: 2 } });
    pressText('Counted · 3');

    pressLabel('One less: Tyre');
    pressLabel('One less: Tyre');

    expect(listRowLabels()).toEqual(['Tyre', 'Straw']);
  });

  it('searches every group, whichever chip is selected', async () => {
    await renderForm();
    pressText('Wood');

    typeText('Search items', 'Diaper');

    expect(listRowLabels()).toEqual(['Nappy']);
  });
});

describe('free-text items', () => {
  it('adds the text of a search without a match', async () => {
    const { getDraft } = await renderForm({ otherItems: [KETTLE] });
    typeText('Search items', ' Umbrella ');

    pressText('Add something else');
    pressText('Add item');

    expect(getDraft().debris.otherItems).toMatchObject([KETTLE, { label: 'Umbrella', count: 1 }]);
  });

  it('rejects a label that differs from another only in case', async () => {
    const { getDraft } = await renderForm({ otherItems: [KETTLE] });
    pressText('Add something else');

    typeText('What is it?', 'kettle');
    pressText('Add item');

    expect(screen.getByText('An item with this name is already on your list.')).toBeOnTheScreen();
    expect(getDraft().debris.otherItems).toEqual([KETTLE]);
  });

  it('keeps a typed label when the sheet is closed and reopened', async () => {
    await renderForm();
    pressText('Add something else');
    typeText('What is it?', 'Umbrella');

    pressLabel('Close');
    pressText('Add something else');

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Umbrella');
  });

  it('keeps a new name when the sheet is closed', async () => {
    const { getDraft } = await renderForm({ otherItems: [KETTLE] });
    pressLabel('Rename or remove: Kettle');

    typeText('What is it?', 'Teapot');
    pressLabel('Close');

    expect(getDraft().debris.otherItems).toEqual([{ ...KETTLE, label: 'Teapot' }]);
  });

  it('renames an item', async () => {
    const { getDraft } = await renderForm({ otherItems: [KETTLE] });
    pressLabel('Rename or remove: Kettle');

    typeText('What is it?', 'Teapot');
    pressText('Save');

    expect(getDraft().debris.otherItems).toEqual([{ ...KETTLE, label: 'Teapot' }]);
  });

  it('removes an item', async () => {
    const { getDraft } = await renderForm({ otherItems: [KETTLE] });
    pressLabel('Rename or remove: Kettle');

    pressText('Remove this item');

    expect(getDraft().debris.otherItems).toEqual([]);
  });
});

describe('the debris-free switch', () => {
  const input = {
    itemCounts: { straw: 4 },
    otherItems: [KETTLE],
    totalWeight: { text: '2', units: 'metric' as const },
  };

  it('needs no confirmation while nothing is entered', async () => {
    const { getDraft } = await renderForm();

    turnOnDebrisFree();

    expect(getDraft().debris.debrisFree).toBe(true);
  });

  it('clears counts and weight after the confirmation', async () => {
    const { getDraft } = await renderForm(input);

    turnOnDebrisFree();
    pressText('Clear and continue');

    expect(getDraft().debris).toEqual({ ...EMPTY_DEBRIS, debrisFree: true });
  });

  it('keeps counts and weight when the confirmation is cancelled', async () => {
    const { getDraft } = await renderForm(input);

    turnOnDebrisFree();
    pressText('Cancel');

    expect(getDraft().debris).toMatchObject({ ...input, debrisFree: false });
  });
});
