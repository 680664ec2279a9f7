import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../features/auth/CodeForm';
import { WelcomeLayout } from '../../features/auth/WelcomeLayout';
import { navigateBack } from '../../features/navigation/navigateBack';

export function SignInCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <WelcomeLayout
      hasBackButton
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
    >
      <CodeForm email={email} onChangeEmail={() => navigateBack('/sign-in')} />
    </WelcomeLayout>
  );
}
