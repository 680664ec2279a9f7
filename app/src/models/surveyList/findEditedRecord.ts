import type { SurveyRecord } from '../survey/surveyRecord';

/** Finds the survey that the user has just started, edited or submitted, ignoring sync's changes. */
export function findEditedRecord(
  previousRecords: readonly SurveyRecord[],
  records: readonly SurveyRecord[],
): SurveyRecord | undefined {
  return records.find((record) => {
    if (record.status === 'submitted') return false;
    const previousRecord = previousRecords.find(({ id }) => id === record.id);
    if (!previousRecord) return true;
    return (
      record !== previousRecord && (record.status === 'draft' || previousRecord.status === 'draft')
    );
  });
}
