import surveyLimits from '../../generated/surveyLimits.json';
import type { SurveyRequest } from '../../types/api';
import {
  checkWholeNumber,
  parseQuantity,
  type NumberError,
  type QuantityInput,
} from '../input/numberInput';
import type { DecimalSeparator } from '../input/parseNumber';
import { countCharacters } from '../input/textInput';
import type { Result } from '../result';
import { hasDebrisInput, listDebrisCounts } from './debrisCounts';
import type { DebrisDraft, OtherItem } from './draft';

export const ITEM_COUNT_RANGE = { min: 0, max: surveyLimits.maxItemCount };
const WEIGHT_RANGE = { min: 0, max: surveyLimits.maxWeightKg, quantity: 'weight' } as const;

type DebrisFields = Pick<
  SurveyRequest,
  'debrisFree' | 'debrisCounts' | 'totalWeightKg' | 'weightEstimated'
>;

type LabelErrorCode = 'labelRequired' | 'labelTooLong' | 'duplicateLabel';
type CountsErrorCode = 'noDebris' | 'debrisFreeWithInput' | 'countOutOfRange' | LabelErrorCode;

export interface DebrisErrors {
  counts?: { code: CountsErrorCode };
  totalWeight?: NumberError;
}

/** Returns kilograms, or null for an empty input: the weight is optional. */
export function parseWeight(
  input: QuantityInput,
  decimalSeparator: DecimalSeparator,
): Result<number | null, NumberError> {
  return input.text.trim() === ''
    ? { ok: true, value: null }
    : parseQuantity(input, WEIGHT_RANGE, decimalSeparator);
}

export function findLabelError(
  item: OtherItem,
  otherItems: readonly OtherItem[],
): LabelErrorCode | undefined {
  const getLabelKey = ({ label }: OtherItem): string => label.trim().toLowerCase();
  if (getLabelKey(item) === '') {
    return 'labelRequired';
  }
  if (countCharacters(item.label) > surveyLimits.maxNameLength) {
    return 'labelTooLong';
  }
  const isDuplicate = otherItems.some(
    (otherItem) => otherItem.id !== item.id && getLabelKey(otherItem) === getLabelKey(item),
  );
  return isDuplicate ? 'duplicateLabel' : undefined;
}

function findCountsError(debris: DebrisDraft): CountsErrorCode | undefined {
  if (debris.debrisFree) {
    return hasDebrisInput(debris) ? 'debrisFreeWithInput' : undefined;
  }
  const debrisCounts = listDebrisCounts(debris);
  if (debrisCounts.length === 0) {
    return 'noDebris';
  }
  if (debrisCounts.some(({ count }) => !checkWholeNumber(count, ITEM_COUNT_RANGE).ok)) {
    return 'countOutOfRange';
  }
  return debris.otherItems.map((item) => findLabelError(item, debris.otherItems)).find(Boolean);
}

export function validateDebris(
  debris: DebrisDraft,
  decimalSeparator: DecimalSeparator,
): Result<DebrisFields, DebrisErrors> {
  const countsErrorCode = findCountsError(debris);
  const weight = parseWeight(debris.totalWeight, decimalSeparator);
  if (countsErrorCode || !weight.ok) {
    return {
      ok: false,
      error: {
        ...(countsErrorCode && { counts: { code: countsErrorCode } }),
        ...(!weight.ok && { totalWeight: weight.error }),
      },
    };
  }
  return {
    ok: true,
    value: {
      debrisFree: debris.debrisFree,
      debrisCounts: listDebrisCounts(debris),
      totalWeightKg: weight.value,
      weightEstimated: weight.value !== null && debris.weightEstimated,
    },
  };
}
