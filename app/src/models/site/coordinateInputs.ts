import type { Position } from '../../types/api';
import { formatInputNumber, type DecimalSeparator } from '../input/parseNumber';
import type { Result } from '../result';
import {
  AXES,
  normalizeCoordinateText,
  parseCoordinate,
  type Axis,
  type CoordinateErrorCode,
} from './parseCoordinate';
import { splitCoordinatePair } from './splitCoordinatePair';

export type Hemisphere<InputAxis extends Axis> = (typeof AXES)[InputAxis]['hemispheres'][number];

/** A text field and its hemisphere control. A sign or letter in text overrides hemisphere. */
export interface CoordinateInput<InputAxis extends Axis> {
  text: string;
  hemisphere: Hemisphere<InputAxis>;
}

export interface CoordinateInputs {
  manualLatitude: CoordinateInput<'latitude'>;
  manualLongitude: CoordinateInput<'longitude'>;
}

export function createCoordinateInputs(
  { lat, lng }: Position,
  decimalSeparator: DecimalSeparator,
): CoordinateInputs {
  const formatDegrees = (degrees: number): string =>
    formatInputNumber(Math.abs(degrees), decimalSeparator, 7);
  return {
    manualLatitude: { text: formatDegrees(lat), hemisphere: lat < 0 ? 'S' : 'N' },
    manualLongitude: { text: formatDegrees(lng), hemisphere: lng < 0 ? 'W' : 'E' },
  };
}

/** Returns the hemisphere that input means, which is the one that its control shows. */
export function resolveHemisphere<InputAxis extends Axis>(
  input: CoordinateInput<InputAxis>,
  axis: InputAxis,
): Hemisphere<InputAxis> {
  const result = parseCoordinate(input.text, axis);
  if (!result.ok || result.value.isNegative === null) {
    return input.hemisphere;
  }
  return AXES[axis].hemispheres[result.value.isNegative ? 1 : 0];
}

/** Returns signed degrees. */
export function parseCoordinateInput<InputAxis extends Axis>(
  input: CoordinateInput<InputAxis>,
  axis: InputAxis,
): Result<number, CoordinateErrorCode> {
  const result = parseCoordinate(input.text, axis);
  if (!result.ok) {
    return result;
  }
  const { degrees } = result.value;
  const isNegative = resolveHemisphere(input, axis) === AXES[axis].hemispheres[1];
  return { ok: true, value: isNegative ? -degrees : degrees };
}

/** Sets the control, and removes from the text any sign or letter that would override it. */
export function setHemisphere<InputAxis extends Axis>(
  input: CoordinateInput<InputAxis>,
  hemisphere: Hemisphere<InputAxis>,
): CoordinateInput<InputAxis> {
  const text = normalizeCoordinateText(input.text).replace(/^[NSEW+\- ]+|[NSEW ]+$/g, '');
  return { text, hemisphere };
}

/** Applies setHemisphere to the input of the axis that hemisphere belongs to. */
export function setPairHemisphere(
  pair: CoordinateInputs,
  hemisphere: Hemisphere<Axis>,
): CoordinateInputs {
  return hemisphere === 'N' || hemisphere === 'S'
    ? { ...pair, manualLatitude: setHemisphere(pair.manualLatitude, hemisphere) }
    : { ...pair, manualLongitude: setHemisphere(pair.manualLongitude, hemisphere) };
}

/** Moves a sign or letter from the text to the control. Invalid text stays as it was typed. */
export function normalizeCoordinateInput<InputAxis extends Axis>(
  input: CoordinateInput<InputAxis>,
  axis: InputAxis,
): CoordinateInput<InputAxis> {
  return parseCoordinate(input.text, axis).ok
    ? setHemisphere(input, resolveHemisphere(input, axis))
    : input;
}

/** Fills both inputs from text that holds both coordinates; there, unsigned means north or east. */
export function parseCoordinatePair(text: string): CoordinateInputs | null {
  const pair = splitCoordinatePair(text);
  if (!pair) {
    return null;
  }
  const { latitude, longitude } = pair;
  return {
    manualLatitude: normalizeCoordinateInput({ text: latitude, hemisphere: 'N' }, 'latitude'),
    manualLongitude: normalizeCoordinateInput({ text: longitude, hemisphere: 'E' }, 'longitude'),
  };
}
