import { getCatalogModel } from '@phone-shop/catalog';
import { expect, it } from 'vitest';
import { listModelOptions, toModelChoice } from './model-options';

function listOptionNames(search: string, recentIds: string[]) {
  const recentModels = recentIds.map((id) => toModelChoice(getCatalogModel(id)));
  return listModelOptions(search, recentModels).map(({ model }) => model.modelText);
}

it('lists a recent model once, before the catalog', () => {
  expect(listOptionNames('iphone 11', ['apple-iphone-11-pro'])).toEqual([
    'iPhone 11 Pro',
    'iPhone 11',
    'iPhone 11 Pro Max',
  ]);
});

it('lists the exact match first among the recent models', () => {
  expect(listOptionNames('iphone 11', ['apple-iphone-11-pro', 'apple-iphone-11'])).toEqual([
    'iPhone 11',
    'iPhone 11 Pro',
    'iPhone 11 Pro Max',
  ]);
});
