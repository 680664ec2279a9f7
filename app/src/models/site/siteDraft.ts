import { z } from 'zod';
import {
  countryCodeValues,
  environmentValues,
  geometryTypeValues,
} from '../../generated/apiSchema';
import type { SurveyRequest } from '../../types/api';
import {
  EMPTY_QUANTITY_INPUT,
  quantityInputSchema,
  type QuantityInput,
} from '../input/numberInput';
import { formatInputNumber, type DecimalSeparator } from '../input/parseNumber';
import { createCoordinateInputs } from './coordinateInputs';

/** The fields of a survey that describe its site. */
export type SiteFields = Pick<
  SurveyRequest,
  | 'siteId'
  | 'siteName'
  | 'country'
  | 'environment'
  | 'geometryType'
  | 'position'
  | 'polygon'
  | 'transectLengthM'
  | 'transectWidthM'
  | 'areaM2'
>;

export const positionSchema = z.object({ lat: z.number(), lng: z.number() });

/** Holds the input of every geometry type, so that switching between them loses nothing. */
export const siteDraftSchema = z.object({
  /** The id of a new site. resolveSiteId chooses between it and the id of pastSite. */
  siteId: z.string(),
  /** The earlier site that this draft was filled from. */
  pastSite: z
    .object({
      siteId: z.string(),
      name: z.string(),
      country: z.enum(countryCodeValues),
      position: positionSchema,
    })
    .nullable(),
  name: z.string(),
  country: z.enum(countryCodeValues).nullable(),
  /** True once the user has picked the country; until then it follows the position. */
  isCountryPicked: z.boolean(),
  environment: z.enum(environmentValues).nullable(),
  geometryType: z.enum(geometryTypeValues),
  polygon: z.array(positionSchema),
  transectPosition: positionSchema.nullable(),
  transectLength: quantityInputSchema,
  transectWidth: quantityInputSchema,
  manualLatitude: z.object({ text: z.string(), hemisphere: z.enum(['N', 'S']) }),
  manualLongitude: z.object({ text: z.string(), hemisphere: z.enum(['E', 'W']) }),
  manualArea: quantityInputSchema,
});
export type SiteDraft = z.infer<typeof siteDraftSchema>;

export function createSiteDraft(siteId: string): SiteDraft {
  return {
    siteId,
    pastSite: null,
    name: '',
    country: null,
    isCountryPicked: false,
    environment: null,
    geometryType: 'polygon',
    polygon: [],
    transectPosition: null,
    transectLength: EMPTY_QUANTITY_INPUT,
    transectWidth: EMPTY_QUANTITY_INPUT,
    manualLatitude: { text: '', hemisphere: 'N' },
    manualLongitude: { text: '', hemisphere: 'E' },
    manualArea: EMPTY_QUANTITY_INPUT,
  };
}

export function createMetricInput(
  siValue: number | null,
  decimalSeparator: DecimalSeparator,
): QuantityInput {
  return siValue === null
    ? EMPTY_QUANTITY_INPUT
    : { text: formatInputNumber(siValue, decimalSeparator), units: 'metric' };
}

/** newSiteId is used only if the site is then moved away from the survey's position. */
export function createSiteDraftFromSurvey(
  survey: SiteFields,
  newSiteId: string,
  decimalSeparator: DecimalSeparator,
): SiteDraft {
  const { siteId, siteName, country, position, geometryType } = survey;
  return {
    ...createSiteDraft(newSiteId),
    pastSite: { siteId, name: siteName, country, position },
    name: siteName,
    country,
    environment: survey.environment,
    geometryType,
    polygon: survey.polygon,
    transectPosition: geometryType === 'transect' ? position : null,
    transectLength: createMetricInput(survey.transectLengthM, decimalSeparator),
    transectWidth: createMetricInput(survey.transectWidthM, decimalSeparator),
    ...(geometryType === 'manual' && {
      ...createCoordinateInputs(position, decimalSeparator),
      manualArea: createMetricInput(survey.areaM2, decimalSeparator),
    }),
  };
}
