import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { SurveyStatus } from '../../../models/survey/surveyRecord';
import { ErrorNotice } from '../../errors/ErrorNotice';

interface DeleteConfirmationProps {
  status: SurveyStatus;
  /** A rejection is shown above the buttons. */
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function DeleteConfirmation({
  status,
  onConfirm,
  onCancel,
}: DeleteConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useMutation({ mutationFn: onConfirm });
  useAnnouncement(t('surveys.delete.title'));

  return (
    <View className="gap-2 px-4">
      <AppText color="muted" className="pb-2">
        {status === 'submitted'
          ? t('surveys.delete.submittedMessage')
          : t('surveys.delete.unsentMessage')}
      </AppText>
      <ErrorNotice error={deletion.error} />
      <Button
        label={t('surveys.delete.confirm')}
        icon={Trash2}
        variant="danger"
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
      {/* Last, so that a double tap on the sheet's last row cancels. */}
      <Button label={t('surveys.delete.cancel')} variant="outline" onPress={onCancel} />
    </View>
  );
}
