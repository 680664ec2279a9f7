// Upper bounds for Inter's glyph widths in em, by the first pattern that matches.
const GLYPH_WIDTHS: readonly [RegExp, number][] = [
  [/[\s.,'·:ijlI]/, 0.3],
  [/[frt-]/, 0.46],
  [/[mwMW%]/, 1.06],
  [/[a-zß-ÿ²]/, 0.63],
  [/\d/, 0.7],
  [/[!-ɏ]/, 0.78],
];
// CJK characters and emoji.
const FALLBACK_GLYPH_WIDTH = 1.1;
// The fraction of each line that is filled when text wraps at spaces.
const WRAPPED_LINE_FILL = 0.75;

interface TextBox {
  width: number;
  /** The box's height, in lines of maxFontSize. With 1 the text must not wrap. */
  lineCount: number;
  maxFontSize: number;
}

function estimateWidthEm(text: string): number {
  return Array.from(text)
    .map((glyph) => GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1])
    .reduce<number>((total, width) => total + (width ?? FALLBACK_GLYPH_WIDTH), 0);
}

/** Returns the largest font size at which text fits the box, without waiting for a layout pass. */
export function fitFontSize(text: string, { width, lineCount, maxFontSize }: TextBox): number {
  const singleLineSize = width / estimateWidthEm(text);
  // Wrapped text fills an area, which grows with the square of the font size.
  const wrappedSize = Math.sqrt(singleLineSize * maxFontSize * lineCount * WRAPPED_LINE_FILL);
  return Math.min(maxFontSize, Math.floor(lineCount === 1 ? singleLineSize : wrappedSize));
}
