import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { hasHttpStatus } from '../../lib/api/apiError';
import { parseEmailAddress } from '../../models/auth/signInInput';
import { ErrorNotice } from '../errors/ErrorNotice';
import { isConnectionError, useIsServerUnreachable } from './useIsServerUnreachable';

interface SignInFormProps {
  initialEmail: string;
  offlineMessage: string;
  onCodeSent: (email: string) => void;
}

export function SignInForm({
  initialEmail,
  offlineMessage,
  onCodeSent,
}: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const { languageTag } = useLocale();
  const { session, passkeys } = useServices();
  const canUsePasskeys = useAdapters().passkeys.isAvailable();
  const isServerUnreachable = useIsServerUnreachable();
  const [emailText, setEmailText] = useState(initialEmail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const passkeySignIn = useMutation({ mutationFn: passkeys.signInWithPasskey });
  const codeRequest = useMutation({
    mutationFn: (address: string) => session.sendEmailCode(address, languageTag),
  });

  const email = parseEmailAddress(emailText);
  const isEmailRefused = hasHttpStatus(codeRequest.error, 400);
  const isEmailInvalid = isSubmitted && (email === null || isEmailRefused);
  const requestError = isEmailRefused ? null : (codeRequest.error ?? passkeySignIn.error);
  // The last code that was sent stays valid while further sends are rate limited.
  const enterCodeAction =
    email !== null && hasHttpStatus(codeRequest.error, 429)
      ? { label: t('auth.email.enterCode'), onPress: () => onCodeSent(email) }
      : undefined;

  function requestCode(): void {
    setIsSubmitted(true);
    if (email === null || codeRequest.isPending) return;
    Keyboard.dismiss();
    passkeySignIn.reset();
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  }

  function signInWithPasskey(): void {
    setIsSubmitted(false);
    codeRequest.reset();
    passkeySignIn.mutate();
  }

  return (
    <>
      {isServerUnreachable || isConnectionError(requestError) ? (
        <Notice tone="warning" icon={WifiOff} message={offlineMessage} />
      ) : (
        <ErrorNotice error={requestError} action={enterCodeAction} />
      )}
      {passkeySignIn.data === 'cancelled' && (
        <Notice tone="primary" message={t('auth.passkey.cancelled')} />
      )}
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        icon={Mail}
        value={emailText}
        error={isEmailInvalid ? t('auth.email.invalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        variant="tagline"
        onChangeText={(text) => {
          setEmailText(text);
          setIsSubmitted(false);
        }}
        onSubmitEditing={requestCode}
      />
      <Button
        label={codeRequest.isPending ? t('auth.email.sending') : t('auth.email.send')}
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      {canUsePasskeys && (
        <Button
          variant="outline"
          icon={KeyRound}
          label={t('auth.passkey.signIn')}
          isLoading={passkeySignIn.isPending}
          onPress={signInWithPasskey}
        />
      )}
    </>
  );
}
