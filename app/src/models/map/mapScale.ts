import type { Units } from '../../types/api';
import { convertToSi, getUnitSymbol } from '../units';

export interface DistanceFormat {
  units: Units;
  formatNumber: (value: number, maxFractionDigits: number) => string;
}

interface DistanceUnit {
  symbol: string;
  lengthM: number;
}

const LONG_DISTANCE_UNITS: Record<Units, DistanceUnit> = {
  metric: { symbol: 'km', lengthM: 1000 },
  imperial: { symbol: 'mi', lengthM: 1609.344 },
};

function selectDistanceUnit(distanceM: number, units: Units): DistanceUnit {
  return distanceM >= LONG_DISTANCE_UNITS[units].lengthM
    ? LONG_DISTANCE_UNITS[units]
    : { symbol: getUnitSymbol('length', units), lengthM: convertToSi(1, 'length', units) };
}

/** Formats as "8.5 m", "38 m" or "1.2 km", or in feet and miles. */
export function formatDistance(distanceM: number, { units, formatNumber }: DistanceFormat): string {
  const unit = selectDistanceUnit(distanceM, units);
  const value = distanceM / unit.lengthM;
  return `${formatNumber(value, value < 10 ? 1 : 0)}\u00a0${unit.symbol}`;
}

/** Returns the longest distance up to maxLengthM that reads as 1, 2 or 5 times a power of ten. */
export function selectScaleLengthM(maxLengthM: number, units: Units): number {
  const unit = selectDistanceUnit(maxLengthM, units);
  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxValue) ?? 1;
  return multiplier * magnitude * unit.lengthM;
}
