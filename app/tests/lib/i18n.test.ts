import { createI18n } from '../../src/lib/i18n';

it.each([
  ['en-GB', 0, '0 items'],
  ['fr-FR', 0, '0 objet'],
  ['fr-FR', 2, '2 objets'],
  ['es-ES', 1_000_000, '1.000.000 de objetos'],
  ['id-ID', 1, '1 benda'],
])('selects the %s plural form for a count of %d', (languageTag, count, expectedText) => {
  expect(createI18n(languageTag).t('common.itemCount', { count })).toBe(expectedText);
});

it.each([
  ['es-ES', '12.345 objetos'],
  ['es-MX', '12,345 objetos'],
])('groups digits by the region of %s', (languageTag, expectedText) => {
  expect(createI18n(languageTag).t('common.itemCount', { count: 12_345 })).toBe(expectedText);
});
