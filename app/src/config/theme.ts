import type designTokens from './designTokens.json';

export type ThemeColors = typeof designTokens.colors.light;
export type ColorName = keyof ThemeColors;

/** A text colour that has a matching fill colour. */
export type Tone = 'primary' | 'neutral' | 'warning' | 'info' | 'success' | 'danger' | 'accent';

export function getToneFill(colors: ThemeColors, tone: Tone): string {
  return tone === 'primary' ? colors.tint : colors[`${tone}Fill`];
}
