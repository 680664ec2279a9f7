import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';
import { useWaitingSurveyCount } from '../../hooks/useWaitingSurveyCount';
import { ErrorNotice } from '../errors/ErrorNotice';

interface SignOutDialogProps {
  email: string;
  onCancel: () => void;
}

export function SignOutDialog({ email, onCancel }: SignOutDialogProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const records = useSurveyRecords();
  const signOut = useMutation({ mutationFn: session.signOut });
  const waitingCount = useWaitingSurveyCount();
  const draftCount = records.filter((record) => record.status === 'draft').length;

  return (
    <ConfirmDialog
      icon={LogOut}
      title={t('account.signOut.title')}
      message={
        waitingCount + draftCount > 0
          ? t('account.signOut.unsentMessage', { email })
          : t('account.signOut.message')
      }
      confirmLabel={t('account.signOut.action')}
      isConfirming={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onCancel}
    >
      {waitingCount > 0 && (
        <Notice tone="warning" message={t('account.signOut.waiting', { count: waitingCount })} />
      )}
      {draftCount > 0 && (
        <Notice
          tone="warning"
          icon={Pencil}
          message={t('account.signOut.drafts', { count: draftCount })}
        />
      )}
      <ErrorNotice error={signOut.error} />
    </ConfirmDialog>
  );
}
