import { useLocale } from '../../../hooks/useLocale';

/** Formats items per 100 m² with at least two significant digits, so that few items never read 0. */
export function useFormatDensity(): (itemsPer100M2: number) => string {
  const { formatNumber } = useLocale();
  return (itemsPer100M2) => {
    const magnitude = itemsPer100M2 > 0 ? Math.floor(Math.log10(itemsPer100M2)) : 0;
    return formatNumber(itemsPer100M2, Math.max(0, 1 - magnitude));
  };
}
