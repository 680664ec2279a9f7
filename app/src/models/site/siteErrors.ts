import type { AreaErrorCode } from '../geometry/area';
import type { ParseNumberError } from '../input/parseNumber';
import type { TransectSideError } from './measureSite';
import type { CoordinateErrorCode } from './parseCoordinate';

export interface SiteErrors {
  transectPosition?: { code: 'required' };
  transectLength?: TransectSideError;
  transectWidth?: TransectSideError;
  manualLatitude?: { code: CoordinateErrorCode };
  manualLongitude?: { code: CoordinateErrorCode };
  manualArea?: ParseNumberError;
  /** The polygon's shape, or the size of the area of any geometry type. */
  area?: { code: AreaErrorCode };
  name?: { code: 'required' | 'tooLong' };
  country?: { code: 'required' };
  environment?: { code: 'required' };
}

export type SiteField = keyof SiteErrors;

/** In form order. */
export const SITE_FIELDS: readonly SiteField[] = [
  'transectPosition',
  'transectLength',
  'transectWidth',
  'manualLatitude',
  'manualLongitude',
  'manualArea',
  'area',
  'name',
  'country',
  'environment',
];

/** Drops the errors that say only that the user has not finished a field yet. */
export function omitIncompleteFields(errors: SiteErrors): SiteErrors {
  return Object.fromEntries(
    Object.entries(errors).filter(
      ([, { code }]) => code !== 'required' && code !== 'too_few_points',
    ),
  );
}
