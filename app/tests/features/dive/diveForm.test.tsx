import { act, fireEvent, screen } from '@testing-library/react-native';
import { DepthCard } from '../../../src/features/dive/DepthCard';
import { EffortSummary } from '../../../src/features/dive/EffortSummary';
import { TimeCard } from '../../../src/features/dive/TimeCard';
import { renderInWizard } from '../../support/renderInWizard';
import { buildDraft } from '../../support/surveyFactories';

const DEPTH_ORDER_MESSAGE = 'This cannot be deeper than the deepest point.';

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

it.each([
  [/^Date/, { date: '2027-01-03', startTime: '09:30' }],
  [/^Start time/, { date: '2027-01-08', startTime: '23:05' }],
])('stores only its own part of the selection for the picker %s', async (name, expectedDive) => {
  const { adapters, getDraft } = await renderInWizard(<TimeCard />);
  fireEvent.press(screen.getByRole('button', { name }));

  act(() => adapters.dateTimePicker.getProps().onSelect(new Date(2027, 0, 3, 23, 5)));

  expect(getDraft().dive).toMatchObject(expectedDive);
});

it('shows a range error while the duration is typed', async () => {
  await renderInWizard(<TimeCard />);

  typeText('Time underwater', '601');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 600.');
});

it('shows no error for an empty field on the first visit', async () => {
  await renderInWizard(<TimeCard />, { draft: buildDraft({ step: 'dive' }) });

  typeText('Time underwater', '');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('defers the depth order error until the maximum depth loses focus', async () => {
  await renderInWizard(<DepthCard />);
  fireEvent(screen.getByLabelText('Deepest'), 'focus');
  typeText('Deepest', '1');
  expect(screen.queryByText(DEPTH_ORDER_MESSAGE)).toBeNull();

  fireEvent(screen.getByLabelText('Deepest'), 'blur');

  expect(screen.getByText(DEPTH_ORDER_MESSAGE)).toBeOnTheScreen();
});

it.each([
  [1, '45', '45 min'],
  [2, '60', '2 h'],
  [12, '52', '10 h 24 min'],
])(
  'shows the effort of %d participants for %s minutes as %s',
  async (participants, durationText, expectedText) => {
    const dive = { ...buildDraft().dive, participants, durationText };

    await renderInWizard(<EffortSummary />, { draft: buildDraft({ dive }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
