import { isValidatedRecord, type SurveyRecord, type ValidatedRecord } from '../survey/surveyRecord';
import { calculateItemsPer100M2 } from '../survey/surveySummary';

const MAX_VISIT_COUNT = 6;

interface SiteHistory {
  surveyCount: number;
  /** Oldest first: the newest six that include the viewed survey. */
  visits: { id: string; date: string; itemsPer100M2: number }[];
  /** The viewed survey's density against the one before it; null if that has none to compare. */
  changePercent: number | null;
}

/** records are sorted newest first. Returns null for a site that was surveyed once. */
export function getSiteHistory(
  records: readonly SurveyRecord[],
  viewedRecord: ValidatedRecord,
): SiteHistory | null {
  const visits = records
    .filter(isValidatedRecord)
    .filter(({ survey }) => survey.siteId === viewedRecord.survey.siteId)
    .map(({ id, survey }) => ({
      id,
      date: survey.date,
      itemsPer100M2: calculateItemsPer100M2(survey),
    }));
  if (visits.length < 2) {
    return null;
  }
  const viewedIndex = visits.findIndex(({ id }) => id === viewedRecord.id);
  const startIndex = Math.max(0, viewedIndex + 1 - MAX_VISIT_COUNT);
  const density = calculateItemsPer100M2(viewedRecord.survey);
  const previousDensity = visits[viewedIndex + 1]?.itemsPer100M2;
  return {
    surveyCount: visits.length,
    visits: visits.slice(startIndex, startIndex + MAX_VISIT_COUNT).reverse(),
    changePercent: previousDensity ? Math.round((density / previousDensity - 1) * 100) : null,
  };
}
