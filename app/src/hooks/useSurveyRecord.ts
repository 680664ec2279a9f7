import type { SurveyRecord } from '../models/survey/surveyRecord';
import { useSurveysState } from './useOwnerState';

export function useSurveyRecord(id: string): SurveyRecord | undefined {
  return useSurveysState((state) => state.records.find((record) => record.id === id));
}
