import { useLocale } from '../../hooks/useLocale';
import type { ValidationContext } from '../../models/draft/validateDive';
import { formatWallClockDate } from '../../models/draft/wallClock';

export function useValidationContext(): ValidationContext {
  const { decimalSeparator } = useLocale();
  return { decimalSeparator, today: formatWallClockDate(new Date()) };
}
