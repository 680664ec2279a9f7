import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useErrorMessage } from '../errors/useErrorMessage';
import { PasskeyRow } from './PasskeyRow';
import { usePasskeys } from './usePasskeys';

export function PasskeyList(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { data: passkeys, error, refetch } = usePasskeys();

  if (!isOnline) {
    return (
      <IllustratedMessage
        illustration="offline"
        title={t('account.passkeys.offlineTitle')}
        message={t('account.passkeys.offlineMessage')}
      />
    );
  }
  if (error) {
    return (
      <IllustratedMessage
        illustration="error"
        title={t('account.passkeys.errorTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    );
  }
  if (!passkeys) {
    return (
      <Skeleton label={t('account.passkeys.loading')}>
        <SkeletonBlock className="h-16 rounded-card" />
        <SkeletonBlock className="h-4 w-3/4 rounded-full" />
      </Skeleton>
    );
  }
  if (passkeys.length === 0) {
    return (
      <IllustratedMessage
        illustration="reef"
        title={t('account.passkeys.emptyTitle')}
        message={t('account.passkeys.description')}
      />
    );
  }
  return (
    <>
      <Card isFlush>
        {passkeys.map((passkey, index) => (
          <Fragment key={passkey.id}>
            {index > 0 && <Divider />}
            <PasskeyRow passkey={passkey} />
          </Fragment>
        ))}
      </Card>
      <AppText variant="caption" color="muted" className="px-1">
        {t('account.passkeys.description')}
      </AppText>
    </>
  );
}
