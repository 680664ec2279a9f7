import { fireEvent, screen } from '@testing-library/react-native';
import { DeleteAccountDialog } from '../../../src/features/account/DeleteAccountDialog';
import { renderWithProviders } from '../../support/renderWithProviders';
import { buildDraftRecord } from '../../support/surveyFactories';
import { TEST_EMAIL } from '../../support/testServices';

const dialog = <DeleteAccountDialog email={TEST_EMAIL} onCancel={jest.fn()} />;

it('is disabled with a reason while offline', async () => {
  await renderWithProviders(dialog, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  expect(screen.getByText('Connect to delete your account.')).toBeOnTheScreen();
});

it('shows a server error and keeps the local surveys', async () => {
  const record = buildDraftRecord();
  const { server, services } = await renderWithProviders(dialog, { records: [record] });
  server.addFault({ kind: 'serverError' });

  fireEvent.press(screen.getByRole('button', { name: 'Delete everything' }));

  expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
  expect(services.surveys.getRecord(record.id)?.status).toBe('draft');
});
