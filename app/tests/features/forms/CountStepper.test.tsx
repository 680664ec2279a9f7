import { fireEvent, screen } from '@testing-library/react-native';
import type { CountProps } from '../../../src/features/forms/CountSheet';
import { CountStepper } from '../../../src/features/forms/CountStepper';
import { renderWithProviders } from '../../support/renderWithProviders';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const pressKeys = (...names: string[]) => names.forEach((name) => fireEvent.press(getButton(name)));

async function openKeypad(props: Partial<CountProps> = {}) {
  const onChange = jest.fn();
  await renderWithProviders(
    <CountStepper
      label="Cans"
      value={37}
      min={1}
      max={500}
      canAdd
      onChange={onChange}
      {...props}
    />,
  );
  fireEvent.press(getButton(/Type a number/));
  return onChange;
}

it.each([
  ['replaces the count with Set', ['1', '2', 'Set'], 12],
  ['adds to the count with Add', ['1', '2', 'Add'], 49],
  ['removes the last digit', ['1', '2', 'Delete the last digit', '5', 'Set'], 15],
  ['removes every digit with Clear', ['1', '2', 'Clear', '5', 'Set'], 5],
])('%s', async (_description, keys, expectedCount) => {
  const onChange = await openKeypad();

  pressKeys(...keys);

  expect(onChange.mock.calls).toEqual([[expectedCount]]);
});

it('keeps the count when the keypad is closed', async () => {
  const onChange = await openKeypad();

  pressKeys('9', 'Close');

  expect(onChange).not.toHaveBeenCalled();
});

it('disables Set until a digit is typed', async () => {
  await openKeypad();

  expect(getButton('Set')).toBeDisabled();
});

it.each(['0', '501', '1000'])('rejects %s and names the range', async (digits) => {
  await openKeypad();

  pressKeys(...digits);

  expect(screen.getByText('Enter 1 to 500.')).toBeOnTheScreen();
  expect(getButton('Set')).toBeDisabled();
});

it('disables only Add when the sum exceeds max', async () => {
  await openKeypad({ value: 499 });

  pressKeys('2');

  expect(getButton('Add')).toBeDisabled();
  expect(getButton('Set')).toBeEnabled();
});
