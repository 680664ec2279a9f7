import type { Units } from '../types/api';

export type Quantity = 'length' | 'area' | 'weight';

interface Unit {
  symbol: string;
  /** One of this unit in metres, square metres or kilograms. */
  siFactor: number;
}

const UNITS: Record<Units, Record<Quantity, Unit>> = {
  metric: {
    length: { symbol: 'm', siFactor: 1 },
    area: { symbol: 'm²', siFactor: 1 },
    weight: { symbol: 'kg', siFactor: 1 },
  },
  imperial: {
    length: { symbol: 'ft', siFactor: 0.3048 },
    area: { symbol: 'ft²', siFactor: 0.09290304 },
    weight: { symbol: 'lb', siFactor: 0.45359237 },
  },
};

export function getUnitSymbol(quantity: Quantity, units: Units): string {
  return UNITS[units][quantity].symbol;
}

export function convertToSi(value: number, quantity: Quantity, units: Units): number {
  return value * UNITS[units][quantity].siFactor;
}

export function convertFromSi(siValue: number, quantity: Quantity, units: Units): number {
  return siValue / UNITS[units][quantity].siFactor;
}
