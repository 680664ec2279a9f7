import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { ErrorNotice } from '../errors/ErrorNotice';

// The confirm button can open under the finger, where a double tap would press it.
const CONFIRM_DELAY_SECONDS = 1;

export function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const remainingDelaySeconds = useCountdown(CONFIRM_DELAY_SECONDS);
  const deletion = useMutation({ mutationFn: session.deleteAccount });

  return (
    <ConfirmDialog
      icon={Trash2}
      tone="danger"
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      isConfirming={deletion.isPending}
      isConfirmDisabled={!isOnline || remainingDelaySeconds > 0}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    >
      {isOnline ? (
        <ErrorNotice error={deletion.error} />
      ) : (
        <Notice tone="warning" icon={WifiOff} message={t('account.deletion.offline')} />
      )}
    </ConfirmDialog>
  );
}
