import { useCatalog } from '../../src/features/catalog/useCatalog';
import { renderHookInLanguage } from '../support/renderHookInLanguage';

it.each([
  ['es', 'no accent', 'neumatico', 'tyre'],
  ['es', 'n for ñ, in the plural', 'panales', 'nappy'],
  ['es', 'a plural phrase', 'botellas de vidrio', 'glass_bottle'],
  ['es', 'a regional word', 'pitillo', 'straw'],
  ['fr', 'no accent', 'megots', 'cigarette_butt'],
  ['fr', 'no cedilla', 'hamecon', 'hook_sinker'],
  ['fr', 'a straight apostrophe', "bidon d'huile", 'engine_oil_bottle'],
  ['fr', 'a curly apostrophe', 'bidon d’huile', 'engine_oil_bottle'],
  ['fr', 'the word after an apostrophe', 'huile', 'engine_oil_bottle'],
  ['fr', 'a space for a hyphen', 'coton tige', 'cotton_bud'],
  ['fr', 'a plural in x', 'seaux', 'bucket'],
  ['fr', 'a ligature', 'nœud', 'synthetic_rope'],
  ['fr', 'oe for œ', 'noeud', 'synthetic_rope'],
  ['id', 'a colloquial word', 'kresek', 'plastic_bag'],
  ['id', 'a reduplicated plural', 'botol-botol kaca', 'glass_bottle'],
])('finds an item in %s from %s', (language, _description, query, expectedId) => {
  const { searchItemTypes } = renderHookInLanguage(useCatalog, language);

  expect(searchItemTypes(query)[0]).toBe(expectedId);
});
