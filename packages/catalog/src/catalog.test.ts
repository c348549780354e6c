import { getDeviceName } from '@phone-shop/domain';
import { expect, it } from 'vitest';
import { getCatalogModel, listCatalogModels } from './catalog';
import { searchCatalog } from './search-catalog';

function searchNames(search: string) {
  return searchCatalog(search).map(({ model }) => model);
}

it('has at least 1,500 models', () => {
  expect(listCatalogModels().length).toBeGreaterThanOrEqual(1500);
});

it('has 18 brands', () => {
  expect(new Set(listCatalogModels().map(({ brand }) => brand)).size).toBe(18);
});

it('has no two names that differ only in case or spacing', () => {
  const names = listCatalogModels().map(({ brand, model }) =>
    getDeviceName({ brand, modelText: model })
      .toLowerCase()
      .replace(/[ ()-]/g, ''),
  );

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

it('has no television', () => {
  expect(listCatalogModels().filter(({ model }) => /tv|box|projector|4k/i.test(model))).toEqual([]);
});

it('returns a model by its id', () => {
  expect(getCatalogModel('samsung-galaxy-tab-s9')).toEqual({
    id: 'samsung-galaxy-tab-s9',
    brand: 'Samsung',
    model: 'Galaxy Tab S9',
    aliases: ['SM-X710'],
    type: 'tablet',
  });
});

it('returns undefined for an unknown id', () => {
  expect(getCatalogModel('nokia-3310')).toBeUndefined();
});

it('lists a model before its variants', () => {
  expect(searchNames('ıphone 13')).toEqual([
    'iPhone 13',
    'iPhone 13 Pro Max',
    'iPhone 13 Pro',
    'iPhone 13 mini',
  ]);
});

it.each([
  ['s24 ult', 'Galaxy S24 Ultra'],
  ['ULTRA S24', 'Galaxy S24 Ultra'],
  ['sm-a556', 'Galaxy A55 5G'],
  ['samsnug a55', 'Galaxy A55 5G'],
])('finds %s', (search, expectedName) => {
  expect(searchNames(search)).toEqual([expectedName]);
});

it('finds nothing for punctuation', () => {
  expect(searchNames('%')).toEqual([]);
});
