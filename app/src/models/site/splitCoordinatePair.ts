import { normalizeCoordinateText, tokenizeCoordinate, type Axis } from './parseCoordinate';

const SURROUNDING_SEPARATORS = /^[ ,;/]+|[ ,;/]+$/g;

function isInsideNumber(text: string, index: number): boolean {
  // A single comma separates the pair; several between digits are decimal commas.
  const numberPattern = text.split(',').length > 2 ? /\d+([.,]\d+)?/g : /[\d.]+/g;
  return [...text.matchAll(numberPattern)].some(
    (match) => index > match.index && index < match.index + match[0].length,
  );
}

/**
 * Splits text that holds a latitude and a longitude. Returns null for a single coordinate, for
 * unreadable text, and for text that can be split in more than one way.
 */
export function splitCoordinatePair(pairText: string): Record<Axis, string> | null {
  const text = normalizeCoordinateText(pairText);
  if (tokenizeCoordinate(text)) {
    return null;
  }
  const splits = new Map<string, string>();
  for (let index = 1; index < text.length; index += 1) {
    const first = text.slice(0, index).replace(SURROUNDING_SEPARATORS, '');
    const second = text.slice(index).replace(SURROUNDING_SEPARATORS, '');
    if (tokenizeCoordinate(first) && tokenizeCoordinate(second) && !isInsideNumber(text, index)) {
      splits.set(first, second);
    }
  }
  const [split, ...otherSplits] = splits;
  if (!split || otherSplits.length > 0) {
    return null;
  }
  const [first, second] = split;
  return /[EW]/.test(first) && /[NS]/.test(second)
    ? { latitude: second, longitude: first }
    : { latitude: first, longitude: second };
}
