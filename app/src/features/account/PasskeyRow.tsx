import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../hooks/useLocale';
import type { Passkey } from '../../types/api';
import { ErrorNotice } from '../errors/ErrorNotice';
import { useRemovePasskey } from './usePasskeys';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useLocale();
  const removal = useRemovePasskey();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const date = formatInstant(passkey.createdAt, 'date');

  function closeConfirmation(): void {
    setIsConfirmationOpen(false);
    removal.reset();
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        title={t('account.passkeys.createdAt', { date })}
        subtitle={
          passkey.lastUsedAt === null
            ? t('account.passkeys.neverUsed')
            : t('account.passkeys.lastUsedAt', { date: formatInstant(passkey.lastUsedAt, 'date') })
        }
        trailing={
          <IconButton
            icon={Trash2}
            color="danger"
            label={t('account.passkeys.removeLabel', { date })}
            onPress={() => setIsConfirmationOpen(true)}
          />
        }
      />
      {isConfirmationOpen && (
        <ConfirmDialog
          icon={KeyRound}
          tone="danger"
          title={t('account.passkeys.removeTitle')}
          message={t('account.passkeys.removeMessage')}
          confirmLabel={t('common.remove')}
          isConfirming={removal.isPending}
          onConfirm={() => removal.mutate(passkey.id, { onSuccess: closeConfirmation })}
          onCancel={closeConfirmation}
        >
          <ErrorNotice error={removal.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
