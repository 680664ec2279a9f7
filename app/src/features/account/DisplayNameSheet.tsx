import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import { ErrorNotice } from '../errors/ErrorNotice';
import { useDisplayNameForm } from './useDisplayNameForm';

interface DisplayNameSheetProps {
  initialName: string;
  onDismiss: () => void;
}

export function DisplayNameSheet({ initialName, onDismiss }: DisplayNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const update = useMutation({ mutationFn: session.updateProfile, onSuccess: onDismiss });
  const { fieldProps, submitForm } = useDisplayNameForm(initialName, (displayName) =>
    update.mutate({ displayName }),
  );

  return (
    <BottomSheet
      title={t('account.name.edit')}
      onDismiss={onDismiss}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <ErrorNotice error={update.error} />
      <TextField autoFocus {...fieldProps} />
    </BottomSheet>
  );
}
