import { z } from 'zod';
import {
  countryCodeValues,
  environmentValues,
  geometryTypeValues,
  itemTypeIdValues,
} from '../../generated/apiSchema';
import type { SurveyRequest } from '../../types/api';
import { positionSchema } from '../site/siteDraft';
import { wildlifeRecordSchema } from '../wildlife/wildlifeRecord';

const debrisCountSchema = z.object({
  itemTypeId: z.enum(itemTypeIdValues),
  count: z.number(),
  otherLabel: z.string().nullable(),
});

/** Checks the shape only: a stored survey stays readable after a range or date rule excludes it. */
export const surveyRequestSchema = z.object({
  revision: z.number(),
  siteId: z.string(),
  siteName: z.string(),
  country: z.enum(countryCodeValues),
  environment: z.enum(environmentValues),
  geometryType: z.enum(geometryTypeValues),
  position: positionSchema,
  polygon: z.array(positionSchema),
  transectLengthM: z.number().nullable(),
  transectWidthM: z.number().nullable(),
  areaM2: z.number(),
  date: z.string(),
  startTime: z.string(),
  durationMin: z.number(),
  minDepthM: z.number(),
  maxDepthM: z.number(),
  participants: z.number(),
  note: z.string(),
  debrisFree: z.boolean(),
  totalWeightKg: z.number().nullable(),
  weightEstimated: z.boolean(),
  debrisCounts: z.array(debrisCountSchema),
  wildlifeRecords: z.array(wildlifeRecordSchema),
  photoIds: z.array(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodType<SurveyRequest>;
