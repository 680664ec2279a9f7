import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { SurveyStatus } from '../../../models/survey/surveyRecord';
import { useErrorMessage } from '../../errors/useErrorMessage';

interface DeleteSurveyDialogProps {
  status: SurveyStatus;
  /** A rejection is shown in the dialog. */
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function DeleteSurveyDialog({
  status,
  onConfirm,
  onCancel,
}: DeleteSurveyDialogProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({ mutationFn: onConfirm });
  return (
    <ConfirmDialog
      icon={Trash2}
      tone="danger"
      title={t('surveys.delete.title')}
      message={
        status === 'submitted'
          ? t('surveys.delete.submittedMessage')
          : t('surveys.delete.unsentMessage')
      }
      confirmLabel={t('surveys.delete.confirm')}
      cancelLabel={t('surveys.delete.cancel')}
      isConfirming={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    />
  );
}
