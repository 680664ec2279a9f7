import { z } from 'zod';
import {
  itemTypeIdValues,
  wildlifeOutcomeValues,
  wildlifeStatusValues,
} from '../../generated/apiSchema';
import surveyLimits from '../../generated/surveyLimits.json';
import type { WildlifeRecord } from '../../types/api';
import { checkWholeNumber } from '../input/numberInput';
import { countCharacters } from '../input/textInput';

export const ANIMAL_COUNT_RANGE = {
  min: surveyLimits.minAnimalCount,
  max: surveyLimits.maxAnimalCount,
};

export const wildlifeRecordSchema: z.ZodType<WildlifeRecord> = z.object({
  id: z.string(),
  taxonId: z.number().nullable(),
  speciesName: z.string(),
  status: z.enum(wildlifeStatusValues),
  outcome: z.enum(wildlifeOutcomeValues).nullable(),
  count: z.number(),
  entanglingItemTypeId: z.enum(itemTypeIdValues).nullable(),
});

export function isValidWildlifeRecord({
  speciesName,
  count,
  status,
  outcome,
}: WildlifeRecord): boolean {
  const nameLength = countCharacters(speciesName);
  return (
    nameLength > 0 &&
    nameLength <= surveyLimits.maxNameLength &&
    checkWholeNumber(count, ANIMAL_COUNT_RANGE).ok &&
    (status === 'entangled' || outcome === null)
  );
}
