import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SurveyCard } from '../../features/surveys/list/SurveyCard';
import { useSyncStatus } from '../../features/sync/useSyncStatus';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';

export function SurveysScreen(): ReactNode {
  const { t } = useTranslation();
  const records = useSurveyRecords();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.surveys')} {...useSyncStatus()} />}>
      {records.length === 0 ? (
        <IllustratedMessage
          illustration="turtle"
          title={t('surveys.empty.title')}
          message={t('surveys.empty.message')}
          action={{
            label: t('surveys.empty.action'),
            icon: Plus,
            onPress: () => router.push('/surveys/new'),
          }}
        />
      ) : (
        <FlashList data={records} renderItem={({ item }) => <SurveyCard record={item} />} />
      )}
    </Screen>
  );
}
