import type { Position } from '../../types/api';

export const EARTH_RADIUS_M = 6_371_008.8;

/** The length of one degree of latitude. */
export const DEGREE_LENGTH_M = (EARTH_RADIUS_M * Math.PI) / 180;

// Seven decimals of a degree are about one centimetre.
const COORDINATE_DECIMAL_COUNT = 7;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the longitude that is equivalent to lng and within 180 degrees of referenceLng. */
function unwrapLongitude(lng: number, referenceLng: number): number {
  const difference = lng - referenceLng;
  return Math.abs(difference) <= 180 ? lng : lng - 360 * Math.round(difference / 360);
}

/** Returns position as it is stored: longitude from -180 to 180, rounded to a centimetre. */
export function normalizePosition({ lat, lng }: Position): Position {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(unwrapLongitude(lng, 0).toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

/** Makes longitudes continuous across the antimeridian, relative to the first position. */
export function unwrapPositions(positions: readonly Position[]): Position[] {
  const referenceLng = positions[0]?.lng ?? 0;
  return positions.map(({ lat, lng }) => ({ lat, lng: unwrapLongitude(lng, referenceLng) }));
}

export function isSamePosition(first: Position | null, second: Position | null): boolean {
  return first?.lat === second?.lat && first?.lng === second?.lng;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(start: Position, end: Position): number {
  const startLat = convertToRadians(start.lat);
  const endLat = convertToRadians(end.lat);
  const lngDifference = convertToRadians(end.lng - start.lng);
  const haversine =
    Math.sin((endLat - startLat) / 2) ** 2 +
    Math.cos(startLat) * Math.cos(endLat) * Math.sin(lngDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A planar approximation, for offsets of up to a few kilometres. The result is not normalized. */
export function offsetPosition(origin: Position, eastM: number, northM: number): Position {
  return {
    lat: origin.lat + northM / DEGREE_LENGTH_M,
    lng: origin.lng + eastM / (DEGREE_LENGTH_M * Math.cos(convertToRadians(origin.lat))),
  };
}
