import surveyLimits from '../../generated/surveyLimits.json';
import type { SiteDraft } from './siteDraft';

type EditingHint =
  | 'firstPoint'
  | 'nextPoint'
  | 'editPoints'
  | 'selectedPoint'
  | 'pointLimit'
  | 'placePin'
  | 'movePin';

/** Returns what the user can do next on a map that is zoomed in far enough to edit. */
export function getEditingHint(site: SiteDraft, hasSelectedPoint: boolean): EditingHint {
  const pointCount = site.polygon.length;
  if (site.geometryType === 'transect') {
    return site.transectPosition ? 'movePin' : 'placePin';
  }
  if (hasSelectedPoint) {
    return 'selectedPoint';
  }
  if (pointCount < surveyLimits.minPolygonPointCount) {
    return pointCount === 0 ? 'firstPoint' : 'nextPoint';
  }
  return pointCount < surveyLimits.maxPolygonPointCount ? 'editPoints' : 'pointLimit';
}
