import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IllustratedMessage } from '../../../components/IllustratedMessage';
import { Notice } from '../../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useServices } from '../../../hooks/useServices';
import { useSurveyStorageState } from '../../../hooks/useSurveyStorageState';
import { useSyncActivity } from '../../../hooks/useSyncActivity';
import { useWizardLauncher } from '../../wizard/useWizardLauncher';

const SKELETON_CARD_COUNT = 5;

function SkeletonCards({ label }: { label: string }): ReactNode {
  return (
    <Skeleton label={label}>
      <SkeletonBlock className="mx-1 mt-1.5 h-3 w-28 rounded-full" />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} isFlush className="flex-row items-center gap-3 p-3.5">
          <SkeletonBlock className="h-14 w-14 rounded-field" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-4 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 w-4/5 rounded-full" />
          </View>
          <SkeletonBlock className="h-6 w-20 self-start rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}

/** Shown while the list has no row. */
export function SurveyListPlaceholder({ isSearching }: { isSearching: boolean }): ReactNode {
  const { t } = useTranslation();
  const { startSurvey } = useWizardLauncher();
  const { isLoading } = useSurveyStorageState();
  const { isRestoring, lastRunError } = useSyncActivity();
  const isCompact = useIsCompactLayout();
  const { sync } = useServices();

  if (isLoading || isRestoring) {
    return (
      <SkeletonCards label={isRestoring ? t('sync.status.restoring') : t('surveys.loading')} />
    );
  }
  return isSearching ? (
    <IllustratedMessage
      size="small"
      illustration="search"
      title={t('surveys.search.noMatchTitle')}
      message={t('surveys.search.noMatchMessage')}
    />
  ) : (
    <>
      {lastRunError && (
        <Notice
          tone="warning"
          message={t('surveys.empty.pullFailed')}
          action={{ label: t('common.tryAgain'), onPress: sync.refreshSurveys }}
        />
      )}
      <View className="w-full max-w-[328px] grow self-center">
        <IllustratedMessage
          size={isCompact ? 'small' : 'regular'}
          illustration="turtle"
          title={t('surveys.empty.title')}
          message={t('surveys.empty.message')}
          action={{ label: t('surveys.empty.action'), icon: Plus, onPress: startSurvey }}
        />
      </View>
    </>
  );
}
