export const MAX_DISPLAY_NAME_LENGTH = 120;

type DisplayNameErrorCode = 'required' | 'tooLong';

/** Trims text, and collapses each run of whitespace or control characters to one space. */
export function normalizeDisplayName(text: string): string {
  return text.replace(/[\s\x00-\x1f]+/g, ' ').trim();
}

/** The server counts the length in code points, not in UTF-16 units. */
export function validateDisplayName(displayName: string): DisplayNameErrorCode | null {
  if (displayName === '') return 'required';
  return [...displayName].length > MAX_DISPLAY_NAME_LENGTH ? 'tooLong' : null;
}
