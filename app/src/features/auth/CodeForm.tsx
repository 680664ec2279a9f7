import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { hasHttpStatus } from '../../lib/api/apiError';
import { SIGN_IN_CODE_LENGTH } from '../../models/auth/signInInput';
import { ErrorNotice } from '../errors/ErrorNotice';
import { useErrorMessage } from '../errors/useErrorMessage';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { languageTag } = useLocale();
  const { haptics } = useAdapters();
  const { session } = useServices();
  const getErrorMessage = useErrorMessage();
  const [digits, setDigits] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [resendCount, setResendCount] = useState(0);

  const verification = useMutation({
    mutationFn: (code: string) => session.verifyEmailCode(email, code),
    onError: (error) => {
      haptics.playFeedback('error');
      // After a connection or server error, the same digits can be sent again.
      if (hasHttpStatus(error, 400) || hasHttpStatus(error, 429)) setDigits('');
    },
  });
  const resend = useMutation({
    mutationFn: () => session.sendEmailCode(email, languageTag),
    onSuccess: () => {
      setDigits('');
      setIsIncomplete(false);
      verification.reset();
      setResendCount((count) => count + 1);
    },
  });

  const incompleteMessage = isIncomplete ? t('auth.code.incomplete') : undefined;
  const fieldError = verification.error ? getErrorMessage(verification.error) : incompleteMessage;

  function verifyCode(code: string): void {
    const isComplete = code.length === SIGN_IN_CODE_LENGTH;
    setIsIncomplete(!isComplete);
    if (isComplete) verification.mutate(code);
  }

  function handleChange(nextDigits: string): void {
    if (verification.isPending) return;
    setDigits(nextDigits);
    setIsIncomplete(false);
    verification.reset();
    if (nextDigits.length === SIGN_IN_CODE_LENGTH) verifyCode(nextDigits);
  }

  return (
    <>
      <ErrorNotice error={resend.error} />
      {resend.isSuccess && fieldError === undefined && (
        <Notice tone="primary" icon={MailCheck} message={t('auth.code.resent')} />
      )}
      <CodeField
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        error={fieldError}
        digits={digits}
        onChange={handleChange}
      />
      <Button
        label={verification.isPending ? t('auth.code.verifying') : t('auth.code.verify')}
        isLoading={verification.isPending}
        onPress={() => verifyCode(digits)}
      />
      <View className="-m-2 flex-row flex-wrap justify-between">
        <ResendCodeButton key={resendCount} isSending={resend.isPending} onPress={resend.mutate} />
        <TextButton label={t('auth.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
