import { render, screen, userEvent } from '@testing-library/react-native';
import { useLiveUpdates } from '../../../src/features/impact/useLiveUpdates';
import { AppProviders } from '../../../src/providers/AppProviders';
import { ImpactScreen } from '../../../src/screens/impact/ImpactScreen';
import { installFakeWebSocket } from '../../support/fakeWebSocket';
import { renderWithProviders } from '../../support/renderWithProviders';
import {
  buildDraftRecord,
  buildFailedRecord,
  buildQueuedRecord,
} from '../../support/surveyFactories';
import { startTestServices, type TestServices } from '../../support/testServices';

function LiveImpactScreen() {
  useLiveUpdates();
  return <ImpactScreen />;
}

function renderScreen({ adapters, services }: TestServices) {
  render(
    <AppProviders adapters={adapters} services={services}>
      <ImpactScreen />
    </AppProviders>,
  );
}

it('describes each bar of the material chart to a screen reader', async () => {
  await renderWithProviders(<ImpactScreen />, { records: [buildQueuedRecord()] });

  expect(await screen.findByRole('img', { name: 'Plastic: 12 items, 100%' })).toBeVisible();
});

it('counts only Submitted surveys in the monthly chart', async () => {
  const records = [buildQueuedRecord(), buildFailedRecord(), buildDraftRecord()];

  await renderWithProviders(<ImpactScreen />, { records });

  expect(await screen.findByRole('img', { name: 'January 2027: 12 items' })).toBeVisible();
});

it('says how many surveys are waiting to send', async () => {
  await renderWithProviders(<ImpactScreen />, {
    records: [buildFailedRecord(), buildDraftRecord()],
  });

  expect(
    await screen.findByText('1 survey is waiting to send and is not counted yet.'),
  ).toBeVisible();
});

it('shows the stored totals with their time after an offline restart', async () => {
  const phone = await renderWithProviders(<ImpactScreen />, { records: [buildQueuedRecord()] });
  await screen.findByText('Up to date');
  screen.unmount();
  phone.adapters.connectivity.isConnected = false;
  await phone.restartApp();

  renderScreen(phone);

  expect(await screen.findByText(/^Offline · last updated \d/)).toBeVisible();
  expect(screen.getByLabelText('Items: you 12, worldwide 12')).toBeVisible();
});

it('asks for a connection when offline with no stored totals', async () => {
  await renderWithProviders(<ImpactScreen />, { isOnline: false });

  expect(await screen.findByText(/^Connect once to load your totals/)).toBeVisible();
});

it('loads the totals on Try again after a server error', async () => {
  const phone = await startTestServices();
  phone.server.addFault({ kind: 'serverError', route: 'GET /impact', count: 1 });
  renderScreen(phone);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Surveys: you 0, worldwide 0')).toBeVisible();
});

it('applies broadcast global totals without a request', async () => {
  const { waitForSocket } = installFakeWebSocket();
  const { server } = await renderWithProviders(<LiveImpactScreen />);
  await screen.findByText('Up to date');
  const event = { type: 'totalsChanged', globalTotals: { surveys: 3912, items: 1, kg: 1 } };

  (await waitForSocket(0)).onmessage({ data: JSON.stringify(event) });

  expect(await screen.findByLabelText('Surveys: you 0, worldwide 3,912')).toBeVisible();
  expect(server.requests.map(({ route }) => route)).toEqual(['GET /impact']);
});
