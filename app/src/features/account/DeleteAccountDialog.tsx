import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { ErrorNotice } from '../errors/ErrorNotice';

interface DeleteAccountDialogProps {
  email: string;
  onCancel: () => void;
}

export function DeleteAccountDialog({ email, onCancel }: DeleteAccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const deletion = useMutation({ mutationFn: session.deleteAccount });

  return (
    <ConfirmDialog
      icon={Trash2}
      tone="danger"
      title={t('account.deletion.title')}
      message={t('account.deletion.message', { email })}
      confirmLabel={t('account.deletion.confirm')}
      cancelLabel={t('account.deletion.cancel')}
      isConfirming={deletion.isPending}
      isConfirmDisabled={!isOnline}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    >
      {isOnline ? (
        <Notice tone="primary" icon={Download} message={t('account.deletion.exportHint')} />
      ) : (
        <Notice tone="warning" icon={WifiOff} message={t('account.deletion.offline')} />
      )}
      <ErrorNotice error={deletion.error} />
    </ConfirmDialog>
  );
}
