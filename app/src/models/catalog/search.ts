const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const WORD_SEPARATOR_PATTERN = /[\s;,()'–-]+/;

export interface SearchEntry<Id> {
  id: Id;
  labelWords: string[];
  /** The words of the label and of its synonyms. */
  allWords: string[];
}

/** Returns text in lower case, without accents, ligatures or typographic apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('’', "'")
    .trim();
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

export function createSearchEntry<Id>(id: Id, label: string, synonyms = ''): SearchEntry<Id> {
  return { id, labelWords: splitWords(label), allWords: splitWords(`${label} ${synonyms}`) };
}

/** Labels are singular, and a counted item is often typed as a plural. */
function isWordMatch(word: string, term: string): boolean {
  return [word, `${word}s`, `${word}es`, `${word}x`].includes(term);
}

function isPrefixMatch(word: string, term: string): boolean {
  return word.startsWith(term) || isWordMatch(word, term);
}

function isSubstringMatch(word: string, term: string): boolean {
  return word.includes(term);
}

/** Lower is better; -1 is no match. */
function getMatchRank({ labelWords, allWords }: SearchEntry<unknown>, terms: string[]): number {
  const rankedRules = [
    { words: labelWords, isMatch: isWordMatch },
    { words: labelWords, isMatch: isPrefixMatch },
    { words: allWords, isMatch: isPrefixMatch },
    { words: allWords, isMatch: isSubstringMatch },
  ];
  return rankedRules.findIndex(({ words, isMatch }) =>
    terms.every((term) => words.some((word) => isMatch(word, term))),
  );
}

/** Returns the ids of the entries that match every word of query, best match first. */
export function searchEntries<Id>(entries: readonly SearchEntry<Id>[], query: string): Id[] {
  const terms = splitWords(query);
  return entries
    .map((entry) => ({ id: entry.id, rank: getMatchRank(entry, terms) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ id }) => id);
}
