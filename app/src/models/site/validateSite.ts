import surveyLimits from '../../generated/surveyLimits.json';
import { parseNumber, type DecimalSeparator } from '../input/parseNumber';
import { countCharacters } from '../input/textInput';
import type { Result } from '../result';
import { parseCoordinateInput } from './coordinateInputs';
import { getSitePosition, measureSite, parseTransectSide } from './measureSite';
import { resolveSiteId } from './pastSites';
import type { SiteDraft, SiteFields } from './siteDraft';
import type { SiteErrors } from './siteErrors';

function findTransectErrors(site: SiteDraft, decimalSeparator: DecimalSeparator): SiteErrors {
  const length = parseTransectSide(site.transectLength, decimalSeparator);
  const width = parseTransectSide(site.transectWidth, decimalSeparator);
  return {
    ...(!site.transectPosition && { transectPosition: { code: 'required' } }),
    ...(!length.ok && { transectLength: length.error }),
    ...(!width.ok && { transectWidth: width.error }),
  };
}

function findManualErrors(site: SiteDraft, decimalSeparator: DecimalSeparator): SiteErrors {
  const latitude = parseCoordinateInput(site.manualLatitude, 'latitude');
  const longitude = parseCoordinateInput(site.manualLongitude, 'longitude');
  const area = parseNumber(site.manualArea.text, decimalSeparator);
  return {
    ...(!latitude.ok && { manualLatitude: { code: latitude.error } }),
    ...(!longitude.ok && { manualLongitude: { code: longitude.error } }),
    ...(!area.ok && { manualArea: area.error }),
  };
}

function findDetailErrors({ name, country, environment }: SiteDraft): SiteErrors {
  const nameLength = countCharacters(name);
  return {
    ...(nameLength === 0 && { name: { code: 'required' } }),
    ...(nameLength > surveyLimits.maxNameLength && { name: { code: 'tooLong' } }),
    ...(!country && { country: { code: 'required' } }),
    ...(!environment && { environment: { code: 'required' } }),
  };
}

/** Returns the survey's site fields, or the errors in form order. */
export function validateSite(
  site: SiteDraft,
  decimalSeparator: DecimalSeparator,
): Result<SiteFields, SiteErrors> {
  const { geometryType, country, environment } = site;
  const position = getSitePosition(site);
  const measurement = measureSite(site, decimalSeparator);
  const errors: SiteErrors = {
    ...(geometryType === 'transect' && findTransectErrors(site, decimalSeparator)),
    ...(geometryType === 'manual' && findManualErrors(site, decimalSeparator)),
    ...(measurement?.error && { area: { code: measurement.error } }),
    ...findDetailErrors(site),
  };
  const areaM2 = measurement?.areaM2;
  if (Object.keys(errors).length > 0 || !position || !areaM2 || !country || !environment) {
    return { ok: false, error: errors };
  }
  const length = parseTransectSide(site.transectLength, decimalSeparator);
  const width = parseTransectSide(site.transectWidth, decimalSeparator);
  return {
    ok: true,
    value: {
      siteId: resolveSiteId(site, position),
      siteName: site.name.trim(),
      country,
      environment,
      geometryType,
      position,
      polygon: geometryType === 'polygon' ? site.polygon : [],
      transectLengthM: geometryType === 'transect' && length.ok ? length.value : null,
      transectWidthM: geometryType === 'transect' && width.ok ? width.value : null,
      areaM2,
    },
  };
}
