import { isWaitingToSend, type SurveyRecord } from '../survey/surveyRecord';

export interface SyncConditions {
  records: readonly SurveyRecord[];
  isLoading: boolean;
  isOnline: boolean;
  isSessionExpired: boolean;
  isSyncing: boolean;
  isRestoring: boolean;
  hasRunError: boolean;
  sendProgress: { current: number; total: number } | null;
}

export type SyncStatus =
  | { kind: 'sending'; current: number; total: number }
  | { kind: 'offlineWaiting' | 'failed' | 'waiting'; count: number }
  | { kind: 'expired' | 'offline' | 'restoring' | 'checking' | 'unreachable' | 'sent' | 'ready' };

/** Returns the status of highest priority that conditions satisfy. */
export function getSyncStatus(conditions: SyncConditions): SyncStatus {
  const { records, sendProgress } = conditions;
  const waitingRecords = records.filter(isWaitingToSend);
  const waitingCount = waitingRecords.length;
  const failedCount = waitingRecords.filter(({ status }) => status === 'failed').length;

  if (conditions.isSessionExpired) return { kind: 'expired' };
  if (!conditions.isOnline) {
    return waitingCount > 0 ? { kind: 'offlineWaiting', count: waitingCount } : { kind: 'offline' };
  }
  if (sendProgress) return { kind: 'sending', ...sendProgress };
  if (failedCount > 0) return { kind: 'failed', count: failedCount };
  if (waitingCount > 0) return { kind: 'waiting', count: waitingCount };
  if (conditions.isRestoring) return { kind: 'restoring' };
  if (conditions.isLoading || conditions.isSyncing) return { kind: 'checking' };
  if (conditions.hasRunError) return { kind: 'unreachable' };
  return { kind: records.some(({ status }) => status === 'submitted') ? 'sent' : 'ready' };
}
