import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AddPasskeyNotice } from '../../features/account/AddPasskeyNotice';
import { PasskeyList } from '../../features/account/PasskeyList';
import { useAddPasskey, usePasskeys } from '../../features/account/usePasskeys';
import { BackButton } from '../../features/navigation/BackButton';
import { SessionExpiredNotice } from '../../features/sync/SessionExpiredNotice';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsOnline } from '../../hooks/useIsOnline';

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canUsePasskeys = useAdapters().passkeys.isAvailable();
  const { isError } = usePasskeys();
  const registration = useAddPasskey();
  const canAddPasskey = canUsePasskeys && isOnline && !isError;

  return (
    <Screen
      header={
        <ScreenHeader
          leading={<BackButton />}
          title={t('account.passkeys.title')}
          subtitle={t('account.passkeys.subtitle')}
        />
      }
      footer={
        canAddPasskey && (
          <Button
            icon={Plus}
            label={t('account.passkeys.add')}
            isLoading={registration.isPending}
            onPress={registration.mutate}
          />
        )
      }
    >
      <ScreenScrollView>
        <SessionExpiredNotice />
        {!canUsePasskeys && <Notice tone="primary" message={t('account.passkeys.unavailable')} />}
        <AddPasskeyNotice outcome={registration.data} error={registration.error} />
        <PasskeyList />
      </ScreenScrollView>
    </Screen>
  );
}
