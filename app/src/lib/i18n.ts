// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import { englishTexts } from '../locales/en';
import { spanishTexts } from '../locales/es';
import { frenchTexts } from '../locales/fr';
import { indonesianTexts } from '../locales/id';
import type { Language } from '../models/locale';

const RESOURCES: Record<Language, ResourceLanguage> = {
  en: { translation: englishTexts },
  es: { translation: spanishTexts },
  fr: { translation: frenchTexts },
  id: { translation: indonesianTexts },
};

/** languageTag selects the texts by its language, and number formats by its region too. */
export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: languageTag,
    fallbackLng: 'en',
    initAsync: false,
    // Texts are rendered by <Text>, never parsed as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
