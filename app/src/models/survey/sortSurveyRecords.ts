import type { SurveyRecord } from './surveyRecord';

function getSortKey(record: SurveyRecord): string {
  return record.status === 'draft'
    ? `1 ${record.draft.updatedAt}`
    : `0 ${record.survey.date} ${record.survey.startTime} ${record.survey.createdAt}`;
}

/** Drafts first, the last edited at the top; then the other surveys, newest dive first. */
export function sortSurveyRecords(records: readonly SurveyRecord[]): SurveyRecord[] {
  return records
    .map((record) => ({ record, sortKey: `${getSortKey(record)} ${record.id}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ record }) => record);
}
