import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { parseWeight } from '../../models/draft/validateDebris';
import { useDraft } from '../wizard/useDraft';

/** The draft's weight, such as "6.4 kg". Null while it is empty or invalid. */
export function useWeightText(): string | null {
  const { t } = useTranslation();
  const { decimalSeparator, formatQuantity } = useLocale();
  const { totalWeight, weightEstimated } = useDraft(({ debris }) => debris);
  const result = parseWeight(totalWeight, decimalSeparator);
  if (!result.ok || result.value === null) {
    return null;
  }
  const weight = formatQuantity(result.value, 'weight');
  return weightEstimated ? t('debris.weight.estimate', { weight }) : weight;
}
