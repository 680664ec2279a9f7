import surveyLimits from '../../generated/surveyLimits.json';
import type { SurveyRequest } from '../../types/api';
import {
  checkWholeNumber,
  parseQuantity,
  parseWholeNumber,
  type NumberError,
} from '../input/numberInput';
import type { DecimalSeparator } from '../input/parseNumber';
import { countCharacters } from '../input/textInput';
import type { Result } from '../result';
import type { DiveDraft } from './draft';
import { subtractYears } from './wallClock';

const DURATION_RANGE = { min: surveyLimits.minDurationMin, max: surveyLimits.maxDurationMin };
const DEPTH_RANGE = {
  min: surveyLimits.minDepthM,
  max: surveyLimits.maxDepthM,
  quantity: 'length',
} as const;
export const PARTICIPANT_RANGE = {
  min: surveyLimits.minParticipants,
  max: surveyLimits.maxParticipants,
};

export interface ValidationContext {
  decimalSeparator: DecimalSeparator;
  /** The device's wall-clock date. */
  today: string;
}

type DiveFields = Pick<
  SurveyRequest,
  'date' | 'startTime' | 'durationMin' | 'minDepthM' | 'maxDepthM' | 'participants' | 'note'
>;

export interface DiveErrors {
  date?: { code: 'dateInFuture' | 'dateTooOld' };
  duration?: NumberError;
  minDepth?: NumberError | { code: 'depthOrder' };
  maxDepth?: NumberError;
  participants?: NumberError;
  note?: { code: 'noteTooLong' };
}

export function getMinDiveDate(today: string): string {
  return subtractYears(today, surveyLimits.maxAgeYears);
}

export function parseDuration(
  durationText: string,
  decimalSeparator: DecimalSeparator,
): Result<number, NumberError> {
  return parseWholeNumber(durationText, DURATION_RANGE, decimalSeparator);
}

/** Returns the survey's dive fields, or the errors in form order. */
export function validateDive(
  dive: DiveDraft,
  { decimalSeparator, today }: ValidationContext,
): Result<DiveFields, DiveErrors> {
  const duration = parseDuration(dive.durationText, decimalSeparator);
  const minDepth = parseQuantity(dive.minDepth, DEPTH_RANGE, decimalSeparator);
  const maxDepth = parseQuantity(dive.maxDepth, DEPTH_RANGE, decimalSeparator);
  const participants = checkWholeNumber(dive.participants, PARTICIPANT_RANGE);
  const areDepthsReversed = minDepth.ok && maxDepth.ok && minDepth.value > maxDepth.value;
  const isNoteTooLong = countCharacters(dive.note) > surveyLimits.maxNoteLength;
  const errors: DiveErrors = {
    ...(dive.date > today && { date: { code: 'dateInFuture' } }),
    ...(dive.date < getMinDiveDate(today) && { date: { code: 'dateTooOld' } }),
    ...(!duration.ok && { duration: duration.error }),
    ...(!minDepth.ok && { minDepth: minDepth.error }),
    ...(areDepthsReversed && { minDepth: { code: 'depthOrder' } }),
    ...(!maxDepth.ok && { maxDepth: maxDepth.error }),
    ...(!participants.ok && { participants: participants.error }),
    ...(isNoteTooLong && { note: { code: 'noteTooLong' } }),
  };
  if (!duration.ok || !minDepth.ok || !maxDepth.ok || Object.keys(errors).length > 0) {
    return { ok: false, error: errors };
  }
  return {
    ok: true,
    value: {
      date: dive.date,
      startTime: dive.startTime,
      durationMin: duration.value,
      minDepthM: minDepth.value,
      maxDepthM: maxDepth.value,
      participants: dive.participants,
      note: dive.note.trim(),
    },
  };
}
