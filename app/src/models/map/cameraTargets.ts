import type { Position } from '../../types/api';
import { offsetPosition } from '../geometry/position';
import type { CameraTarget, DeviceMarker } from './mapProtocol';

/** A phone's width spans about 115 m. */
export const SITE_ZOOM = 18;
/** A phone's width spans about 1.3 km, a little more than the side of the largest site. */
export const MIN_EDITING_ZOOM = 14.5;
/** A phone's width spans about 15 km, which shows a position against its coast. */
export const COAST_ZOOM = 11;
const MAX_POLYGON_ZOOM = 20;
const CIRCLE_POINT_COUNT = 48;

// This centre puts the open Pacific under the map's buttons.
export const WORLD_TARGET: CameraTarget = {
  kind: 'camera',
  camera: { center: { lat: 15, lng: 55 }, zoom: -0.4 },
};

export function createCirclePoints(center: Position, radiusM: number): Position[] {
  return Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
    return offsetPosition(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
}

/** Frames positions; with none, the world. */
export function createBoundsTarget(positions: Position[], maxZoom: number): CameraTarget {
  return positions.length > 0 ? { kind: 'bounds', positions, maxZoom } : WORLD_TARGET;
}

/** Under 3 points, the zoom is capped at SITE_ZOOM, so that the remaining points fit in view. */
export function createPolygonTarget(points: Position[]): CameraTarget {
  return createBoundsTarget(points, points.length >= 3 ? MAX_POLYGON_ZOOM : SITE_ZOOM);
}

/** Frames the whole accuracy circle, so that a coarse position does not look exact. */
export function createDeviceTarget({ position, accuracyM }: DeviceMarker): CameraTarget {
  return createBoundsTarget(createCirclePoints(position, accuracyM ?? 0), SITE_ZOOM);
}
