import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { useLocale } from '../../../hooks/useLocale';
import { useSurveyRecords } from '../../../hooks/useSurveyRecords';
import { useTheme } from '../../../hooks/useTheme';
import type { ValidatedRecord } from '../../../models/survey/surveyRecord';
import { getSiteHistory } from '../../../models/surveyList/siteHistory';
import { ColumnChart } from '../../impact/charts/ColumnChart';
import { useFormatDensity } from './useFormatDensity';

// Fades the columns of the other surveys.
const FADED_ALPHA_HEX = '59';

function TrendBadge({ changePercent }: { changePercent: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.abs(changePercent);
  return changePercent < 0 ? (
    <Badge icon={TrendingDown} tone="success" label={t('surveys.history.less', { percent })} />
  ) : (
    <Badge icon={TrendingUp} tone="warning" label={t('surveys.history.more', { percent })} />
  );
}

/** Renders nothing for a site that was surveyed once. */
export function SiteHistoryCard({ record }: { record: ValidatedRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { colors } = useTheme();
  const formatDensity = useFormatDensity();
  const history = getSiteHistory(useSurveyRecords(), record);
  if (!history) {
    return null;
  }

  const entries = history.visits.map(({ id, date, itemsPer100M2 }) => {
    const density = formatDensity(itemsPer100M2);
    return {
      id,
      label: formatDate(date),
      value: itemsPer100M2,
      valueText: density,
      description: t('surveys.history.description', { date: formatDate(date), density }),
      color: id === record.id ? colors.primary : colors.primary + FADED_ALPHA_HEX,
    };
  });
  return (
    <Card>
      <View>
        <CardHeader title={t('surveys.history.title')} />
        <AppText variant="caption" color="muted">
          {t('surveys.history.caption', { count: history.surveyCount })}
        </AppText>
      </View>
      <ColumnChart entries={entries} />
      {history.changePercent ? (
        <View className="items-start">
          <TrendBadge changePercent={history.changePercent} />
        </View>
      ) : null}
    </Card>
  );
}
