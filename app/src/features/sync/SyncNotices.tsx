import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import { SessionExpiredNotice } from './SessionExpiredNotice';

/** The session and storage problems that concern the whole list. Renders nothing without one. */
export function SyncNotices({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { unreadableCount, hasReadError, hasWriteError } = useSurveyStorageState();
  const isSessionExpired = useSession().status === 'expired';
  if (!isSessionExpired && !hasReadError && !hasWriteError && unreadableCount === 0) {
    return null;
  }

  // A sync run starts by loading the stored surveys.
  const reloadAction = { label: t('common.tryAgain'), onPress: sync.refreshSurveys };
  return (
    <View className={cx('gap-3', className)}>
      <SessionExpiredNotice />
      {hasWriteError && <Notice tone="danger" message={t('sync.storage.writeFailed')} />}
      {hasReadError && (
        <Notice tone="danger" message={t('sync.storage.readFailed')} action={reloadAction} />
      )}
      {unreadableCount > 0 && (
        <Notice tone="warning" message={t('sync.storage.unreadable', { count: unreadableCount })} />
      )}
    </View>
  );
}
