import designTokens from '../../../app/src/config/designTokens.json';
import { readPreviewDevice } from '../previewDevice';

function createFontScaleCss(fontScale: number): string {
  if (fontScale === 1) return '';
  return Object.entries(designTokens.typeScale)
    .map(([name, { size, lineHeight, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale);
      return `html .text-${name} { font-size: ${size * scale}px; line-height: ${lineHeight * scale}px }`;
    })
    .join('\n');
}

/**
 * Scales the type classes as a phone's text size setting and maxFontSizeMultiplier would. As on a
 * phone, a changed setting applies when the app returns to the foreground.
 */
export function simulateFontScale(): void {
  const styleSheet = new CSSStyleSheet();
  function updateStyleSheet(): void {
    styleSheet.replaceSync(createFontScaleCss(readPreviewDevice().fontScale));
  }
  updateStyleSheet();
  document.adoptedStyleSheets.push(styleSheet);
  document.addEventListener('visibilitychange', updateStyleSheet);
}
