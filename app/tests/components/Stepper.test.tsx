import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Stepper } from '../../src/components/Stepper';
import { renderWithProviders } from '../support/renderWithProviders';

function CanStepper() {
  const [value, setValue] = useState(0);
  return (
    <Stepper
      label="Cans"
      value={value}
      min={0}
      max={5}
      onChange={setValue}
      onPressValue={jest.fn()}
    />
  );
}

function getIncreaseButton() {
  return screen.getByRole('button', { name: 'One more: Cans' });
}

function advanceRepeatIntervals(intervalCount: number) {
  for (let index = 0; index < intervalCount; index += 1) {
    act(() => jest.advanceTimersByTime(120));
  }
}

afterEach(() => jest.useRealTimers());

it('adds one on a tap', async () => {
  await renderWithProviders(<CanStepper />);

  fireEvent.press(getIncreaseButton());

  expect(screen.getByText('1')).toBeOnTheScreen();
});

it('plays haptic feedback on a tap', async () => {
  const { adapters } = await renderWithProviders(<CanStepper />);

  fireEvent.press(getIncreaseButton());

  expect(adapters.haptics.playedKinds).toEqual(['tap']);
});

it('disables the decrease button at min', async () => {
  await renderWithProviders(<CanStepper />);

  expect(screen.getByRole('button', { name: 'One less: Cans' })).toBeDisabled();
});

describe('while the increase button is held', () => {
  beforeEach(async () => {
    await renderWithProviders(<CanStepper />);
    jest.useFakeTimers();
    fireEvent(getIncreaseButton(), 'longPress');
  });

  it('adds one per interval', () => {
    advanceRepeatIntervals(3);

    expect(screen.getByText('4')).toBeOnTheScreen();
  });

  it('stops at max', () => {
    advanceRepeatIntervals(10);

    expect(screen.getByText('5')).toBeOnTheScreen();
  });

  it('stops on release', () => {
    fireEvent(getIncreaseButton(), 'pressOut');
    advanceRepeatIntervals(3);

    expect(screen.getByText('1')).toBeOnTheScreen();
  });
});
