import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AccountActionsCard } from '../../features/account/AccountActionsCard';
import { AccountMenuCard } from '../../features/account/AccountMenuCard';
import { ProfileCard } from '../../features/account/ProfileCard';
import { SettingsCard } from '../../features/account/SettingsCard';
import { SessionExpiredNotice } from '../../features/sync/SessionExpiredNotice';
import { useSyncStatus } from '../../features/sync/useSyncStatus';
import { useSession } from '../../hooks/useSession';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useSession();
  const syncStatus = useSyncStatus();

  if (!profile) return null;
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.account')} {...syncStatus} />}>
      <ScreenScrollView>
        <SessionExpiredNotice />
        <ProfileCard profile={profile} />
        <SettingsCard />
        <AccountMenuCard />
        <AccountActionsCard email={profile.email} />
      </ScreenScrollView>
    </Screen>
  );
}
