import type { Position } from '../../types/api';
import { parseWeight } from '../draft/validateDebris';
import { parseDuration, validateDive, type ValidationContext } from '../draft/validateDive';
import { getSiteAreaM2, getSitePosition } from '../site/measureSite';
import type { SurveyRecord } from '../survey/surveyRecord';
import { getSurveyOverview, type SurveyOverview } from './surveyOverview';

/** Adds the measured values, each null while a draft lacks a valid one. */
export interface SurveyDetails extends SurveyOverview {
  position: Position | null;
  polygon: Position[];
  areaM2: number | null;
  totalWeightKg: number | null;
  durationMin: number | null;
  minDepthM: number | null;
  maxDepthM: number | null;
}

export function getSurveyDetails(record: SurveyRecord, context: ValidationContext): SurveyDetails {
  if (record.status !== 'draft') {
    return record.survey;
  }
  const { site, dive, debris } = record.draft;
  const { decimalSeparator } = context;
  const weight = parseWeight(debris.totalWeight, decimalSeparator);
  const duration = parseDuration(dive.durationText, decimalSeparator);
  const diveFields = validateDive(dive, context);
  return {
    ...getSurveyOverview(record),
    position: getSitePosition(site),
    polygon: site.geometryType === 'polygon' ? site.polygon : [],
    areaM2: getSiteAreaM2(site, decimalSeparator),
    totalWeightKg: weight.ok ? weight.value : null,
    durationMin: duration.ok ? duration.value : null,
    minDepthM: diveFields.ok ? diveFields.value.minDepthM : null,
    maxDepthM: diveFields.ok ? diveFields.value.maxDepthM : null,
  };
}
