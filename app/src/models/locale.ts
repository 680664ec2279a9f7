import type { DeviceLocale } from '../types/adapters/system';
import type { DecimalSeparator } from './input/parseNumber';

export const LANGUAGES = ['en', 'es', 'fr', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface AppLocale {
  /** The language of the texts with the device's region, such as "es-MX". */
  languageTag: string;
  /** The separator on the device's number pad, whatever the language. */
  decimalSeparator: DecimalSeparator;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function resolveLocale(
  languageSetting: Language | 'system',
  deviceLocales: readonly [DeviceLocale, ...DeviceLocale[]],
): AppLocale {
  const [{ regionCode, decimalSeparator }] = deviceLocales;
  const deviceLanguage = deviceLocales.map(({ languageCode }) => languageCode).find(isLanguage);
  const language = languageSetting === 'system' ? (deviceLanguage ?? 'en') : languageSetting;
  return {
    languageTag: regionCode ? `${language}-${regionCode}` : language,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
  };
}
