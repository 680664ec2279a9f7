import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeleteAccountDialog } from '../../../src/features/account/DeleteAccountDialog';
import { renderWithProviders } from '../../support/renderWithProviders';
import { buildDraftRecord } from '../../support/surveyFactories';

const dialog = <DeleteAccountDialog onCancel={jest.fn()} />;

it('is disabled when it opens, so that a double tap cannot confirm it', async () => {
  await renderWithProviders(dialog);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('is disabled with a reason while offline', async () => {
  const { adapters } = await renderWithProviders(dialog);
  await screen.findByRole('button', { name: 'Delete everything', disabled: false });

  act(() => adapters.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  expect(screen.getByText('Connect to delete your account.')).toBeOnTheScreen();
});

it('shows a server error and keeps the local surveys', async () => {
  const record = buildDraftRecord();
  const { server, services } = await renderWithProviders(dialog, { records: [record] });
  server.addFault({ kind: 'serverError' });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Delete everything', disabled: false }),
  );

  expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
  expect(services.surveys.getRecord(record.id)?.status).toBe('draft');
});
