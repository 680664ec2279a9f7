import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import type { Impact } from '../../types/api';

const TOTAL_NAMES = ['surveys', 'items', 'kg'] as const;
const USER_CELL_CLASS_NAME = 'w-[29%] text-right';
const GLOBAL_CELL_CLASS_NAME = 'w-[38%] text-right';

interface TotalsRowProps {
  label: string;
  userValue: string;
  globalValue: string;
}

function RegularCells({ label, userValue, globalValue }: TotalsRowProps): ReactNode {
  return (
    <View className="flex-row">
      <AppText variant="callout" color="pale" className="flex-1">
        {label}
      </AppText>
      <AppText variant="callout" font="bold" color="white" className={USER_CELL_CLASS_NAME}>
        {userValue}
      </AppText>
      <AppText variant="callout" color="white" className={GLOBAL_CELL_CLASS_NAME}>
        {globalValue}
      </AppText>
    </View>
  );
}

function CompactCells({ label, userValue, globalValue }: TotalsRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="callout" font="semibold" color="white">
          {label}
        </AppText>
        <AppText variant="callout" font="bold" color="white">
          {userValue}
        </AppText>
      </View>
      <AppText variant="caption" color="pale">
        {t('impact.totals.worldwideValue', { globalValue })}
      </AppText>
    </>
  );
}

/** The user's totals beside the global ones, for use on the hero gradient. */
export function TotalsTable({ impact }: { impact: Impact }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useLocale();
  const isCompact = useIsCompactLayout();

  const rows = TOTAL_NAMES.map((name) => {
    const formatTotal = (total: number): string =>
      name === 'kg' ? formatQuantity(total, 'weight') : formatNumber(total);
    return {
      label: t(`impact.totals.names.${name}`),
      userValue: formatTotal(impact.userTotals[name]),
      globalValue: formatTotal(impact.globalTotals[name]),
    };
  });

  return (
    <View className={isCompact ? 'gap-2.5' : 'gap-1.5'}>
      {!isCompact && (
        <View aria-hidden className="flex-row justify-end">
          <AppText variant="label" color="white" className={`uppercase ${USER_CELL_CLASS_NAME}`}>
            {t('impact.totals.you')}
          </AppText>
          <AppText variant="label" color="white" className={`uppercase ${GLOBAL_CELL_CLASS_NAME}`}>
            {t('impact.totals.worldwide')}
          </AppText>
        </View>
      )}
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={t('impact.totals.description', row)}
        >
          {isCompact ? <CompactCells {...row} /> : <RegularCells {...row} />}
        </View>
      ))}
    </View>
  );
}
