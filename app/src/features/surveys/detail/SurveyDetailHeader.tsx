import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { isValidatedRecord, type SurveyRecord } from '../../../models/survey/surveyRecord';
import { getSurveyOverview } from '../../../models/surveyList/surveyOverview';
import { BackButton } from '../../navigation/BackButton';
import { SurveyShareSheet } from '../../share/SurveyShareSheet';
import { useSurveyTitles } from '../useSurveyTitles';
import { SurveyActionsSheet } from './SurveyActionsSheet';

interface SurveyDetailHeaderProps {
  record: SurveyRecord;
  onDelete: () => Promise<void>;
}

export function SurveyDetailHeader({ record, onDelete }: SurveyDetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const surveyTitles = useSurveyTitles(getSurveyOverview(record), 'full');
  const titles = useIsCompactLayout() ? { title: t('surveys.detail.title') } : surveyTitles;
  const [openSheet, setOpenSheet] = useState<'share' | 'actions' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const buttons = (
    <>
      {isValidatedRecord(record) && (
        <IconButton
          icon={Share2}
          label={t('surveys.actions.share')}
          onPress={() => setOpenSheet('share')}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('surveys.actions.more')}
        onPress={() => setOpenSheet('actions')}
      />
    </>
  );
  return (
    <>
      <ScreenHeader {...titles} leading={<BackButton />} trailing={buttons} />
      {openSheet === 'share' && isValidatedRecord(record) && (
        <SurveyShareSheet record={record} onDismiss={closeSheet} />
      )}
      {openSheet === 'actions' && (
        <SurveyActionsSheet record={record} onDelete={onDelete} onDismiss={closeSheet} />
      )}
    </>
  );
}
