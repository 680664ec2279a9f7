import type { Position } from '../../types/api';

/** Uses the decimal point in every language, as a GPS does, since a comma separates the pair. */
export function formatPosition({ lat, lng }: Position): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
