import { convertFromSi, getUnitSymbol, type Quantity } from '../models/units';
import type { Units } from '../types/api';
import { memoizeByKey } from './memoizeByKey';

// Wall-clock values are parsed and formatted as UTC, so that no time zone shifts them.
const DATE_STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' },
  monthYear: { month: 'long', year: 'numeric', timeZone: 'UTC' },
  shortMonth: { month: 'short', timeZone: 'UTC' },
} as const;
const TIME_STYLE = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;
const INSTANT_STYLES = {
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
} as const;

const NO_BREAK_SPACE = '\u00a0';

export interface Formatters {
  units: Units;
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** siValue in the user's units, without the symbol. */
  formatQuantityValue(siValue: number, quantity: Quantity): string;
  /** siValue in the user's units, such as "6.4 kg". */
  formatQuantity(siValue: number, quantity: Quantity): string;
  /** date is wall-clock "YYYY-MM-DD". */
  formatDate(date: string, style?: keyof typeof DATE_STYLES): string;
  /** time is wall-clock "HH:mm". */
  formatTime(time: string): string;
  /** An ISO timestamp or epoch milliseconds, in the device's time zone. */
  formatInstant(instant: string | number, style?: keyof typeof INSTANT_STYLES): string;
}

function getFractionDigitCount(value: number, quantity: Quantity): number {
  if (quantity === 'area' || value >= 100) {
    return 0;
  }
  return quantity === 'weight' && value < 10 ? 2 : 1;
}

export function createFormatters(languageTag: string, units: Units): Formatters {
  // Constructing an Intl formatter is a slow native call on Hermes.
  const getNumberFormat = memoizeByKey(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );
  const getDateFormat = memoizeByKey(
    (style: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, style),
  );

  function formatQuantityValue(siValue: number, quantity: Quantity): string {
    const value = convertFromSi(siValue, quantity, units);
    return getNumberFormat(getFractionDigitCount(value, quantity)).format(value);
  }

  return {
    units,
    formatNumber: (value, maxFractionDigits = 0) =>
      getNumberFormat(maxFractionDigits).format(value),
    formatQuantityValue,
    formatQuantity: (siValue, quantity) =>
      formatQuantityValue(siValue, quantity) + NO_BREAK_SPACE + getUnitSymbol(quantity, units),
    formatDate: (date, style = 'full') =>
      getDateFormat(DATE_STYLES[style]).format(new Date(`${date}T00:00:00Z`)),
    formatTime: (time) => getDateFormat(TIME_STYLE).format(new Date(`1970-01-01T${time}:00Z`)),
    formatInstant: (instant, style = 'dateTime') =>
      new Date(instant).toLocaleString(languageTag, INSTANT_STYLES[style]),
  };
}
