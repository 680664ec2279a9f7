// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { englishTexts } from '../locales/en';

const RESOURCES = { en: { translation: englishTexts } };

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
