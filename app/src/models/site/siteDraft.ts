import { z } from 'zod';
import {
  countryCodeValues,
  environmentValues,
  geometryTypeValues,
} from '../../generated/apiSchema';
import { EMPTY_QUANTITY_INPUT, quantityInputSchema } from '../input/numberInput';

export const positionSchema = z.object({ lat: z.number(), lng: z.number() });

/** Holds the input of every geometry type, so that switching between them loses nothing. */
export const siteDraftSchema = z.object({
  siteId: z.string(),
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
