import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

const STATISTIC_COUNT = 3;
const BAR_WIDTH_CLASS_NAMES = ['w-3/5', 'w-2/5', 'w-1/4', 'w-1/6', 'w-1/12'];

export function ImpactSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Skeleton label={t('impact.loading')}>
      <SkeletonBlock className="h-56 rounded-sheet" />
      <Card className="flex-row">
        {Array.from({ length: STATISTIC_COUNT }, (_, index) => (
          <View key={index} className="flex-1 items-center gap-2">
            <SkeletonBlock className="h-8 w-8 rounded-full" />
            <SkeletonBlock className="h-5 w-12 rounded-full" />
            <SkeletonBlock className="h-3 w-16 rounded-full" />
          </View>
        ))}
      </Card>
      <Card>
        <SkeletonBlock className="h-5 w-40 rounded-full" />
        {BAR_WIDTH_CLASS_NAMES.map((widthClassName) => (
          <View key={widthClassName} className="flex-row gap-5 py-0.5">
            <SkeletonBlock className="h-3.5 w-20 rounded-full" />
            <SkeletonBlock className={`h-3.5 rounded-full ${widthClassName}`} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
