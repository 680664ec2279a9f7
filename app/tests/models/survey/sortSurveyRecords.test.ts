import { sortSurveyRecords } from '../../../src/models/survey/sortSurveyRecords';
import {
  buildDraft,
  buildDraftRecord,
  buildSubmittedRecord,
  buildSurveyRequest,
} from '../../support/surveyFactories';

function buildDive(date: string, startTime: string) {
  return buildSubmittedRecord({ survey: buildSurveyRequest({ date, startTime }) });
}

it('sorts surveys by date and start time, newest first', () => {
  const december = buildDive('2026-12-31', '16:00');
  const morning = buildDive('2027-01-08', '09:00');
  const afternoon = buildDive('2027-01-08', '14:00');

  expect(sortSurveyRecords([morning, december, afternoon])).toEqual([afternoon, morning, december]);
});

it('puts drafts first, the last edited at the top', () => {
  const dive = buildDive('2027-01-08', '09:00');
  const older = buildDraftRecord({ draft: buildDraft({ updatedAt: '2026-05-01T10:00:00.000Z' }) });
  const newer = buildDraftRecord({ draft: buildDraft({ updatedAt: '2026-05-02T10:00:00.000Z' }) });

  expect(sortSurveyRecords([dive, older, newer])).toEqual([newer, older, dive]);
});
