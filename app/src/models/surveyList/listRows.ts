import type { SurveyRecord } from '../survey/surveyRecord';
import { getMonthStart } from './months';

export type SurveyListRow =
  | { kind: 'month'; key: string; monthStart: string }
  | { kind: 'survey'; key: string; record: SurveyRecord };

/** Inserts a heading before each month of the sorted records. Drafts come first and have none. */
export function buildListRows(records: readonly SurveyRecord[]): SurveyListRow[] {
  const rows: SurveyListRow[] = [];
  let previousMonthStart: string | null = null;
  for (const record of records) {
    const monthStart = record.status === 'draft' ? null : getMonthStart(record.survey.date);
    if (monthStart !== null && monthStart !== previousMonthStart) {
      rows.push({ kind: 'month', key: monthStart, monthStart });
    }
    rows.push({ kind: 'survey', key: record.id, record });
    previousMonthStart = monthStart;
  }
  return rows;
}
