import { useMemo } from 'react';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';
import { listPastSites, type PastSite } from '../../models/site/pastSites';
import { isValidatedRecord } from '../../models/survey/surveyRecord';
import type { Position } from '../../types/api';

/** The sites of the user's surveys, sent or not, in the order of listPastSites. */
export function usePastSites(origin: Position | null): PastSite[] {
  const records = useSurveyRecords();
  return useMemo(() => {
    const surveys = records.filter(isValidatedRecord).map((record) => record.survey);
    return listPastSites(surveys, origin);
  }, [records, origin]);
}
