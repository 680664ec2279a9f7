// Keeps the bar of a very small value visible.
const MIN_BAR_FRACTION = 0.02;

export interface ChartEntry {
  id: string;
  label: string;
  value: number;
  valueText: string;
  /** What a screen reader says in place of the label, bar and value. */
  description: string;
  color: string;
}

export interface ChartProps {
  entries: readonly ChartEntry[];
}

/** Returns a bar's length as a fraction of the longest bar of entries. */
export function getBarFraction(value: number, entries: readonly ChartEntry[]): number {
  const maxValue = Math.max(...entries.map((entry) => entry.value));
  return value === 0 ? 0 : Math.max(MIN_BAR_FRACTION, value / maxValue);
}
