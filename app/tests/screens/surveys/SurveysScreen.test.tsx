import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { SurveysScreen } from '../../../src/screens/surveys/SurveysScreen';
import { renderWithProviders } from '../../support/renderWithProviders';
import {
  buildDraft,
  buildDraftRecord,
  buildSubmittedRecord,
  buildSurveyFields,
  buildSurveyRequest,
} from '../../support/surveyFactories';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn() },
  useIsFocused: () => true,
}));
// FlashList measures its views, which have no size in Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

it('shows the site, status, date, country and item total of a survey', async () => {
  await renderWithProviders(<SurveysScreen />, { records: [buildSubmittedRecord()] });

  expect(screen.getByRole('button', { name: /Salt Pier/ })).toHaveTextContent(
    /Salt PierSubmittedFri,? 8 Jan · Bonaire12 items/,
  );
});

it('resumes a draft at its step in one tap', async () => {
  const record = buildDraftRecord({ draft: buildDraft({ step: 'debris' }) });
  await renderWithProviders(<SurveysScreen />, { records: [record] });

  await userEvent.press(screen.getByRole('button', { name: 'Continue at step 3' }));

  expect(router.push).toHaveBeenLastCalledWith(`/surveys/wizard/${record.id}/debris`, {
    dangerouslySingular: expect.any(Function),
  });
});

it('searches by the name of the country', async () => {
  const fijiSurvey = buildSurveyRequest({ siteName: 'Rainbow Reef', country: 'FJ' });
  const records = [buildSubmittedRecord(), buildSubmittedRecord({ survey: fijiSurvey })];
  await renderWithProviders(<SurveysScreen />, { records });

  await userEvent.press(screen.getByRole('button', { name: 'Search surveys' }));
  await userEvent.type(screen.getByLabelText('Search surveys'), 'fiji');

  expect(screen.getByTestId('survey-card')).toHaveTextContent(/Rainbow Reef/);
});

it('runs a sync on pull-to-refresh', async () => {
  const { server } = await renderWithProviders(<SurveysScreen />, {
    records: [buildSubmittedRecord()],
  });

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
  expect(server.requests.map(({ route }) => route)).toEqual(['GET /surveys']);
});

it('announces the outcome of a retry', async () => {
  const { adapters, server, services } = await renderWithProviders(<SurveysScreen />);
  server.addFault({ kind: 'serverError', route: 'PUT /surveys', count: 1 });
  await act(() => services.surveys.submitSurvey(buildDraft(), buildSurveyFields()));

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await screen.findByText('All surveys sent');

  expect(adapters.system.announcedMessages.at(-1)).toBe('All surveys sent');
});

it('offers sign-in once the session has expired', async () => {
  const { server, services } = await renderWithProviders(<SurveysScreen />);
  server.revokeSessions();
  await act(() => services.sync.requestSync());

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(router.navigate).toHaveBeenLastCalledWith('/sign-in');
});

it('warns that an empty list may be incomplete after a failed pull', async () => {
  const { server, services } = await renderWithProviders(<SurveysScreen />);
  server.addFault({ kind: 'serverError' });

  await act(() => services.sync.requestSync());

  expect(screen.getByText(/^We could not check for surveys/)).toBeVisible();
});

it('reports a rejected write', async () => {
  const { adapters, services } = await renderWithProviders(<SurveysScreen />);
  const draft = buildDraft();
  adapters.keyValueStore.isFull = true;

  act(() => services.surveys.saveDraft(draft));

  expect(await screen.findByText(/Your latest changes could not be saved/)).toBeVisible();
});

it('mounts only the visible cards of 2,000 surveys', async () => {
  const records = Array.from({ length: 2000 }, () => buildSubmittedRecord());

  await renderWithProviders(<SurveysScreen />, { records });

  expect(screen.getAllByTestId('survey-card').length).toBeLessThan(20);
});
