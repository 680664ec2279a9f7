import type { Feature } from 'geojson';
import { findIntersectingEdges } from '../src/models/geometry/intersections';
import { listEdges } from '../src/models/geometry/polygon';
import { unwrapPositions } from '../src/models/geometry/position';
import { createCirclePoints } from '../src/models/map/cameraTargets';
import type { MapOverlay } from '../src/models/map/mapProtocol';
import type { Position } from '../src/types/api';
import { createFeature } from './overlayLayers';

function getCoordinates({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}

function createRingFeature(points: Position[]): Feature {
  const ring = unwrapPositions([...points, ...points.slice(0, 1)]).map(getCoordinates);
  return createFeature({ type: 'Polygon', coordinates: [ring] });
}

/** Returns one line per edge and, when the polygon is simple, its fill. */
export function createPolygonFeatures(points: Position[]): Feature[] {
  const intersectingIndexes = findIntersectingEdges(points).map((edge) => edge.startIndex);
  const edgeFeatures = listEdges(points).map(({ startIndex, start, end }) =>
    createFeature(
      { type: 'LineString', coordinates: [start, end].map(getCoordinates) },
      { isIntersecting: intersectingIndexes.includes(startIndex) },
    ),
  );
  const hasFill = edgeFeatures.length >= 3 && intersectingIndexes.length === 0;
  return hasFill ? [createRingFeature(points), ...edgeFeatures] : edgeFeatures;
}

export function createDeviceFeatures(device: MapOverlay['device']): Feature[] {
  if (!device) {
    return [];
  }
  const { position, accuracyM } = device;
  const dot = createFeature({ type: 'Point', coordinates: getCoordinates(position) });
  return accuracyM ? [createRingFeature(createCirclePoints(position, accuracyM)), dot] : [dot];
}

export function createSiteFeatures(sites: MapOverlay['sites']): Feature[] {
  return sites.map(({ siteName, position }) =>
    createFeature({ type: 'Point', coordinates: getCoordinates(position) }, { siteName }),
  );
}
