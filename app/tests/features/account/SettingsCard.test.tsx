import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { SettingsCard } from '../../../src/features/account/SettingsCard';
import { renderWithProviders } from '../../support/renderWithProviders';

async function selectSetting(adapters: FakeAdapters, name: RegExp, value: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(async () => adapters.optionPicker.getProps().onSelect(value));
}

it('changes the units while offline', async () => {
  const { adapters } = await renderWithProviders(<SettingsCard />, { isOnline: false });

  await selectSetting(adapters, /Units/, 'imperial');

  expect(screen.getByText('Imperial')).toBeOnTheScreen();
});

it('applies the appearance to the system UI', async () => {
  const { adapters } = await renderWithProviders(<SettingsCard />, { isOnline: false });

  await selectSetting(adapters, /Appearance/, 'dark');

  expect(adapters.system.appearance).toBe('dark');
});

it('changes the language while offline', async () => {
  const { adapters } = await renderWithProviders(<SettingsCard />, { isOnline: false });

  await selectSetting(adapters, /Language/, 'fr');

  expect(screen.getByText('Français')).toBeOnTheScreen();
});

it('lists each language under its own name', async () => {
  const { adapters } = await renderWithProviders(<SettingsCard />);

  fireEvent.press(screen.getByRole('button', { name: /Language/ }));

  const labels = adapters.optionPicker.getProps().options.map(({ label }) => label);
  expect(labels).toEqual(['System', 'English', 'Español', 'Français', 'Bahasa Indonesia']);
});

it('shows an error when a setting cannot be stored', async () => {
  const { adapters } = await renderWithProviders(<SettingsCard />);
  adapters.keyValueStore.isFull = true;

  await selectSetting(adapters, /Appearance/, 'dark');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});
