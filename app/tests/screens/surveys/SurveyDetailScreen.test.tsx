import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { createSiteDraft } from '../../../src/models/site/siteDraft';
import type { SurveyRecord } from '../../../src/models/survey/surveyRecord';
import { SurveyDetailScreen } from '../../../src/screens/surveys/SurveyDetailScreen';
import { renderWithProviders } from '../../support/renderWithProviders';
import {
  buildDraft,
  buildDraftRecord,
  buildFailedRecord,
  buildQueuedRecord,
  buildSubmittedRecord,
} from '../../support/surveyFactories';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useLocalSearchParams: jest.fn(),
}));
jest.mock('../../../src/features/map/SurveyMap', () => ({ SurveyMap: () => null }));

beforeEach(() => jest.mocked(router.back).mockClear());

function renderDetail(record: SurveyRecord, id = record.id) {
  jest.mocked(useLocalSearchParams).mockReturnValue({ id });
  return renderWithProviders(<SurveyDetailScreen />, { records: [record], isOnline: false });
}

async function pressButtons(...names: string[]) {
  for (const name of names) await userEvent.press(screen.getByRole('button', { name }));
}

it('shows the items per 100 m²', async () => {
  await renderDetail(buildSubmittedRecord());

  expect(await screen.findByTestId('survey-detail')).toHaveTextContent(/Items per 100 m²6\D/);
});

it.each([
  { record: buildDraftRecord(), expectedCount: 1 },
  { record: buildFailedRecord(), expectedCount: 1 },
  { record: buildQueuedRecord(), expectedCount: 0 },
  { record: buildSubmittedRecord(), expectedCount: 0 },
])(
  'offers $expectedCount Edit actions in status $record.status',
  async ({ record, expectedCount }) => {
    await renderDetail(record);

    await pressButtons('More actions');

    expect(screen.queryAllByRole('button', { name: 'Edit survey' })).toHaveLength(expectedCount);
  },
);

it('starts a new survey from the same site', async () => {
  const record = buildSubmittedRecord();
  await renderDetail(record);

  await pressButtons('More actions', 'Survey this site again');

  expect(router.push).toHaveBeenLastCalledWith(
    expect.stringContaining(`sourceSurveyId=${record.id}`),
    { dangerouslySingular: expect.any(Function) },
  );
});

it('deletes a draft after a confirmation', async () => {
  const record = buildDraftRecord();
  const { services } = await renderDetail(record);

  await pressButtons('More actions', 'Delete survey', 'Delete');

  await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
  expect(services.surveys.getRecord(record.id)).toBeUndefined();
});

it('stays open when the deletion cannot be stored', async () => {
  const { adapters } = await renderDetail(buildSubmittedRecord());
  adapters.keyValueStore.isFull = true;

  await pressButtons('More actions', 'Delete survey', 'Delete');

  expect(await screen.findByText(/space/)).toBeOnTheScreen();
  expect(router.back).not.toHaveBeenCalled();
});

it('opens a draft that has no site yet', async () => {
  await renderDetail(buildDraftRecord({ draft: buildDraft({ site: createSiteDraft('site-id') }) }));

  expect(screen.getByRole('heading', { name: 'Unnamed site' })).toBeVisible();
});

it('reports an unknown id', async () => {
  await renderDetail(buildSubmittedRecord(), 'unknown-id');

  expect(screen.getByRole('heading', { name: 'This survey is not here' })).toBeVisible();
});
