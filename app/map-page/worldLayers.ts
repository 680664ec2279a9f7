import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { getColor, type MapColorName } from './mapColors';
import { TILE_URL } from './tileProtocol';

const DEPTHS_M = [200, 1000, 3000, 5000] as const;

export const WORLD_SOURCES: Record<string, SourceSpecification> = {
  world: { type: 'vector', tiles: [TILE_URL], maxzoom: 8 },
  // The archive has depth layers to zoom 4 only.
  depth: { type: 'vector', tiles: [TILE_URL], maxzoom: 4 },
};

function interpolateByZoom(...stops: [zoom: number, value: number][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

function createDepthLayer(depthM: (typeof DEPTHS_M)[number]): LayerSpecification {
  return {
    id: `depth${depthM}`,
    type: 'fill',
    source: 'depth',
    'source-layer': `depth_${depthM}`,
    // The depth grid has 9 km cells, which would mislead at the scale of a dive site.
    maxzoom: 9,
    paint: {
      'fill-color': getColor(`depth${depthM}`),
      'fill-opacity': interpolateByZoom([5, 1], [9, 0]),
      'fill-antialias': false,
    },
  };
}

const LAND = { source: 'world', 'source-layer': 'land' };

export const TERRAIN_LAYERS: LayerSpecification[] = [
  { id: 'sea', type: 'background', paint: { 'background-color': getColor('sea') } },
  ...DEPTHS_M.map(createDepthLayer),
  // Both outlines lie under the land, which hides the edges where the source splits a continent.
  {
    ...LAND,
    id: 'coastHalo',
    type: 'line',
    minzoom: 3,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': getColor('coastHalo'),
      'line-width': interpolateByZoom([3, 2], [9, 12], [18, 44]),
      'line-blur': interpolateByZoom([3, 2], [9, 8], [18, 26]),
    },
  },
  {
    ...LAND,
    id: 'coast',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': getColor('coast'), 'line-width': interpolateByZoom([0, 0.8], [10, 3]) },
  },
  {
    id: 'islet',
    type: 'circle',
    source: 'world',
    'source-layer': 'islet',
    paint: {
      'circle-radius': interpolateByZoom([3, 0.8], [7, 1.4]),
      'circle-color': getColor('land'),
      'circle-stroke-width': interpolateByZoom([4, 0], [7, 0.8]),
      'circle-stroke-color': getColor('coast'),
    },
  },
  { ...LAND, id: 'land', type: 'fill', paint: { 'fill-color': getColor('land') } },
  {
    id: 'lake',
    type: 'fill',
    source: 'world',
    'source-layer': 'lake',
    paint: { 'fill-color': getColor('sea') },
  },
  {
    id: 'boundary',
    type: 'line',
    source: 'world',
    'source-layer': 'boundary',
    maxzoom: 11,
    paint: {
      'line-color': getColor('boundary'),
      'line-width': interpolateByZoom([0, 0.5], [6, 1]),
    },
  },
];

function createLabelLayer(
  kind: 'town' | 'sea' | 'country',
  colorName: MapColorName,
  layout: SymbolLayerSpecification['layout'],
): LayerSpecification {
  return {
    id: `${kind}Label`,
    type: 'symbol',
    source: 'world',
    'source-layer': 'label',
    filter: ['==', ['get', 'kind'], kind],
    layout: {
      'text-field': ['get', 'name'],
      // With no glyph URL in the style, MapLibre draws text with the fonts of page.css.
      'text-font': ['Inter'],
      'text-max-width': 7,
      'text-padding': 6,
      ...layout,
    },
    paint: {
      'text-color': getColor(colorName),
      'text-halo-color': getColor('land'),
      'text-halo-width': kind === 'sea' ? 0 : 1.2,
    },
  };
}

export const LABEL_LAYERS: LayerSpecification[] = [
  createLabelLayer('town', 'label', { 'text-size': interpolateByZoom([4, 11], [10, 13]) }),
  createLabelLayer('country', 'label', { 'text-size': interpolateByZoom([0, 10], [5, 14]) }),
  createLabelLayer('sea', 'seaLabel', { 'text-size': 11, 'text-letter-spacing': 0.1 }),
];
