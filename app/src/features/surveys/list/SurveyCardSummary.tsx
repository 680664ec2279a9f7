import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { countItems } from '../../../models/survey/surveySummary';
import { getSurveyOverview } from '../../../models/surveyList/surveyOverview';
import { StatusBadge } from '../../sync/StatusBadge';
import { useSurveyTitles } from '../useSurveyTitles';
import { SurveyThumbnail } from './SurveyThumbnail';

export function SurveyCardSummary({ record }: { record: SurveyRecord }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const overview = getSurveyOverview(record);
  const titles = useSurveyTitles(overview, 'weekday');

  const title = (
    <AppText
      variant={isCompact ? 'callout' : 'heading'}
      font="bold"
      numberOfLines={2}
      className="shrink"
    >
      {titles.title}
    </AppText>
  );
  const subtitle = (
    <AppText variant="caption" color="muted" className="shrink">
      {titles.subtitle}
    </AppText>
  );
  const status = <StatusBadge status={record.status} />;
  const total = overview.debrisFree ? (
    <Badge icon={Sparkles} label={t('surveys.debrisFree')} tone="accent" />
  ) : (
    <AppText variant="callout" font="bold" className="max-w-full shrink-0">
      {t('common.itemCount', { count: countItems(overview) })}
    </AppText>
  );

  return (
    <>
      <View className="flex-row items-center gap-3">
        <SurveyThumbnail record={record} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center justify-between gap-2">
            {title}
            {!isCompact && status}
          </View>
          <View className="flex-row items-center justify-between gap-2">
            {subtitle}
            {!isCompact && total}
          </View>
        </View>
      </View>
      {isCompact && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {status}
          {total}
        </View>
      )}
    </>
  );
}
