import { fireEvent, screen } from '@testing-library/react-native';
import { CrashScreen } from '../../src/screens/app/CrashScreen';
import { renderWithProviders } from '../support/renderWithProviders';

const error = new Error('undefined is not a function');

it('does not show the raw error', async () => {
  await renderWithProviders(<CrashScreen error={error} retry={jest.fn()} />);

  expect(screen.queryByText(/undefined/)).toBeNull();
});

it('hides the splash screen', async () => {
  const { adapters } = await renderWithProviders(<CrashScreen error={error} retry={jest.fn()} />);

  expect(adapters.system.isSplashScreenVisible).toBe(false);
});

it('retries on Try again', async () => {
  const retry = jest.fn();
  await renderWithProviders(<CrashScreen error={error} retry={retry} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(retry).toHaveBeenCalledTimes(1);
});
