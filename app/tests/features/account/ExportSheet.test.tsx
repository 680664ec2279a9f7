import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ExportSheet } from '../../../src/features/account/ExportSheet';
import { renderWithProviders } from '../../support/renderWithProviders';
import { buildFailedRecord, buildSyncError } from '../../support/surveyFactories';

const exportSheet = <ExportSheet onDismiss={jest.fn()} />;
const getShareButton = () => screen.getByRole('button', { name: 'Share ZIP file' });

it('shares the bytes that the server sent', async () => {
  const { server, adapters } = await renderWithProviders(exportSheet);
  const content = new Uint8Array([80, 75, 3, 4]);
  const headers = { 'Content-Type': 'application/zip' };
  server.stubResponse('GET /account/export', () => new Response(content, { headers }));

  fireEvent.press(getShareButton());

  await waitFor(() =>
    expect(adapters.sharing.sharedZips).toEqual([{ fileName: 'clearfathom-surveys.zip', content }]),
  );
});

it("does not share a captive portal's page", async () => {
  const { server, adapters } = await renderWithProviders(exportSheet);
  server.addFault({ kind: 'captivePortal' });

  fireEvent.press(getShareButton());

  expect(await screen.findByText(/If the Wi-Fi has a sign-in page/)).toBeOnTheScreen();
  expect(adapters.sharing.sharedZips).toEqual([]);
});

it('is disabled with a reason while offline', async () => {
  await renderWithProviders(exportSheet, { isOnline: false });

  expect(getShareButton()).toBeDisabled();
  expect(screen.getByText('Connect to export your surveys.')).toBeOnTheScreen();
});

it('warns that unsent surveys are left out', async () => {
  const lastError = buildSyncError({ kind: 'rejected' });
  const records = [buildFailedRecord({ lastError, nextAttemptAt: null })];

  await renderWithProviders(exportSheet, { records });

  expect(screen.getByText(/^1 survey is still waiting to send/)).toBeOnTheScreen();
});
