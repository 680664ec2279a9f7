import { z } from 'zod';
import { materialValues } from '../../generated/apiSchema';
import type { Impact, LiveEvent } from '../../types/api';

const globalTotalsSchema = z.object({ surveys: z.number(), items: z.number(), kg: z.number() });

export const impactSchema = z.object({
  userTotals: globalTotalsSchema.extend({
    areaM2: z.number(),
    debrisFree: z.number(),
    wildlife: z.number(),
  }),
  byMaterial: z.record(z.enum(materialValues), z.number()),
  globalTotals: globalTotalsSchema,
}) satisfies z.ZodType<Impact>;

export const impactSummarySchema = impactSchema.extend({ fetchedAt: z.string() });
export type ImpactSummary = z.infer<typeof impactSummarySchema>;

export const liveEventSchema: z.ZodType<LiveEvent> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('surveysChanged') }),
  z.object({ type: z.literal('totalsChanged'), globalTotals: globalTotalsSchema }),
]);
