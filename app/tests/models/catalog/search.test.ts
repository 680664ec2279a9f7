import itemTypeTexts from '../../../src/generated/itemTypeTexts.json';
import { createSearchEntry, searchEntries } from '../../../src/models/catalog/search';

const entries = Object.entries(itemTypeTexts).map(([id, { label, synonyms }]) =>
  createSearchEntry(id, label, synonyms),
);

it.each([
  ['a label in any case', ' TYRE ', 'tyre'],
  ['a synonym', 'diaper', 'nappy'],
  ['the start of a word', 'monofil', 'fishing_line'],
  ['the middle of a word', 'filament', 'fishing_line'],
  ['a plural', 'cans', 'drink_can'],
  ['words in any order', 'bottle glass', 'glass_bottle'],
  ['a query with an accent', 'ballóon', 'balloon'],
])('finds %s', (_description, query, expectedId) => {
  expect(searchEntries(entries, query)[0]).toBe(expectedId);
});

it('finds an accented label from a query without accents', () => {
  expect(searchEntries([createSearchEntry('line', 'Fil de pêche')], 'peche')).toEqual(['line']);
});

it('ranks label matches before synonym matches', () => {
  expect(searchEntries(entries, 'net').slice(0, 3)).toEqual(['net_small', 'net_large', 'mesh_bag']);
});

it('returns nothing when one word of the query has no match', () => {
  expect(searchEntries(entries, 'glass umbrella')).toEqual([]);
});
