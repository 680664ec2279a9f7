import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../hooks/useServices';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { useWizardLauncher } from '../../wizard/useWizardLauncher';
import { DeleteConfirmation } from './DeleteConfirmation';

interface SurveyActionsSheetProps {
  record: SurveyRecord;
  onDelete: () => Promise<void>;
  onDismiss: () => void;
}

export function SurveyActionsSheet({
  record,
  onDelete,
  onDismiss,
}: SurveyActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { surveys } = useServices();
  const { editSurvey, repeatSurvey } = useWizardLauncher();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id, status } = record;

  function runAction(action: (surveyId: string) => unknown): void {
    onDismiss();
    action(id);
  }

  // The same sheet asks for confirmation, so that a deletion has only one modal to dismiss.
  if (isConfirmingDeletion) {
    return (
      <BottomSheet isFlush title={t('surveys.delete.title')} onDismiss={onDismiss}>
        <DeleteConfirmation status={status} onConfirm={onDelete} onCancel={onDismiss} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isFlush title={t('surveys.actions.title')} onDismiss={onDismiss}>
      {(status === 'draft' || status === 'failed') && (
        <ListRow
          icon={Pencil}
          title={t('surveys.actions.edit')}
          onPress={() => runAction(editSurvey)}
        />
      )}
      {status === 'failed' && (
        <ListRow
          icon={RotateCw}
          title={t('surveys.actions.retry')}
          onPress={() => runAction(surveys.retrySurvey)}
        />
      )}
      {status !== 'draft' && (
        <ListRow
          icon={Repeat}
          title={t('surveys.actions.repeat')}
          onPress={() => runAction(repeatSurvey)}
        />
      )}
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('surveys.actions.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </BottomSheet>
  );
}
