import { Map as MapLibreMap } from 'maplibre-gl';
import type { MapAppearance } from '../src/models/map/mapProtocol';
import { listMapColors } from './mapColors';
import { OVERLAY_LAYERS, OVERLAY_SOURCES } from './overlayLayers';
import { LABEL_LAYERS, TERRAIN_LAYERS, WORLD_SOURCES } from './worldLayers';

// A wet thumb slides further during a tap than MapLibre's default of 3 px.
const TAP_TOLERANCE_PX = 6;

/** Creates a flat map that always has north at the top. */
export function createMap(appearance: MapAppearance): MapLibreMap {
  const map = new MapLibreMap({
    container: 'map',
    style: {
      version: 8,
      transition: { duration: 0 },
      state: Object.fromEntries(
        listMapColors(appearance).map(([name, color]) => [name, { default: color }]),
      ),
      sources: { ...WORLD_SOURCES, ...OVERLAY_SOURCES },
      layers: [...TERRAIN_LAYERS, ...LABEL_LAYERS, ...OVERLAY_LAYERS],
    },
    minZoom: -1,
    maxZoom: 21,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    attributionControl: false,
    clickTolerance: TAP_TOLERANCE_PX,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('render', () => map.getContainer().setAttribute('aria-busy', 'true'));
  map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));
  return map;
}
