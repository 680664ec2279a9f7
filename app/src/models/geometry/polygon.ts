import type { Position } from '../../types/api';
import {
  convertToRadians,
  EARTH_RADIUS_M,
  isSamePosition,
  normalizePosition,
  unwrapPositions,
} from './position';

export interface Edge {
  /** The index of start among the polygon's points. */
  startIndex: number;
  start: Position;
  end: Position;
}

// In square degrees: about 0.01 m². Below it, rounding error dominates the centroid formula.
const MIN_CENTROID_WEIGHT = 1e-12;

/** Returns the edges of the closed ring, with unwrapped longitudes and no zero-length edge. */
export function listEdges(points: readonly Position[]): Edge[] {
  const ring = unwrapPositions(points);
  return ring
    .map((start, startIndex) => ({
      startIndex,
      start,
      end: ring[(startIndex + 1) % ring.length] ?? start,
    }))
    .filter(({ start, end }) => !isSamePosition(start, end));
}

/** Returns twice the signed area of the triangle, in square degrees: positive for a left turn. */
export function calculateCrossProduct(origin: Position, first: Position, second: Position): number {
  return (
    (first.lng - origin.lng) * (second.lat - origin.lat) -
    (first.lat - origin.lat) * (second.lng - origin.lng)
  );
}

/** Applies the spherical shoelace formula to a simple polygon of either winding. */
export function calculatePolygonAreaM2(points: readonly Position[]): number {
  const edgeSum = listEdges(points).reduce(
    (sum, { start, end }) =>
      sum +
      convertToRadians(end.lng - start.lng) *
        (Math.sin(convertToRadians(start.lat)) + Math.sin(convertToRadians(end.lat))),
    0,
  );
  return (Math.abs(edgeSum) * EARTH_RADIUS_M ** 2) / 2;
}

/** positions must be unwrapped and not empty. */
export function calculateMeanPosition(positions: readonly Position[]): Position {
  return {
    lat: positions.reduce((sum, { lat }) => sum + lat, 0) / positions.length,
    lng: positions.reduce((sum, { lng }) => sum + lng, 0) / positions.length,
  };
}

/** Returns the centre of area of a simple polygon, or null when it encloses no area. */
export function calculateCentroid(points: readonly Position[]): Position | null {
  const [origin] = points;
  if (!origin) {
    return null;
  }
  const total = { weight: 0, lat: 0, lng: 0 };
  for (const { start, end } of listEdges(points)) {
    const weight = calculateCrossProduct(origin, start, end);
    const triangleCentroid = calculateMeanPosition([origin, start, end]);
    total.weight += weight;
    total.lat += weight * triangleCentroid.lat;
    total.lng += weight * triangleCentroid.lng;
  }
  return Math.abs(total.weight) < MIN_CENTROID_WEIGHT
    ? null
    : normalizePosition({ lat: total.lat / total.weight, lng: total.lng / total.weight });
}
