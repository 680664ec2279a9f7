import surveyLimits from '../../generated/surveyLimits.json';
import type { Position } from '../../types/api';
import {
  measureArea,
  measurePolygon,
  measureTransect,
  type AreaMeasurement,
} from '../geometry/area';
import { findIntersectingEdges } from '../geometry/intersections';
import { calculateCentroid, calculateMeanPosition } from '../geometry/polygon';
import { normalizePosition, unwrapPositions } from '../geometry/position';
import type { QuantityInput } from '../input/numberInput';
import { parseNumber, type DecimalSeparator, type ParseNumberError } from '../input/parseNumber';
import type { Result } from '../result';
import { convertToSi } from '../units';
import { parseCoordinateInput } from './coordinateInputs';
import type { SiteDraft } from './siteDraft';

export type TransectSideError = ParseNumberError | { code: 'sideOutOfRange' };

/** Returns a transect's length or width in metres. */
export function parseTransectSide(
  input: QuantityInput,
  decimalSeparator: DecimalSeparator,
): Result<number, TransectSideError> {
  const result = parseNumber(input.text, decimalSeparator);
  if (!result.ok) {
    return result;
  }
  const sideM = convertToSi(result.value, 'length', input.units);
  return sideM > 0 && sideM <= surveyLimits.maxTransectSideM
    ? { ok: true, value: sideM }
    : { ok: false, error: { code: 'sideOutOfRange' } };
}

/** Returns null while a number that the area needs is missing or invalid. */
export function measureSite(
  site: SiteDraft,
  decimalSeparator: DecimalSeparator,
): AreaMeasurement | null {
  switch (site.geometryType) {
    case 'polygon':
      return measurePolygon(site.polygon);
    case 'transect': {
      const length = parseTransectSide(site.transectLength, decimalSeparator);
      const width = parseTransectSide(site.transectWidth, decimalSeparator);
      return length.ok && width.ok ? measureTransect(length.value, width.value) : null;
    }
    case 'manual': {
      const area = parseNumber(site.manualArea.text, decimalSeparator);
      return area.ok ? measureArea(convertToSi(area.value, 'area', site.manualArea.units)) : null;
    }
  }
}

/** The area to show for a draft, even when it is out of range. */
export function getSiteAreaM2(site: SiteDraft, decimalSeparator: DecimalSeparator): number | null {
  return measureSite(site, decimalSeparator)?.areaM2 ?? null;
}

function getPolygonPosition(points: readonly Position[]): Position | null {
  if (points.length === 0) {
    return null;
  }
  // The centroid formula can put a self-intersecting polygon arbitrarily far from its points.
  const centroid = findIntersectingEdges(points).length === 0 ? calculateCentroid(points) : null;
  return centroid ?? normalizePosition(calculateMeanPosition(unwrapPositions(points)));
}

/** An unfinished polygon has a position from its first point on. */
export function getSitePosition(site: SiteDraft): Position | null {
  switch (site.geometryType) {
    case 'polygon':
      return getPolygonPosition(site.polygon);
    case 'transect':
      return site.transectPosition;
    case 'manual': {
      const lat = parseCoordinateInput(site.manualLatitude, 'latitude');
      const lng = parseCoordinateInput(site.manualLongitude, 'longitude');
      return lat.ok && lng.ok ? normalizePosition({ lat: lat.value, lng: lng.value }) : null;
    }
  }
}
