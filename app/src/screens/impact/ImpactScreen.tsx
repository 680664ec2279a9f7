import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ImpactPlaceholder } from '../../features/impact/ImpactPlaceholder';
import { ImpactTotals } from '../../features/impact/ImpactTotals';
import { useImpact } from '../../features/impact/useImpact';
import { SessionExpiredNotice } from '../../features/sync/SessionExpiredNotice';
import { useRefreshControl } from '../../features/sync/useRefreshControl';
import type { HeaderStatus } from '../../features/sync/useSyncStatus';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

export function ImpactScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useLocale();
  const { sync } = useServices();
  const { summary, status, refetchImpact } = useImpact();
  const refreshControl = useRefreshControl(() => {
    void sync.refreshSurveys();
    return refetchImpact();
  });

  function getHeaderStatus(): HeaderStatus {
    if (status === 'current' || status === 'updating') {
      const statusTone = status === 'current' ? 'success' : 'info';
      return { subtitle: t(`impact.status.${status}`), statusTone };
    }
    if (!summary) return { subtitle: t(`impact.status.${status}`), statusTone: 'warning' };
    const time = formatInstant(summary.fetchedAt);
    const subtitle =
      status === 'offline'
        ? t('impact.offlineLastUpdated', { time })
        : t('impact.lastUpdated', { time });
    return { subtitle, statusTone: 'warning' };
  }

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.impact')} {...getHeaderStatus()} />}>
      <ScreenScrollView testID="impact" refreshControl={refreshControl}>
        <SessionExpiredNotice />
        {summary && status === 'failed' && (
          <Notice
            tone="warning"
            isAnnounced={false}
            message={t('impact.updateFailed')}
            action={{ label: t('common.tryAgain'), onPress: refetchImpact }}
          />
        )}
        {summary ? (
          <ImpactTotals impact={summary} />
        ) : (
          <ImpactPlaceholder status={status} onRetry={refetchImpact} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
