import type { Feature } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { convertToRadians, DEGREE_LENGTH_M } from '../src/models/geometry/position';
import {
  formatDistance,
  selectScaleLengthM,
  type DistanceFormat,
} from '../src/models/map/mapScale';
import { createFeature, setSourceFeatures } from './overlayLayers';

const TILE_SIZE_PX = 512;
const MAX_SCALE_WIDTH_PX = 100;
const MIN_GRID_ZOOM = 16.5;

/** Returns the multiples of step from min to max, and as far again on each side for panning. */
function listMultiples(min: number, max: number, step: number): number[] {
  const visibleCount = Math.ceil((max - min) / step) + 1;
  const firstIndex = Math.floor(min / step) - visibleCount;
  return Array.from({ length: 3 * visibleCount }, (_, index) => (firstIndex + index) * step);
}

function getExtent(values: number[]): number[] {
  return [Math.min(...values), Math.max(...values)];
}

function createGridFeature(map: MapLibreMap, cellSideM: number): Feature {
  const bounds = map.getBounds();
  const latStep = cellSideM / DEGREE_LENGTH_M;
  // With the exact latitude, the meridians would slide while the map pans north or south.
  const lngStep = latStep / Math.cos(convertToRadians(Number(map.getCenter().lat.toFixed(1))));
  const latitudes = listMultiples(bounds.getSouth(), bounds.getNorth(), latStep);
  const longitudes = listMultiples(bounds.getWest(), bounds.getEast(), lngStep);
  return createFeature({
    type: 'MultiLineString',
    coordinates: [
      ...latitudes.map((lat) => getExtent(longitudes).map((lng) => [lng, lat])),
      ...longitudes.map((lng) => getExtent(latitudes).map((lat) => [lng, lat])),
    ],
  });
}

/** Draws the scale bar and, at the zoom of a dive site, a grid whose cells are as long as the bar. */
export function renderScale(map: MapLibreMap, scaleBar: HTMLElement, format: DistanceFormat): void {
  const parallelLengthM = 360 * DEGREE_LENGTH_M * Math.cos(convertToRadians(map.getCenter().lat));
  const metresPerPixel = parallelLengthM / (TILE_SIZE_PX * 2 ** map.getZoom());
  const lengthM = selectScaleLengthM(MAX_SCALE_WIDTH_PX * metresPerPixel, format.units);
  scaleBar.style.width = `${lengthM / metresPerPixel}px`;
  scaleBar.textContent = formatDistance(lengthM, format);
  const hasGrid = map.getZoom() >= MIN_GRID_ZOOM;
  setSourceFeatures(map, 'grid', hasGrid ? [createGridFeature(map, lengthM)] : []);
}
