import type { Position } from '../../types/api';
import { normalizePosition } from './position';

type Bounds = [west: number, south: number, east: number, north: number];

/**
 * Returns the narrowest bounds of positions, which must not be empty. East exceeds 180 when the
 * bounds cross the antimeridian.
 */
export function calculateBounds(positions: readonly Position[]): Bounds {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions
    .map((position) => normalizePosition(position).lng)
    .sort((first, second) => first - second);
  let west = Math.min(...longitudes);
  let east = Math.max(...longitudes);
  // The bounds exclude the widest gap between adjacent longitudes.
  longitudes.forEach((lng, index) => {
    const nextLng = longitudes[index + 1];
    if (nextLng !== undefined && lng + 360 - nextLng < east - west) {
      west = nextLng;
      east = lng + 360;
    }
  });
  return [west, Math.min(...latitudes), east, Math.max(...latitudes)];
}
