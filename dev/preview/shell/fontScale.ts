import designTokens from '../../../app/src/config/designTokens.json';
import { readPreviewDevice } from '../previewDevice';

/** Scales the type classes as a phone's text size setting and maxFontSizeMultiplier would. */
export function applyFontScale(): void {
  const { fontScale } = readPreviewDevice();
  if (fontScale === 1) return;
  const styleSheet = new CSSStyleSheet();
  for (const [name, { size, lineHeight, maxScale }] of Object.entries(designTokens.typeScale)) {
    const scale = Math.min(fontScale, maxScale);
    styleSheet.insertRule(
      `html .text-${name} { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px }`,
    );
  }
  document.adoptedStyleSheets.push(styleSheet);
}
