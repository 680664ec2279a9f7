import { useTranslation } from 'react-i18next';
import type { StatusTone } from '../../components/ScreenHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import { useSyncActivity } from '../../hooks/useSyncActivity';
import { getSyncStatus, type SyncStatus } from '../../models/surveyList/syncStatus';

const STATUS_TONES: Record<SyncStatus['kind'], StatusTone> = {
  expired: 'danger',
  failed: 'danger',
  offline: 'warning',
  offlineWaiting: 'warning',
  unreachable: 'warning',
  waiting: 'warning',
  checking: 'info',
  restoring: 'info',
  sending: 'info',
  ready: 'success',
  sent: 'success',
};

/** The status line of a ScreenHeader. */
export interface HeaderStatus {
  subtitle: string;
  statusTone: StatusTone;
}

export function useSyncStatus(): HeaderStatus {
  const { t } = useTranslation();
  const { lastRunError, ...activity } = useSyncActivity();
  const { kind, ...values } = getSyncStatus({
    ...activity,
    records: useSurveyRecords(),
    isLoading: useSurveyStorageState().isLoading,
    isOnline: useIsOnline(),
    isSessionExpired: useSession().status === 'expired',
    hasRunError: lastRunError !== null,
  });
  return { subtitle: t(`sync.status.${kind}`, values), statusTone: STATUS_TONES[kind] };
}
