import { z } from 'zod';
import { itemTypeIdValues } from '../../generated/apiSchema';
import { quantityInputSchema } from '../input/numberInput';
import { siteDraftSchema } from '../site/siteDraft';
import { wildlifeRecordSchema } from '../wildlife/wildlifeRecord';

export const WIZARD_STEPS = ['site', 'dive', 'debris', 'wildlife', 'review'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

const diveDraftSchema = z.object({
  /** Wall-clock "YYYY-MM-DD". */
  date: z.string(),
  /** Wall-clock "HH:mm". */
  startTime: z.string(),
  durationText: z.string(),
  minDepth: quantityInputSchema,
  maxDepth: quantityInputSchema,
  participants: z.number(),
  note: z.string(),
});
export type DiveDraft = z.infer<typeof diveDraftSchema>;

const debrisDraftSchema = z.object({
  debrisFree: z.boolean(),
  itemCounts: z.partialRecord(z.enum(itemTypeIdValues), z.number()),
  otherItems: z.array(z.object({ id: z.string(), label: z.string(), count: z.number() })),
  totalWeight: quantityInputSchema,
  weightEstimated: z.boolean(),
});
export type DebrisDraft = z.infer<typeof debrisDraftSchema>;
export type OtherItem = DebrisDraft['otherItems'][number];

/** A survey as the wizard holds it, with empty and raw-text fields. */
export const draftSchema = z.object({
  id: z.string(),
  step: z.enum(WIZARD_STEPS),
  createdAt: z.string(),
  updatedAt: z.string(),
  site: siteDraftSchema,
  dive: diveDraftSchema,
  debris: debrisDraftSchema,
  wildlifeRecords: z.array(wildlifeRecordSchema),
  photoIds: z.array(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;
