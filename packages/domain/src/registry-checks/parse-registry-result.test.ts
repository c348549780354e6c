import { expect, it } from 'vitest';
import { parseRegistryResult } from './parse-registry-result';

it.each([
  ['IMEI NUMARASI KAYITLI', 'registered'],
  ['KAYITDIŞI OLDUĞU TESPİT EDİLEN IMEI', 'unregistered'],
  ['KAYIT BULUNAMADI', 'unregistered'],
  ['IMEI numarası kayıtlı değil', 'unregistered'],
  ['Bu IMEI numarasının başka cihazlara kopyalandığı tespit edilmiştir', 'cloned'],
  ['1 yıl veya daha uzun süredir kullanılmadığı için kapatılmış cihaz', 'blocked'],
  ['IMEI NUMARASI KAYITLI\nYenilenmiş cihaz', 'refurbished'],
  ['IMEI NUMARASI KAYITLI\nYenilenmiş cihaz değildir', 'registered'],
  ['Galaxy A54', null],
])('reads %j as %s', (text, expectedStatus) => {
  expect(parseRegistryResult(text).status).toBe(expectedStatus);
});

it('extracts the IMEI and the model from a whole result', () => {
  const text =
    'IMEI\n350000007390418\nDurum\nIMEI NUMARASI KAYITLI\nMarka/Model\nMarka: Apple,\nModel Bilgileri: A2633\nSorgu Tarihi\n08/01/2027';

  expect(parseRegistryResult(text)).toEqual({
    status: 'registered',
    modelText: 'Marka: Apple, Model Bilgileri: A2633',
    imeis: ['350000007390418'],
  });
});
