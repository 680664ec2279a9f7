import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { StatusBadge } from '../../sync/StatusBadge';

export function SurveyCard({ record }: { record: SurveyRecord }): ReactNode {
  const { t } = useTranslation();
  const siteName = record.status === 'draft' ? record.draft.site.name : record.survey.siteName;
  return (
    <Card testID="survey-card" className="mx-4 mt-3 flex-row justify-between">
      <AppText variant="heading">{siteName || t('surveys.unnamedSite')}</AppText>
      <StatusBadge status={record.status} />
    </Card>
  );
}
