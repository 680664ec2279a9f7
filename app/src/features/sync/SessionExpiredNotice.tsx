import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSession } from '../../hooks/useSession';

/** Renders nothing unless the session has expired. */
export function SessionExpiredNotice(): ReactNode {
  const { t } = useTranslation();
  if (useSession().status !== 'expired') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={LockKeyhole}
      message={t('sync.sessionExpired')}
      action={{ label: t('sync.signIn'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}
