import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibreMap,
  SourceSpecification,
} from 'maplibre-gl';
import { getColor } from './mapColors';

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function createSource(): SourceSpecification {
  // The default maxzoom and tolerance would visibly shift the corners of a site a few metres wide.
  return { type: 'geojson', data: createCollection([]), maxzoom: 22, tolerance: 0 };
}

export const OVERLAY_SOURCES = {
  grid: createSource(),
  device: createSource(),
  polygon: createSource(),
  sites: createSource(),
};

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function setSourceFeatures(
  map: MapLibreMap,
  sourceId: keyof typeof OVERLAY_SOURCES,
  features: Feature[],
): void {
  void map.getSource<GeoJSONSource>(sourceId)?.setData(createCollection(features));
}

export const OVERLAY_LAYERS: LayerSpecification[] = [
  { id: 'grid', type: 'line', source: 'grid', paint: { 'line-color': getColor('grid') } },
  {
    id: 'deviceAccuracy',
    type: 'fill',
    source: 'device',
    paint: { 'fill-color': getColor('deviceAccuracy'), 'fill-outline-color': getColor('device') },
  },
  {
    id: 'polygonFill',
    type: 'fill',
    source: 'polygon',
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': getColor('site'), 'fill-opacity': 0.22 },
  },
  {
    id: 'polygonEdge',
    type: 'line',
    source: 'polygon',
    filter: ['==', ['geometry-type'], 'LineString'],
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': ['case', ['get', 'isIntersecting'], getColor('invalid'), getColor('site')],
      'line-width': 3,
    },
  },
  {
    id: 'siteName',
    type: 'symbol',
    source: 'sites',
    layout: {
      'text-field': ['get', 'siteName'],
      'text-font': ['Inter'],
      'text-size': 12,
      'text-variable-anchor': ['top', 'bottom'],
      'text-radial-offset': 1,
    },
    paint: {
      'text-color': getColor('site'),
      'text-halo-color': getColor('onSite'),
      'text-halo-width': 1.5,
    },
  },
  // Circles take no part in label placement, so an invisible glyph keeps names off each dot.
  {
    id: 'siteDotCollisionBox',
    type: 'symbol',
    source: 'sites',
    layout: {
      'text-field': 'O',
      'text-font': ['Inter'],
      'text-size': 9,
      'text-padding': 0,
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  },
  {
    id: 'siteDot',
    type: 'circle',
    source: 'sites',
    paint: {
      'circle-radius': 5,
      'circle-color': getColor('site'),
      'circle-stroke-width': 2,
      'circle-stroke-color': getColor('onSite'),
    },
  },
  {
    id: 'deviceDot',
    type: 'circle',
    source: 'device',
    filter: ['==', ['geometry-type'], 'Point'],
    paint: {
      'circle-radius': 6,
      'circle-color': getColor('device'),
      'circle-stroke-width': 3,
      'circle-stroke-color': getColor('deviceRing'),
    },
  },
];
