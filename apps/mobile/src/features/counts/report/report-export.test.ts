import { getTimeAt, scanCode, startCount } from '@phone-shop/test/count-factories';
import { purchaseDevice } from '@phone-shop/test/factories';
import { createInMemoryBackend } from '@phone-shop/test/in-memory-backend';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { FORMATTERS } from '../../../i18n';
import { renderReportHtml } from './report-html';
import { createReportSpreadsheet } from './report-spreadsheet';

/** Returns the report of a store with one device, after one scan of `code`. */
async function createReport(code: string) {
  const store = (await createInMemoryBackend()).createStore();
  const device = { imei: '350000007390418', listPriceKurus: 1_499_950 };
  await purchaseDevice(store, { device }, getTimeAt('08:00'));
  const countId = await startCount(store, getTimeAt('08:30'));
  await scanCode(store, countId, code, getTimeAt('09:00'));
  await store.runMutation('counts.finish', { countId });
  return store.runQuery('counts.report', { countId });
}

async function readSpreadsheet(code: string) {
  return readSheet(Buffer.from(await createReportSpreadsheet(await createReport(code))));
}

it('writes the IMEI as text, the price as a number and the time in Istanbul', async () => {
  expect(await readSpreadsheet('350000007390418')).toEqual([
    ['Sonuç', 'Cihaz', 'IMEI, seri no veya kod', 'Etiket fiyatı', 'Son okutma', 'Tekrar'],
    ['Sayılan', 'Apple iPhone 13', '350000007390418', 14_999.5, new Date('2025-03-03T12:00Z'), 0],
  ]);
});

it('keeps a scanned formula as text in the spreadsheet', async () => {
  const rows = await readSpreadsheet('=1+1&"<b>"');

  expect(rows[2][2]).toBe('=1+1&"<b>"');
});

it('escapes scanned markup in the PDF template', async () => {
  const store = { name: 'Merkez', city: 'İzmir', phone: '0500 000 00 01' };

  const markup = renderReportHtml(await createReport('<img src=x>'), store, FORMATTERS.tr);

  expect(markup).toContain('&lt;img src=x&gt;');
});
