import type { SurveyRecord } from '../models/survey/surveyRecord';
import { useSurveysState } from './useOwnerState';

export function useSurveyRecords(): readonly SurveyRecord[] {
  return useSurveysState((state) => state.records);
}
