import { resolveLocale } from '../../src/models/locale';

const GERMAN = {
  languageTag: 'de-DE',
  languageCode: 'de',
  regionCode: 'DE',
  decimalSeparator: ',',
};
const SPANISH = {
  languageTag: 'es-MX',
  languageCode: 'es',
  regionCode: 'MX',
  decimalSeparator: '.',
};

describe('resolveLocale', () => {
  it('follows the device language', () => {
    expect(resolveLocale('system', [SPANISH]).languageTag).toBe('es-MX');
  });

  it('takes the first device language that has texts', () => {
    expect(resolveLocale('system', [GERMAN, SPANISH]).languageTag).toBe('es-DE');
  });

  it('falls back to English when no device language has texts', () => {
    expect(resolveLocale('system', [GERMAN]).languageTag).toBe('en-DE');
  });

  it('prefers the language setting to the device language', () => {
    expect(resolveLocale('fr', [SPANISH]).languageTag).toBe('fr-MX');
  });

  it('keeps the decimal separator of the device under another language setting', () => {
    expect(resolveLocale('en', [GERMAN]).decimalSeparator).toBe(',');
  });
});
