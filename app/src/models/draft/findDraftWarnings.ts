import type { SurveyRequest } from '../../types/api';
import { normalizeSearchText } from '../catalog/search';
import { isLargeArea } from '../geometry/area';
import type { DecimalSeparator } from '../input/parseNumber';
import type { SiteFields } from '../site/siteDraft';
import { validateSite } from '../site/validateSite';
import { countDraftItems } from './debrisCounts';
import type { DiveDraft, Draft } from './draft';
import { parseWeight } from './validateDebris';

// These thresholds detect a misplaced decimal separator or a wrong unit, but allow tyres.
const MAX_PLAUSIBLE_ITEMS_PER_M2 = 10;
const MAX_PLAUSIBLE_ITEM_WEIGHT_KG = 20;
const MIN_PLAUSIBLE_ITEM_WEIGHT_KG = 0.0002;

export type DraftWarning =
  'wholeDegrees' | 'largeArea' | 'duplicateSurvey' | 'highDensity' | 'heavyItems' | 'lightItems';

function isSameDive(survey: SurveyRequest, site: SiteFields, dive: DiveDraft): boolean {
  return (
    survey.date === dive.date &&
    survey.startTime === dive.startTime &&
    (survey.siteId === site.siteId ||
      normalizeSearchText(survey.siteName) === normalizeSearchText(site.siteName))
  );
}

/** Lists values that are valid but probably mistyped. A warning never blocks Submit. */
export function findDraftWarnings(
  draft: Draft,
  otherSurveys: readonly SurveyRequest[],
  decimalSeparator: DecimalSeparator,
): DraftWarning[] {
  const site = validateSite(draft.site, decimalSeparator);
  const weight = parseWeight(draft.debris.totalWeight, decimalSeparator);
  const itemCount = countDraftItems(draft.debris);
  const warnings: DraftWarning[] = [];

  if (site.ok) {
    const { position, areaM2 } = site.value;
    const isDuplicate = otherSurveys.some((survey) => isSameDive(survey, site.value, draft.dive));
    if ([position.lat, position.lng].every(Number.isInteger)) warnings.push('wholeDegrees');
    if (isLargeArea(areaM2)) warnings.push('largeArea');
    if (isDuplicate) warnings.push('duplicateSurvey');
    if (itemCount / areaM2 > MAX_PLAUSIBLE_ITEMS_PER_M2) warnings.push('highDensity');
  }
  if (weight.ok && weight.value !== null && itemCount > 0) {
    const itemWeightKg = weight.value / itemCount;
    if (itemWeightKg > MAX_PLAUSIBLE_ITEM_WEIGHT_KG) warnings.push('heavyItems');
    if (itemWeightKg < MIN_PLAUSIBLE_ITEM_WEIGHT_KG) warnings.push('lightItems');
  }
  return warnings;
}
