import type { Progress } from '../stores/syncStore';
import { useSyncState } from './useOwnerState';

export function usePhotoProgress(surveyId: string): Progress | null {
  return useSyncState((state) => state.photoProgressById[surveyId] ?? null);
}
