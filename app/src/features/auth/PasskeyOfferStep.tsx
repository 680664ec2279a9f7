import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CeremonyOutcome } from '../../services/passkeyService';
import { AddPasskeyNotice } from '../account/AddPasskeyNotice';
import { useAddPasskey } from '../account/usePasskeys';
import { WelcomeLayout } from './WelcomeLayout';

export function PasskeyOfferStep({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const registration = useAddPasskey();
  useAnnouncement(t('auth.passkeyOffer.title'));

  function handleOutcome(outcome: CeremonyOutcome): void {
    if (outcome === 'completed') onFinish();
  }

  return (
    <WelcomeLayout title={t('auth.passkeyOffer.title')} message={t('auth.passkeyOffer.message')}>
      <AddPasskeyNotice outcome={registration.data} error={registration.error} />
      <Button
        icon={KeyRound}
        label={t('account.passkeys.add')}
        isLoading={registration.isPending}
        onPress={() => registration.mutate(undefined, { onSuccess: handleOutcome })}
      />
      <Button variant="outline" label={t('auth.passkeyOffer.skip')} onPress={onFinish} />
      <AppText variant="caption" color="muted" className="text-center">
        {t('auth.passkeyOffer.hint')}
      </AppText>
    </WelcomeLayout>
  );
}
