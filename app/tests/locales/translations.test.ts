import { LANGUAGES, type Language } from '../../src/models/locale';
import { getTexts, isPluralKey, removePluralSuffix } from '../support/localeTexts';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const ITEM_LABEL_KEY_PATTERN = /^itemTypes\.\w+\.label$/;

const englishTexts = getTexts('en');

function listExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishTexts).flatMap((key) =>
    isPluralKey(key)
      ? pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`)
      : key,
  );
  return [...new Set(keys)];
}

function getEnglishText(key: string) {
  return englishTexts[isPluralKey(key) ? `${removePluralSuffix(key)}_other` : key] ?? '';
}

function joinPlaceholders(text: string) {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort().join();
}

function listSizedLabelKeys(texts: Record<string, string>) {
  return Object.entries(texts)
    .filter(([key, text]) => ITEM_LABEL_KEY_PATTERN.test(key) && text.endsWith(')'))
    .map(([key]) => key)
    .sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);
  const expectedKeys = listExpectedKeys(language);

  it('has a text for every key and plural form', () => {
    const missingKeys = expectedKeys.filter((key) => !texts[key]);

    expect(missingKeys).toEqual([]);
  });

  it('has no extra key or plural form', () => {
    const extraKeys = Object.keys(texts).filter((key) => !expectedKeys.includes(key));

    expect(extraKeys).toEqual([]);
  });

  it('has the placeholders of the English texts', () => {
    const mismatchedEntries = Object.entries(texts).filter(
      ([key, text]) => joinPlaceholders(text) !== joinPlaceholders(getEnglishText(key)),
    );

    expect(mismatchedEntries).toEqual([]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'ends the same item labels with a bracketed size in %s as in English',
  (language) => {
    expect(listSizedLabelKeys(getTexts(language))).toEqual(listSizedLabelKeys(englishTexts));
  },
);

it('has no breaking space beside French two-part punctuation', () => {
  const breakableTexts = Object.values(getTexts('fr')).filter((text) => / [?!:;%»]|« /.test(text));

  expect(breakableTexts).toEqual([]);
});
