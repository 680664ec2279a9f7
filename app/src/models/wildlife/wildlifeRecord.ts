import { z } from 'zod';
import {
  itemTypeIdValues,
  wildlifeOutcomeValues,
  wildlifeStatusValues,
} from '../../generated/apiSchema';
import type { WildlifeRecord } from '../../types/api';

export const wildlifeRecordSchema: z.ZodType<WildlifeRecord> = z.object({
  id: z.string(),
  taxonId: z.number().nullable(),
  speciesName: z.string(),
  status: z.enum(wildlifeStatusValues),
  outcome: z.enum(wildlifeOutcomeValues).nullable(),
  count: z.number(),
  entanglingItemTypeId: z.enum(itemTypeIdValues).nullable(),
});
