import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { listMonthlyItemsPages } from '../../models/impact/monthlyItems';
import type { SurveyRequest } from '../../types/api';
import { ColumnChart } from './charts/ColumnChart';

export function MonthlyItemsCard({ surveys }: { surveys: readonly SurveyRequest[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useLocale();
  const { colors } = useTheme();
  const pages = useMemo(() => listMonthlyItemsPages(surveys), [surveys]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const page = pages[pageIndex];
  if (!page) {
    return null;
  }

  const period = t('impact.monthly.period', {
    firstMonth: formatDate(page.firstMonthStart, 'monthYear'),
    lastMonth: formatDate(page.lastMonthStart, 'monthYear'),
  });
  const entries = page.months.map(({ monthStart, itemCount }) => ({
    id: monthStart,
    label: formatDate(monthStart, 'shortMonth'),
    value: itemCount,
    valueText: formatNumber(itemCount),
    description: t('common.labelledValue', {
      label: formatDate(monthStart, 'monthYear'),
      value: t('common.itemCount', { count: itemCount }),
    }),
    color: colors.primary,
  }));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <CardHeader title={t('impact.monthly.title')} />
          <AppText variant="caption" color="muted">
            {period}
          </AppText>
        </View>
        {pages.length > 1 && (
          <View className="flex-row gap-2">
            <IconButton
              icon={ChevronLeft}
              label={t('impact.monthly.earlier')}
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => setSelectedIndex(pageIndex + 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('impact.monthly.later')}
              isDisabled={pageIndex === 0}
              onPress={() => setSelectedIndex(pageIndex - 1)}
            />
          </View>
        )}
      </View>
      <ColumnChart entries={entries} />
    </Card>
  );
}
