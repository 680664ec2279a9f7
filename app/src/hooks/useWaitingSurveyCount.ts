import { isWaitingToSend } from '../models/survey/surveyRecord';
import { useSurveysState } from './useOwnerState';

/** The number of Queued, Uploading and Failed surveys. */
export function useWaitingSurveyCount(): number {
  return useSurveysState(({ records }) => records.filter(isWaitingToSend).length);
}
