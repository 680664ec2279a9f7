import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SignOutDialog } from '../../../src/features/account/SignOutDialog';
import { renderWithProviders } from '../../support/renderWithProviders';
import {
  buildDraftRecord,
  buildFailedRecord,
  buildQueuedRecord,
  buildSubmittedRecord,
} from '../../support/surveyFactories';
import { TEST_EMAIL } from '../../support/testServices';

const dialog = <SignOutDialog email={TEST_EMAIL} onCancel={jest.fn()} />;

it('counts queued and failed surveys in its warning', async () => {
  const records = [buildQueuedRecord(), buildFailedRecord(), buildSubmittedRecord()];

  await renderWithProviders(dialog, { isOnline: false, records });

  expect(await screen.findByText('2 surveys have not been sent yet.')).toBeOnTheScreen();
});

it('warns about drafts', async () => {
  await renderWithProviders(dialog, { records: [buildDraftRecord()] });

  expect(screen.getByText('1 draft is not finished.')).toBeOnTheScreen();
});

it('mentions only the connection when every survey is submitted', async () => {
  await renderWithProviders(dialog, { records: [buildSubmittedRecord()] });

  expect(screen.getByText('You will need a connection to sign in again.')).toBeOnTheScreen();
});

it('signs out while offline', async () => {
  const { services } = await renderWithProviders(dialog, { isOnline: false });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(services.session.store.getState().status).toBe('signedOut'));
});
