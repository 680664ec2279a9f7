import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SurveyShareSheet } from '../../../src/features/share/SurveyShareSheet';
import type { SurveyRequest } from '../../../src/types/api';
import { renderWithProviders } from '../../support/renderWithProviders';
import { buildSubmittedRecord, buildSurveyRequest } from '../../support/surveyFactories';

async function renderOfflineSheet(overrides: Partial<SurveyRequest> = {}) {
  const record = buildSubmittedRecord({ survey: buildSurveyRequest(overrides) });
  const sheet = <SurveyShareSheet record={record} onDismiss={jest.fn()} />;
  const phone = await renderWithProviders(sheet, { isOnline: false });
  const shareButton = await screen.findByRole('button', { name: 'Share image', disabled: false });
  return { ...phone, shareButton, card: screen.getByTestId('share-card') };
}

it('shares a 1080 by 1350 capture even when the photo is unavailable', async () => {
  const { adapters, shareButton } = await renderOfflineSheet({ photoIds: ['photo-id'] });

  await userEvent.press(shareButton);

  await waitFor(() => expect(adapters.sharing.sharedPngUris).toHaveLength(1));
  expect(adapters.viewCapture.capturedSizes).toEqual([{ width: 1080, height: 1350 }]);
});

it('names the site and the country but no coordinate', async () => {
  const { card } = await renderOfflineSheet();

  expect(card).toHaveTextContent(/Salt Pier8 Jan 2027 · Bonaire/);
  expect(card).not.toHaveTextContent(/12\.08|68\.28|°/);
});

it('has a debris-free variant', async () => {
  const { card } = await renderOfflineSheet({
    debrisFree: true,
    debrisCounts: [],
    totalWeightKg: null,
  });

  expect(card).toHaveTextContent(/Debris-free/);
  expect(card).not.toHaveTextContent(/items/);
});

it("follows the user's units", async () => {
  const { card, services } = await renderOfflineSheet();

  await act(() => services.session.updateProfile({ units: 'imperial' }));

  expect(card).toHaveTextContent(/5\.51 lbremoved2,153 ft²surveyed/);
});

it('reports a failed capture', async () => {
  const { adapters, shareButton } = await renderOfflineSheet();
  jest.spyOn(adapters.viewCapture, 'capturePng').mockRejectedValue(new Error('Out of memory'));

  await userEvent.press(shareButton);

  expect(await screen.findByText('We could not share the image. Try again.')).toBeVisible();
});
