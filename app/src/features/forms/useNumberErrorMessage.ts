import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import type { NumberError, NumberRange } from '../../models/input/numberInput';
import { formatInputNumber } from '../../models/input/parseNumber';
import { convertFromSi, getUnitSymbol } from '../../models/units';

/** Returns a function that formats a NumberError for display beside its field. */
export function useNumberErrorMessage(): (error: NumberError) => string {
  const { t } = useTranslation();
  const { decimalSeparator, units, formatNumber } = useLocale();

  function formatLimits({ min, max, quantity }: NumberRange): { min: string; max: string } {
    if (!quantity) {
      return { min: formatNumber(min), max: formatNumber(max) };
    }
    // Converted limits round inwards, so that each one shown is itself accepted.
    const shownMin = Math.ceil(convertFromSi(min, quantity, units) * 100) / 100;
    const shownMax = Math.floor(convertFromSi(max, quantity, units));
    return {
      min: formatNumber(shownMin, 2),
      max: `${formatNumber(shownMax)} ${getUnitSymbol(quantity, units)}`,
    };
  }

  return (error) => {
    switch (error.code) {
      case 'ambiguousNumber':
        return t('common.numberErrors.ambiguousNumber', {
          grouped: formatInputNumber(error.groupedValue, decimalSeparator),
          decimal: formatInputNumber(error.decimalValue, decimalSeparator),
        });
      case 'outOfRange':
        return t('common.numberErrors.outOfRange', formatLimits(error.range));
      default:
        return t(`common.numberErrors.${error.code}`);
    }
  };
}
