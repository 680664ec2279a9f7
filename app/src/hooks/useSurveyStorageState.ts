import { useShallow } from 'zustand/react/shallow';
import type { SurveyStorageState } from '../stores/surveyStore';
import { useSurveysState } from './useOwnerState';

export function useSurveyStorageState(): SurveyStorageState {
  return useSurveysState(useShallow(({ records, ...storageState }) => storageState));
}
