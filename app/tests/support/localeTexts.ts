import { createI18n } from '../../src/lib/i18n';
import type { Language } from '../../src/models/locale';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

interface TextTree {
  [name: string]: string | TextTree;
}

function flattenTexts(tree: TextTree, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, node]) =>
    typeof node === 'string'
      ? [[keyPrefix + name, node]]
      : flattenTexts(node, `${keyPrefix}${name}.`),
  );
}

/** Returns the texts that the app loads for language, by their full key. */
export function getTexts(language: Language) {
  const tree = createI18n(language).getResourceBundle(language, 'translation');
  return Object.fromEntries(flattenTexts(tree));
}

export function isPluralKey(key: string) {
  return PLURAL_SUFFIX_PATTERN.test(key);
}

export function removePluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}
