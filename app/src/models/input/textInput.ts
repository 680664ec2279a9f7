/** Counts as the server does: the code points of the trimmed text. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
