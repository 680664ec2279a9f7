import surveyLimits from '../../generated/surveyLimits.json';
import { EMPTY_QUANTITY_INPUT } from '../input/numberInput';
import type { SiteDraft } from '../site/siteDraft';
import { EMPTY_DEBRIS } from './debrisChanges';
import type { Draft } from './draft';
import { formatWallClockDate, formatWallClockTime } from './wallClock';

const MINUTE_MS = 60_000;
const DEFAULT_START_OFFSET_MS = 60 * MINUTE_MS;
const DEFAULT_START_PRECISION_MS = 15 * MINUTE_MS;

/** A survey is usually logged just after the dive, so the dive started about an hour ago. */
function estimateDiveStart(now: Date): Date {
  const startMs = now.getTime() - DEFAULT_START_OFFSET_MS;
  return new Date(startMs - (startMs % DEFAULT_START_PRECISION_MS));
}

/** Duration and depths have no default: an unread default would enter the dataset as measured. */
export function createDraft(id: string, site: SiteDraft, now: Date): Draft {
  const diveStart = estimateDiveStart(now);
  return {
    id,
    step: 'site',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    site,
    dive: {
      date: formatWallClockDate(diveStart),
      startTime: formatWallClockTime(diveStart),
      durationText: '',
      minDepth: EMPTY_QUANTITY_INPUT,
      maxDepth: EMPTY_QUANTITY_INPUT,
      participants: surveyLimits.minParticipants,
      note: '',
    },
    debris: EMPTY_DEBRIS,
    wildlifeRecords: [],
    photoIds: [],
  };
}
