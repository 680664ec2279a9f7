import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';
import { isWaitingToSend } from '../../models/survey/surveyRecord';

export function WaitingNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useSurveyRecords().filter(isWaitingToSend).length;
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
