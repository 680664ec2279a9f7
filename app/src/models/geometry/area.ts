import surveyLimits from '../../generated/surveyLimits.json';
import type { Position } from '../../types/api';
import { findIntersectingEdges } from './intersections';
import { calculatePolygonAreaM2, listEdges } from './polygon';

export type AreaErrorCode = 'too_few_points' | 'self_intersecting' | 'area_out_of_range';

/** An area that is out of range keeps its value, so that the user can see by how much. */
export type AreaMeasurement =
  { areaM2: number; error: null } | { areaM2: number | null; error: AreaErrorCode };

/** Rounds half up to whole square metres and checks the range. */
export function measureArea(exactAreaM2: number): AreaMeasurement {
  // Six decimals first: 25 * 2.3 is 57.49999999999999 as a float.
  const areaM2 = Math.round(Number(exactAreaM2.toFixed(6)));
  const isInRange = areaM2 >= surveyLimits.minAreaM2 && areaM2 <= surveyLimits.maxAreaM2;
  return isInRange ? { areaM2, error: null } : { areaM2, error: 'area_out_of_range' };
}

export function measurePolygon(points: readonly Position[]): AreaMeasurement {
  if (listEdges(points).length < surveyLimits.minPolygonPointCount) {
    return { areaM2: null, error: 'too_few_points' };
  }
  if (findIntersectingEdges(points).length > 0) {
    return { areaM2: null, error: 'self_intersecting' };
  }
  return measureArea(calculatePolygonAreaM2(points));
}

export function measureTransect(lengthM: number, widthM: number): AreaMeasurement {
  return measureArea(lengthM * widthM);
}

/** A large area is accepted, with a warning. */
export function isLargeArea(areaM2: number): boolean {
  return areaM2 > surveyLimits.largeAreaM2;
}
