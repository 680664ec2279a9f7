import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DisplayNameSheet } from '../../../src/features/account/DisplayNameSheet';
import { renderWithProviders } from '../../support/renderWithProviders';

async function renderSheet() {
  const onDismiss = jest.fn();
  const element = <DisplayNameSheet initialName="Maya" onDismiss={onDismiss} />;
  return { ...(await renderWithProviders(element, { isOnline: false })), onDismiss };
}

function saveName(text: string) {
  fireEvent.changeText(screen.getByLabelText('Display name'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('saves the normalized name and closes', async () => {
  const { services, onDismiss } = await renderSheet();

  saveName('  Maya   Reef ');

  await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  expect(services.session.store.getState().profile?.displayName).toBe('Maya Reef');
});

it('refuses a blank name', async () => {
  await renderSheet();

  saveName('  ');

  expect(screen.getByRole('alert', { name: 'Enter a name or a nickname.' })).toBeOnTheScreen();
});

it('stays open with an error when the name cannot be stored', async () => {
  const { adapters, onDismiss } = await renderSheet();
  adapters.fileStore.isFull = true;

  saveName('Maya Reef');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(onDismiss).not.toHaveBeenCalled();
});
