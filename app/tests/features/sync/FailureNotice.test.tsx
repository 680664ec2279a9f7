import { screen } from '@testing-library/react-native';
import { FailureNotice } from '../../../src/features/sync/FailureNotice';
import type { SyncError } from '../../../src/models/sync/syncError';
import { renderWithProviders } from '../../support/renderWithProviders';
import {
  buildFailedRecord,
  buildSurveyRequest,
  buildSyncError,
} from '../../support/surveyFactories';

it.each<[Partial<SyncError>, string]>([
  [{ field: 'maxDepthM' }, 'The server did not accept the depth range.'],
  [{ field: 'position.lat' }, "The server did not accept the site's position."],
  [{ field: 'debrisCounts' }, 'The server did not accept the debris counts.'],
  [{ field: 'debrisCounts.0.count' }, 'The server did not accept the entry “Drone”.'],
  [{ field: 'date', code: 'date_too_old' }, "The dive's date is more than 3 years ago."],
  [{ field: 'revision' }, 'The server did not accept this survey.'],
  [{ photoId: 'first' }, 'The server did not accept photo 1.'],
  [{ kind: 'photoMissing', photoId: 'second' }, 'Photo 2 is no longer on this phone.'],
])('shows the reason for the sync error %j', async (error, expectedReason) => {
  const record = buildFailedRecord({
    survey: buildSurveyRequest({
      photoIds: ['first', 'second'],
      debrisCounts: [{ itemTypeId: 'other_item', count: 1, otherLabel: 'Drone' }],
    }),
    lastError: buildSyncError({ kind: 'rejected', ...error }),
  });

  await renderWithProviders(<FailureNotice record={record} />);

  expect(screen.getByText(`${expectedReason} Edit the survey to fix this.`)).toBeVisible();
});

it('shows the time of the next attempt', async () => {
  const record = buildFailedRecord({ nextAttemptAt: Date.now() + 620_000 });

  await renderWithProviders(<FailureNotice record={record} />);

  expect(screen.getByText(/^The server had a problem\..* Trying again in 10 min\.$/)).toBeVisible();
});

it('shows no retry time while offline', async () => {
  const record = buildFailedRecord({ nextAttemptAt: Date.now() + 620_000 });

  await renderWithProviders(<FailureNotice record={record} />, { isOnline: false });

  expect(screen.getByText(/Trying again when you are back online\.$/)).toBeVisible();
});
