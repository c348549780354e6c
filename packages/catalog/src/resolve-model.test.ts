import { expect, it } from 'vitest';
import { resolveModel } from './resolve-model';

function findConfidentId(text: string) {
  return resolveModel(text).find(({ confidence }) => confidence >= 0.5)?.catalogModelId;
}

it.each([
  [
    'Üretici: Apple Inc, Pazar Adı: Apple iPhone 13 (A2633), Marka: Apple, Model Bilgileri: iPhone 13 (A2633)',
    'apple-iphone-13',
  ],
  [
    'Üretici: Samsung Korea, Pazar Adı: Not Known, Marka: Not Known, Model Bilgileri: SM-A546E/DS',
    'samsung-galaxy-a54-5g',
  ],
  [
    'Üretici: Xiaomi Communications Co., Ltd., Pazar Adı: Redmi Note 13 Pro, Marka: Xiaomi',
    'redmi-note-13-pro',
  ],
  ['Marka: HUAWEI, Model Bilgileri: JNY-L21A, JNY-LX1', 'huawei-p40-lite'],
  ['Üretici: Tecno Mobile Limited, Model Bilgileri: KJ6', 'tecno-spark-20-pro'],
])('reads the registry text "%s"', (text, expectedId) => {
  expect(findConfidentId(text)).toBe(expectedId);
});

it.each([
  ['SM-S928B/DS', 'samsung-galaxy-s24-ultra'],
  ['sm s928u1', 'samsung-galaxy-s24-ultra'],
  ['A556E', 'samsung-galaxy-a55-5g'],
  ['23117RA68I', 'redmi-note-13-pro'],
  ['A3106', 'apple-iphone-15-pro-max'],
])('reads the model code %s', (text, expectedId) => {
  expect(findConfidentId(text)).toBe(expectedId);
});

it.each([
  ['iPhone 15', 'apple-iphone-15'],
  ['iPhone 15 Plus', 'apple-iphone-15-plus'],
  ['iPhone 15 Pro', 'apple-iphone-15-pro'],
  ['iPhone 15 Pro Max', 'apple-iphone-15-pro-max'],
  ['Galaxy S24+', 'samsung-galaxy-s24-plus'],
  ['Galaxy S24 FE', 'samsung-galaxy-s24-fe'],
  ['Galaxy S24 5G', 'samsung-galaxy-s24'],
  ['Galaxy A16 4G', 'samsung-galaxy-a16'],
  ['Galaxy A16 5G', 'samsung-galaxy-a16-5g'],
  ['Redmi 5A', 'redmi-5-a'],
  ['Redmi A5', 'redmi-a5'],
])('separates %s from its variants', (text, expectedId) => {
  expect(findConfidentId(text)).toBe(expectedId);
});

it.each([
  ['iphnoe12promax', 'apple-iphone-12-pro-max'],
  ['galaxys23 8/256 siyah', 'samsung-galaxy-s23'],
  ['redmi not 9 pro 128 GB', 'redmi-note-9-pro'],
])('reads the typed name "%s"', (text, expectedId) => {
  expect(findConfidentId(text)).toBe(expectedId);
});

it.each([
  ['Oppo A54', 'oppo-a54'],
  ['Samsung A54', 'samsung-galaxy-a54-5g'],
  ['Vivo X200', 'vivo-x200'],
  ['SM-X200', 'samsung-galaxy-tab-a8'],
])('uses the brand of %s', (text, expectedId) => {
  expect(findConfidentId(text)).toBe(expectedId);
});

it('lowers the confidence of a name that two brands use', () => {
  expect(resolveModel('A54')[0].confidence).toBeLessThan(0.7);
});

it.each([
  'iPhone 15 mini',
  'iPhone 25',
  'Galaxy A55 Pro',
  'Huawei Nova Lite 2',
  'Tecno Pova 7',
  'TCL Tab 10s New',
  'Google Pixel 7',
  'SM-A999B',
  'Pazar Adı: A54, Marka: Nokia',
  'Samsung',
])('has no confident candidate for "%s"', (text) => {
  expect(findConfidentId(text)).toBeUndefined();
});

it.each(['', ' , ', 'constructor', 'Marka: Not Known'])('has no candidate for "%s"', (text) => {
  expect(resolveModel(text)).toEqual([]);
});

it('returns at most three candidates', () => {
  expect(resolveModel('iPhone 13')).toHaveLength(3);
});
