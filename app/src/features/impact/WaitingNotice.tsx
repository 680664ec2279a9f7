import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useWaitingSurveyCount } from '../../hooks/useWaitingSurveyCount';

export function WaitingNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useWaitingSurveyCount();
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Clock}
      isAnnounced={false}
      message={t('impact.waiting', { count })}
    />
  );
}
