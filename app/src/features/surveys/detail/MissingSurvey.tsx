import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../../components/IllustratedMessage';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useSurveyStorageState } from '../../../hooks/useSurveyStorageState';
import { useSyncActivity } from '../../../hooks/useSyncActivity';
import { navigateBack } from '../../navigation/navigateBack';

/** A skeleton while the survey may still be loaded or restored, and "not found" after that. */
export function MissingSurvey(): ReactNode {
  const { t } = useTranslation();
  const { isFullyLoaded, hasReadError } = useSurveyStorageState();
  const { isRestoring } = useSyncActivity();
  const isPending = isRestoring || !(isFullyLoaded || hasReadError);

  return (
    <ScreenScrollView>
      {isPending ? (
        <Skeleton label={t('surveys.detail.loading')}>
          <SkeletonBlock className="h-48 rounded-card" />
          <SkeletonBlock className="h-28 rounded-card" />
          <SkeletonBlock className="h-48 rounded-card" />
        </Skeleton>
      ) : (
        <IllustratedMessage
          illustration="search"
          title={t('surveys.detail.notFoundTitle')}
          message={t('surveys.detail.notFoundMessage')}
          action={{ label: t('surveys.detail.notFoundAction'), onPress: navigateBack }}
        />
      )}
    </ScreenScrollView>
  );
}
