import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { ImpactSkeleton } from './ImpactSkeleton';
import type { ImpactStatus } from './useImpact';
import { WaitingNotice } from './WaitingNotice';

interface ImpactPlaceholderProps {
  status: ImpactStatus;
  onRetry: () => void;
}

/** Shown while there are no totals, not even stored ones. */
export function ImpactPlaceholder({ status, onRetry }: ImpactPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'updating' || status === 'current') {
    return <ImpactSkeleton />;
  }
  const retryAction = { label: t('common.tryAgain'), icon: RotateCw, onPress: onRetry };
  return (
    <>
      <WaitingNotice />
      <IllustratedMessage
        illustration={status === 'failed' ? 'error' : 'offline'}
        title={t(`impact.unavailable.${status}.title`)}
        message={t(`impact.unavailable.${status}.message`)}
        action={status === 'failed' ? retryAction : undefined}
      />
    </>
  );
}
