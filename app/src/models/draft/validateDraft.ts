import surveyLimits from '../../generated/surveyLimits.json';
import type { Result } from '../result';
import type { SiteErrors } from '../site/siteErrors';
import { validateSite } from '../site/validateSite';
import type { SurveyFields } from '../survey/surveyRecord';
import { isValidWildlifeRecord } from '../wildlife/wildlifeRecord';
import type { Draft } from './draft';
import { validateDebris, type DebrisErrors } from './validateDebris';
import { validateDive, type DiveErrors, type ValidationContext } from './validateDive';

interface DraftErrors {
  site?: SiteErrors;
  dive?: DiveErrors;
  debris?: DebrisErrors;
  wildlife?: { code: 'invalidRecord' };
  photos?: { code: 'tooManyPhotos' };
}

/** Turns a draft into a survey that the server accepts, or returns every error. */
export function validateDraft(
  draft: Draft,
  context: ValidationContext,
): Result<SurveyFields, DraftErrors> {
  const { wildlifeRecords, photoIds, createdAt, updatedAt } = draft;
  const site = validateSite(draft.site, context.decimalSeparator);
  const dive = validateDive(draft.dive, context);
  const debris = validateDebris(draft.debris, context.decimalSeparator);
  const errors: DraftErrors = {
    ...(!site.ok && { site: site.error }),
    ...(!dive.ok && { dive: dive.error }),
    ...(!debris.ok && { debris: debris.error }),
    ...(!wildlifeRecords.every(isValidWildlifeRecord) && { wildlife: { code: 'invalidRecord' } }),
    ...(photoIds.length > surveyLimits.maxPhotoCount && { photos: { code: 'tooManyPhotos' } }),
  };
  if (!site.ok || !dive.ok || !debris.ok || errors.wildlife || errors.photos) {
    return { ok: false, error: errors };
  }
  const stepFields = { ...site.value, ...dive.value, ...debris.value };
  return { ok: true, value: { ...stepFields, wildlifeRecords, photoIds, createdAt, updatedAt } };
}
