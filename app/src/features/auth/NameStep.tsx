import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useDisplayNameForm } from '../account/useDisplayNameForm';
import { WelcomeLayout } from './WelcomeLayout';

export function NameStep({ onSubmit }: { onSubmit: (displayName: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { fieldProps, submitForm } = useDisplayNameForm('', onSubmit);
  return (
    <WelcomeLayout title={t('auth.name.title')} message={t('auth.name.message')}>
      <TextField {...fieldProps} />
      <Button label={t('auth.name.continue')} onPress={submitForm} />
    </WelcomeLayout>
  );
}
