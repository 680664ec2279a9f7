import { normalizePosition, offsetPosition } from '../../src/models/geometry/position';
import { createSiteDraft, type SiteDraft } from '../../src/models/site/siteDraft';
import type { Position } from '../../src/types/api';

export const BONAIRE = { lat: 12.0834, lng: -68.2837 };
export const KOH_TAO = { lat: 10.1185, lng: 99.8156 };

export function buildRectangle(center: Position, widthM = 10, heightM = widthM) {
  const buildCorner = (eastSign: number, northSign: number) =>
    normalizePosition(offsetPosition(center, (eastSign * widthM) / 2, (northSign * heightM) / 2));
  const corners: [Position, Position, Position, Position] = [
    buildCorner(-1, 1),
    buildCorner(1, 1),
    buildCorner(1, -1),
    buildCorner(-1, -1),
  ];
  return corners;
}

/** A valid site: a 10 m square off Bonaire. */
export function buildSiteDraft(overrides: Partial<SiteDraft> = {}): SiteDraft {
  return {
    ...createSiteDraft('new-site'),
    name: 'Salt Pier',
    country: 'BQ',
    environment: 'reef',
    polygon: buildRectangle(BONAIRE),
    ...overrides,
  };
}
