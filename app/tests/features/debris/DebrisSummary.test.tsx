import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { DebrisSummary } from '../../../src/features/debris/DebrisSummary';
import { renderInWizard } from '../../support/renderInWizard';

async function typeWeight(text: string, decimalSeparator = '.') {
  const adapters = createFakeAdapters();
  adapters.system.locales[0].decimalSeparator = decimalSeparator;
  const wizard = await renderInWizard(<DebrisSummary />, { adapters });
  fireEvent.press(screen.getByText(/Edit weight/));
  fireEvent.changeText(screen.getByDisplayValue('2.5'), text);
  return wizard;
}

it('reads a decimal comma where the point is the decimal separator', async () => {
  await typeWeight('6,4');

  expect(screen.getByText('6.4 kg · Edit weight')).toBeOnTheScreen();
});

it('reads "1,250" as 1.25 kg where the comma is the decimal separator', async () => {
  await typeWeight('1,250', ',');

  expect(screen.getByText('1.25 kg · Edit weight')).toBeOnTheScreen();
});

it('offers 1250 or 1.25 for "1,250" where the point is the decimal separator', async () => {
  await typeWeight('1,250');

  expect(screen.getByText('Did you mean 1250 or 1.25? Type it that way.')).toBeOnTheScreen();
});

it('flags an invalid weight after its sheet is closed', async () => {
  await typeWeight('heavy');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Check the weight')).toBeOnTheScreen();
});

it('stores that the weight is estimated', async () => {
  const { getDraft } = await typeWeight('6');

  fireEvent.press(screen.getByRole('radio', { name: 'Estimated' }));

  expect(getDraft().debris.weightEstimated).toBe(true);
});
