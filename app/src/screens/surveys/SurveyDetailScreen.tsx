import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BackButton } from '../../features/navigation/BackButton';
import { navigateBack } from '../../features/navigation/navigateBack';
import { MissingSurvey } from '../../features/surveys/detail/MissingSurvey';
import { SurveyDetailBody } from '../../features/surveys/detail/SurveyDetailBody';
import { SurveyDetailHeader } from '../../features/surveys/detail/SurveyDetailHeader';
import { useWizardLauncher } from '../../features/wizard/useWizardLauncher';
import { useServices } from '../../hooks/useServices';
import { useSurveyRecord } from '../../hooks/useSurveyRecord';

export function SurveyDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { surveys } = useServices();
  const { editSurvey } = useWizardLauncher();
  const record = useSurveyRecord(id);
  // Keeps "not found" from flashing while the screen closes after a deletion.
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteSurvey(): Promise<void> {
    setIsDeleting(true);
    try {
      await surveys.deleteSurvey(id);
    } catch (error) {
      setIsDeleting(false);
      throw error;
    }
    navigateBack();
  }

  if (!record) {
    return (
      <Screen header={<ScreenHeader title={t('surveys.detail.title')} leading={<BackButton />} />}>
        {!isDeleting && <MissingSurvey />}
      </Screen>
    );
  }

  const footer = record.status === 'draft' && (
    <Button label={t('surveys.actions.continue')} icon={Pencil} onPress={() => editSurvey(id)} />
  );
  return (
    <Screen header={<SurveyDetailHeader record={record} onDelete={deleteSurvey} />} footer={footer}>
      <SurveyDetailBody record={record} />
    </Screen>
  );
}
