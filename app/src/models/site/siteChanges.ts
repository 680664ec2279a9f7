import type { GeometryType } from '../../types/api';
import { isSamePosition } from '../geometry/position';
import type { DecimalSeparator } from '../input/parseNumber';
import { createCoordinateInputs } from './coordinateInputs';
import { getSiteAreaM2, getSitePosition } from './measureSite';
import { isAtPastSite } from './pastSites';
import { createMetricInput, type SiteDraft } from './siteDraft';
import { suggestCountry } from './suggestCountry';

/** Applies changes. A country that the user has not picked follows the site's position. */
export function applySiteChanges(site: SiteDraft, changes: Partial<SiteDraft>): SiteDraft {
  const changedSite = { ...site, ...changes };
  const position = getSitePosition(changedSite);
  const previousPosition = getSitePosition(site);
  if (changedSite.isCountryPicked || !position || isSamePosition(position, previousPosition)) {
    return changedSite;
  }
  const { pastSite } = changedSite;
  const country =
    pastSite && isAtPastSite(changedSite, position) ? pastSite.country : suggestCountry(position);
  return { ...changedSite, country };
}

/** Switches geometryType, and fills its empty inputs from the position and area so far. */
export function switchGeometryType(
  site: SiteDraft,
  geometryType: GeometryType,
  decimalSeparator: DecimalSeparator,
): SiteDraft {
  const position = getSitePosition(site);
  const changes: Partial<SiteDraft> = { geometryType };
  if (geometryType === 'transect') {
    changes.transectPosition = site.transectPosition ?? position;
  }
  if (geometryType === 'manual' && site.manualArea.text === '') {
    changes.manualArea = createMetricInput(getSiteAreaM2(site, decimalSeparator), decimalSeparator);
  }
  const hasCoordinateText = site.manualLatitude.text !== '' || site.manualLongitude.text !== '';
  if (geometryType === 'manual' && position && !hasCoordinateText) {
    Object.assign(changes, createCoordinateInputs(position, decimalSeparator));
  }
  return applySiteChanges(site, changes);
}
