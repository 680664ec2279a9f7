import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { FailedRecord } from '../../models/survey/surveyRecord';
import { useWizardLauncher } from '../wizard/useWizardLauncher';
import { describeSyncError } from './describeSyncError';

const SECONDS_PER_MINUTE = 60;

function getSecondsUntil(epochMs: number): number {
  return Math.max(0, Math.round((epochMs - Date.now()) / 1000));
}

/** Why a survey failed and what happens next, with the action that can fix it. */
export function FailureNotice({ record }: { record: FailedRecord }): ReactNode {
  const { t } = useTranslation();
  const { surveys } = useServices();
  const { editSurvey } = useWizardLauncher();
  const isOnline = useIsOnline();
  const isSessionExpired = useSession().status === 'expired';
  const { nextAttemptAt } = record;
  const seconds = useCountdown(useMemo(() => getSecondsUntil(nextAttemptAt ?? 0), [nextAttemptAt]));
  const needsEdit = nextAttemptAt === null;

  function getMessage(): string {
    const reason = describeSyncError(record, t);
    if (needsEdit) return t('sync.failure.needsEdit', { reason });
    if (isSessionExpired) return t('sync.failure.afterSignIn', { reason });
    if (!isOnline) return t('sync.failure.whenOnline', { reason });
    if (seconds === 0) return t('sync.failure.shortly', { reason });
    if (seconds < SECONDS_PER_MINUTE) return t('sync.failure.inSeconds', { reason, seconds });
    return t('sync.failure.inMinutes', {
      reason,
      minutes: Math.round(seconds / SECONDS_PER_MINUTE),
    });
  }

  const action = needsEdit
    ? { label: t('common.edit'), onPress: () => editSurvey(record.id) }
    : { label: t('sync.retry'), onPress: () => surveys.retrySurvey(record.id) };
  return (
    <Notice tone="danger" icon={null} isAnnounced={false} message={getMessage()} action={action} />
  );
}
