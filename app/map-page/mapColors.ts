import type { ExpressionSpecification } from 'maplibre-gl';
import { mapColors } from '../src/config/designTokens.json';
import type { MapAppearance } from '../src/models/map/mapProtocol';

export type MapColorName = keyof typeof mapColors.light;

export function listMapColors({ colorScheme }: MapAppearance): [name: string, color: string][] {
  return Object.entries(mapColors[colorScheme]);
}

/** Colours are global state of the style, so that a change of colour scheme reloads no tile. */
export function getColor(name: MapColorName): ExpressionSpecification {
  return ['to-color', ['global-state', name]];
}
