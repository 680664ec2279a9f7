import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SignInForm } from '../../features/auth/SignInForm';
import { WelcomeLayout } from '../../features/auth/WelcomeLayout';
import { useSession } from '../../hooks/useSession';

/** The root layout's guard removes this screen once the session is signed in. */
export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, profile } = useSession();
  const variant = status === 'expired' ? 'expired' : 'welcome';

  return (
    <WelcomeLayout
      title={t(`auth.signIn.${variant}.title`)}
      message={t(`auth.signIn.${variant}.message`)}
      hasBackButton={status === 'expired'}
    >
      <SignInForm
        initialEmail={profile?.email ?? ''}
        offlineMessage={t(`auth.signIn.${variant}.offline`)}
        onCodeSent={(email) => router.navigate({ pathname: '/sign-in-code', params: { email } })}
      />
      <View className="-my-2 flex-row flex-wrap items-center justify-center">
        <AppText variant="caption" color="muted" className="max-w-full text-center">
          {t('auth.noPassword')}
        </AppText>
        <Touchable
          role="link"
          onPress={() => router.navigate('/about')}
          className="max-w-full rounded-tile"
          contentClassName="min-h-touch justify-center px-1"
        >
          <AppText variant="caption" font="bold" color="primary" className="text-center">
            {t('auth.privacyLink')}
          </AppText>
        </Touchable>
      </View>
    </WelcomeLayout>
  );
}
