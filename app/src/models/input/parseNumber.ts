import type { Result } from '../result';

export type DecimalSeparator = '.' | ',';

export type ParseNumberError =
  | { code: 'required' }
  | { code: 'invalidNumber' }
  | { code: 'ambiguousNumber'; groupedValue: number; decimalValue: number };

// 12, 2.5, 2,5, .5 and 2.
const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// 1,250 and 1.250: the separator is either a decimal separator or a thousands separator.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_FORMATS = [
  { groupSeparator: ',', pattern: /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/ },
  { groupSeparator: '.', pattern: /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/ },
  { groupSeparator: ' ', pattern: /^-?[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/ },
];

// The number pad of a phone set to Arabic can have only these digits and this decimal separator.
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

function normalizeNumberText(text: string, decimalSeparator: DecimalSeparator): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace('−', '-')
    .replace(/[\u0660-\u0669]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace(ARABIC_DECIMAL_SEPARATOR, decimalSeparator);
}

function parseDecimal(ungroupedText: string): number {
  return Number(ungroupedText.replace(',', '.'));
}

/**
 * Reads a typed number, with either decimal separator. decimalSeparator decides only text such as
 * "1,250": it is 1.25 where the comma is the decimal separator, and ambiguous elsewhere.
 */
export function parseNumber(
  typedText: string,
  decimalSeparator: DecimalSeparator,
): Result<number, ParseNumberError> {
  const text = normalizeNumberText(typedText, decimalSeparator);
  if (text === '') {
    return { ok: false, error: { code: 'required' } };
  }
  if (AMBIGUOUS_PATTERN.test(text) && !text.includes(decimalSeparator)) {
    const groupedValue = Number(text.replace(/[.,]/, ''));
    return {
      ok: false,
      error: { code: 'ambiguousNumber', groupedValue, decimalValue: parseDecimal(text) },
    };
  }
  if (UNGROUPED_PATTERN.test(text)) {
    return { ok: true, value: parseDecimal(text) };
  }
  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(text));
  if (format) {
    return { ok: true, value: parseDecimal(text.replaceAll(format.groupSeparator, '')) };
  }
  return { ok: false, error: { code: 'invalidNumber' } };
}

/** Writes value as a user would type it, so that parseNumber reads it back. */
export function formatInputNumber(
  value: number,
  decimalSeparator: DecimalSeparator,
  maxFractionDigits = 6,
): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace('.', decimalSeparator);
}
