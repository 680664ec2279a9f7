import type { Result } from '../result';

export type Axis = 'latitude' | 'longitude';

/** hemispheres lists the positive one first. */
export const AXES = {
  latitude: { hemispheres: ['N', 'S'], maxDegrees: 90 },
  longitude: { hemispheres: ['E', 'W'], maxDegrees: 180 },
} as const;

export type CoordinateErrorCode =
  | 'required'
  | 'unreadable'
  | 'minutesOutOfRange'
  | 'degreesOutOfRange'
  | 'wrongAxis'
  | 'conflictingSign';

interface Coordinate {
  /** Never negative. */
  degrees: number;
  /** Null when the text has neither a sign nor a hemisphere letter. */
  isNegative: boolean | null;
}

const COORDINATE_PATTERN = /^([NSEW]?) ?([+-]?) ?(\d[\d.,°'" ]*?) ?([NSEW]?)$/;
const DECIMAL = String.raw`(\d{1,3}(?:[.,]\d*)?)`;
const WHOLE_DEGREES = String.raw`(\d{1,3})(?: ?° ?| )`;
const WHOLE_MINUTES = String.raw`(\d{1,2})(?: ?' ?| )`;
// 12.0834°, 12°05.004' and 12°05'00.2"; a space can replace each symbol.
const ANGLE_PATTERNS = [
  new RegExp(`^${DECIMAL} ?°?$`),
  new RegExp(`^${WHOLE_DEGREES}${DECIMAL} ?'?$`),
  new RegExp(`^${WHOLE_DEGREES}${WHOLE_MINUTES}${DECIMAL} ?"?$`),
];

/** Replaces the typographic variants that keyboards and map apps produce. */
export function normalizeCoordinateText(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s()\u200e\u200f]+/g, ' ')
    .trim()
    .toUpperCase();
}

interface CoordinateTokens {
  sign: string;
  letter: string;
  /** Degrees, then any minutes and seconds. */
  angleParts: string[];
}

/** Returns null unless text has the syntax of exactly one coordinate. */
export function tokenizeCoordinate(text: string): CoordinateTokens | null {
  const [, prefix = '', sign = '', angle = '', suffix = ''] =
    COORDINATE_PATTERN.exec(normalizeCoordinateText(text)) ?? [];
  const angleMatch = ANGLE_PATTERNS.map((pattern) => pattern.exec(angle)).find(Boolean);
  if (!angleMatch || (prefix && suffix)) {
    return null;
  }
  const angleParts = angleMatch.slice(1).map((part) => part.replace(',', '.'));
  return { sign, letter: prefix || suffix, angleParts };
}

/** Reads one latitude or longitude in degrees, with optional minutes and seconds. */
export function parseCoordinate(text: string, axis: Axis): Result<Coordinate, CoordinateErrorCode> {
  const tokens = tokenizeCoordinate(text);
  if (!tokens) {
    return { ok: false, error: text.trim() === '' ? 'required' : 'unreadable' };
  }
  const { sign, letter, angleParts } = tokens;
  // In "12 05 045", 045 is more likely thousandths of a minute than 45 seconds.
  if (angleParts.slice(1).some((part) => /^\d{3}/.test(part))) {
    return { ok: false, error: 'unreadable' };
  }
  const [wholeDegrees = 0, minutes = 0, seconds = 0] = angleParts.map(Number);
  const [positiveLetter, negativeLetter] = AXES[axis].hemispheres;
  const degrees = wholeDegrees + minutes / 60 + seconds / 3600;
  if (letter && letter !== positiveLetter && letter !== negativeLetter) {
    return { ok: false, error: 'wrongAxis' };
  }
  if (sign && letter && (sign === '-') !== (letter === negativeLetter)) {
    return { ok: false, error: 'conflictingSign' };
  }
  if (minutes >= 60 || seconds >= 60) {
    return { ok: false, error: 'minutesOutOfRange' };
  }
  if (degrees > AXES[axis].maxDegrees) {
    return { ok: false, error: 'degreesOutOfRange' };
  }
  const isNegative = sign || letter ? sign === '-' || letter === negativeLetter : null;
  return { ok: true, value: { degrees, isNegative } };
}
