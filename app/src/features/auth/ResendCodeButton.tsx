import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useCountdown } from '../../hooks/useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  isSending: boolean;
  onPress: () => void;
}

/** Shows a countdown from the time it mounts, then the button. */
export function ResendCodeButton({ isSending, onPress }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(RESEND_DELAY_SECONDS);

  if (seconds === 0 && !isSending) {
    return <TextButton label={t('auth.code.resend')} onPress={onPress} />;
  }
  return (
    <View className="min-h-touch max-w-full justify-center px-2">
      <AppText variant="callout" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
        {isSending ? t('auth.email.sending') : t('auth.code.resendCountdown', { seconds })}
      </AppText>
    </View>
  );
}
