import { z } from 'zod';
import { unitsValues } from '../../generated/apiSchema';
import type { Units } from '../../types/api';
import type { Result } from '../result';
import { convertFromSi, convertToSi, type Quantity } from '../units';
import {
  formatInputNumber,
  parseNumber,
  type DecimalSeparator,
  type ParseNumberError,
} from './parseNumber';

/** Text as it was typed, with the units it was typed in, so that a value cannot drift. */
export const quantityInputSchema = z.object({ text: z.string(), units: z.enum(unitsValues) });
export type QuantityInput = z.infer<typeof quantityInputSchema>;

export const EMPTY_QUANTITY_INPUT: QuantityInput = { text: '', units: 'metric' };

/** Inclusive limits; in SI units when quantity is set. */
export interface NumberRange {
  min: number;
  max: number;
  quantity?: Quantity;
}

export type NumberError =
  ParseNumberError | { code: 'notWholeNumber' } | { code: 'outOfRange'; range: NumberRange };

function checkRange(value: number, range: NumberRange): Result<number, NumberError> {
  return value >= range.min && value <= range.max
    ? { ok: true, value }
    : { ok: false, error: { code: 'outOfRange', range } };
}

export function checkWholeNumber(value: number, range: NumberRange): Result<number, NumberError> {
  return Number.isInteger(value)
    ? checkRange(value, range)
    : { ok: false, error: { code: 'notWholeNumber' } };
}

export function parseWholeNumber(
  text: string,
  range: NumberRange,
  decimalSeparator: DecimalSeparator,
): Result<number, NumberError> {
  const result = parseNumber(text, decimalSeparator);
  if (!result.ok) {
    return result;
  }
  // "1.000" parses as the integer 1, but was probably typed to mean 1000.
  if (/[.,]/.test(text)) {
    return { ok: false, error: { code: 'notWholeNumber' } };
  }
  return checkRange(result.value, range);
}

/** Returns the typed quantity in SI units. */
export function parseQuantity(
  input: QuantityInput,
  range: Required<NumberRange>,
  decimalSeparator: DecimalSeparator,
): Result<number, NumberError> {
  const result = parseNumber(input.text, decimalSeparator);
  return result.ok
    ? checkRange(convertToSi(result.value, range.quantity, input.units), range)
    : result;
}

/** Returns the input converted for display in units. Unreadable text keeps its own units. */
export function convertQuantityInput(
  input: QuantityInput,
  quantity: Quantity,
  units: Units,
  decimalSeparator: DecimalSeparator,
): QuantityInput {
  if (input.units === units || input.text === '') {
    return { text: input.text, units };
  }
  const result = parseNumber(input.text, decimalSeparator);
  if (!result.ok) {
    return input;
  }
  const value = convertFromSi(convertToSi(result.value, quantity, input.units), quantity, units);
  return { text: formatInputNumber(value, decimalSeparator, 2), units };
}
