import { normalizeCoordinateText, tokenizeCoordinate, type Axis } from './parseCoordinate';

const SURROUNDING_SEPARATORS = /^[ ,;/]+|[ ,;/]+$/g;
const AMBIGUOUS_PAIR_PATTERNS = [
  // "12-05.004" and "12.08 - 68.28": the dash is a separator or a minus sign.
  /[\d°'"](-| - )/,
  // "16, 8" and "16. 8": a pair, or one number with a stray space.
  /^[+-]?\d+ ?[.,] ?\d+$/,
];

function isInsideNumber(text: string, index: number): boolean {
  // A single comma separates the pair; several between digits are decimal commas.
  const numberPattern = text.split(',').length > 2 ? /\d+([.,]\d+)?/g : /[\d.]+/g;
  return [...text.matchAll(numberPattern)].some(
    (match) => index > match.index && index < match.index + match[0].length,
  );
}

/** Returns every distinct way to split text into two coordinates. */
function listSplits(text: string): [first: string, second: string][] {
  const splits = new Map<string, string>();
  for (let index = 1; index < text.length; index += 1) {
    const first = text.slice(0, index).replace(SURROUNDING_SEPARATORS, '');
    const second = text.slice(index).replace(SURROUNDING_SEPARATORS, '');
    if (tokenizeCoordinate(first) && tokenizeCoordinate(second) && !isInsideNumber(text, index)) {
      splits.set(first, second);
    }
  }
  return [...splits];
}

/**
 * Splits text that holds a latitude and a longitude. Returns null for a single coordinate, for
 * unreadable text, and for text that has more than one reading.
 */
export function splitCoordinatePair(pairText: string): Record<Axis, string> | null {
  const text = normalizeCoordinateText(pairText);
  if (tokenizeCoordinate(text) || AMBIGUOUS_PAIR_PATTERNS.some((pattern) => pattern.test(text))) {
    return null;
  }
  const [split, ...otherSplits] = listSplits(text);
  if (!split || otherSplits.length > 0) {
    return null;
  }
  const [first, second] = split;
  return /[EW]/.test(first) && /[NS]/.test(second)
    ? { latitude: second, longitude: first }
    : { latitude: first, longitude: second };
}
