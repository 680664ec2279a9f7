import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSurveyStorageState } from '../../hooks/useSurveyStorageState';
import { FooterMessage } from '../wizard/FooterMessage';

/** The footer message for a blocked Submit, or for the offline state. */
export function SubmitMessage({ blockingErrorCount }: { blockingErrorCount: number }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasWriteError } = useSurveyStorageState();
  if (blockingErrorCount > 0) {
    return (
      <FooterMessage color="danger" message={t('review.blocked', { count: blockingErrorCount })} />
    );
  }
  return (
    !isOnline &&
    !hasWriteError && <FooterMessage color="muted" icon={CloudOff} message={t('review.offline')} />
  );
}
