import { domToCanvas } from 'modern-screenshot';
import type { ViewCapture } from '../../../app/src/types/adapters/media';
import { encodeImage } from './objectUrls';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function inlineFontSource(fontFaceRule: string): Promise<string> {
  const [, fontUrl = ''] = /url\("(.+?)"\)/.exec(fontFaceRule) ?? [];
  const response = await fetch(fontUrl, { cache: 'force-cache' });
  return fontFaceRule.replace(fontUrl, await readDataUrl(await response.blob()));
}

function getFontFaceRules(): string[] {
  return Array.from(document.styleSheets)
    .flatMap((styleSheet) => Array.from(styleSheet.cssRules))
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map((rule) => rule.cssText);
}

export function createBrowserViewCapture(): ViewCapture {
  const inlinedRules = new Map<string, string>();

  async function loadFontCss(): Promise<string> {
    const newRules = getFontFaceRules().filter((rule) => !inlinedRules.has(rule));
    await Promise.allSettled(
      newRules.map(async (rule) => inlinedRules.set(rule, await inlineFontSource(rule))),
    );
    return [...inlinedRules.values()].join('\n');
  }

  // A capture embeds its fonts. Downloading them early lets it work offline, as on a phone.
  document.fonts.addEventListener('loadingdone', loadFontCss);

  return {
    async capturePng(viewRef, size) {
      const element: unknown = viewRef.current;
      if (!(element instanceof HTMLElement)) throw new Error('viewRef is not mounted');
      const canvas = await domToCanvas(element, {
        width: element.offsetWidth,
        height: element.offsetHeight,
        scale: size.width / element.offsetWidth,
        font: { cssText: await loadFontCss() },
      });
      return encodeImage(canvas, size, { type: 'image/png' });
    },
  };
}
