import Scan from 'lucide-react-native/icons/scan';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatColumns } from '../../components/StatColumns';
import { useLocale } from '../../hooks/useLocale';
import { getUnitSymbol } from '../../models/units';
import type { Impact } from '../../types/api';

export function ImpactStatistics({ totals }: { totals: Impact['userTotals'] }): ReactNode {
  const { t } = useTranslation();
  const { units, formatNumber, formatQuantityValue } = useLocale();
  const statistics = [
    {
      icon: Scan,
      value: formatQuantityValue(totals.areaM2, 'area'),
      label: t('impact.statistics.area', { unit: getUnitSymbol('area', units) }),
    },
    {
      icon: Sparkles,
      value: formatNumber(totals.debrisFree),
      label: t('impact.statistics.debrisFree'),
    },
    {
      icon: Turtle,
      value: formatNumber(totals.wildlife),
      label: t('impact.statistics.wildlife', { count: totals.wildlife }),
    },
  ];
  return <StatColumns statistics={statistics} />;
}
