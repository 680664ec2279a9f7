import type { LucideIcon } from 'lucide-react-native';
import Scan from 'lucide-react-native/icons/scan';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { countItems } from '../../models/survey/surveySummary';
import type { SurveyDetails } from '../../models/surveyList/surveyDetails';
import { useFormatDuration } from '../dive/useFormatDuration';

interface SurveyStatistic {
  icon: LucideIcon;
  value: string;
  label: string;
}

/** Lists the figures that the survey has, by importance. The item count is always first. */
export function useSurveyStatistics(details: SurveyDetails): SurveyStatistic[] {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useLocale();
  const formatDuration = useFormatDuration();
  const { totalWeightKg, weightEstimated, areaM2, durationMin, participants } = details;
  const itemCount = countItems(details);

  return [
    {
      icon: Trash2,
      value: formatNumber(itemCount),
      label: t('surveys.statistics.items', { count: itemCount }),
    },
    totalWeightKg !== null && {
      icon: Weight,
      value: formatQuantity(totalWeightKg, 'weight'),
      label: weightEstimated ? t('surveys.statistics.estimated') : t('surveys.statistics.removed'),
    },
    areaM2 !== null && {
      icon: Scan,
      value: formatQuantity(areaM2, 'area'),
      label: t('surveys.statistics.surveyed'),
    },
    durationMin !== null && {
      icon: Timer,
      value: formatDuration(durationMin),
      label: t('surveys.statistics.underwater'),
    },
    {
      icon: Users,
      value: formatNumber(participants),
      label: t('surveys.statistics.divers', { count: participants }),
    },
  ].filter((statistic) => statistic !== false);
}
