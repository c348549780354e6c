import { createOwner } from '@phone-shop/test/api-users';
import { previewFile, sendImportFile } from '@phone-shop/test/imports-files';
import { createTestServer } from '@phone-shop/test/test-server';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

const HEADER = 'IMEI;Model;Hafıza;Alış Fiyatı;Alış Tarihi;Not';
const ROW = '356938035643809;iPhone 13;128GB;12.500,50 TL;05.03.2024;Şarjlı, ekranı değişmiş';
const CSV = `${HEADER}\n${ROW}\n`;
const WINDOWS_1254_CSV = Buffer.from(
  'IMEI;Model;Haf\xfdza;Al\xfd\xfe Fiyat\xfd;Al\xfd\xfe Tarihi;Not\r\n' +
    '356938035643809;iPhone 13;128GB;12.500,50 TL;05.03.2024;\xdearjl\xfd, ekran\xfd de\xf0i\xfemi\xfe',
  'latin1',
);
const EXPECTED_ITEM = {
  device: { imei: '356938035643809', brand: 'Apple', modelText: 'iPhone 13', storageGb: 128 },
  costKurus: 1_250_050,
  purchaseDate: '2024-03-05',
  note: 'Şarjlı, ekranı değişmiş',
};

async function previewContent(content: string | Uint8Array, settings = {}) {
  const server = await createTestServer();
  return previewFile(server, await createOwner(server), content, settings);
}

async function uploadContent(content: string | Uint8Array) {
  const server = await createTestServer();
  return sendImportFile(server, await createOwner(server), content);
}

it.each([
  ['UTF-8', CSV],
  ['a byte order mark', `\ufeff${CSV}`],
  ['Windows-1254', WINDOWS_1254_CSV],
  ['UTF-16 and tabs', Buffer.from(`\ufeff${CSV.replaceAll(';', '\t')}`, 'utf16le')],
  ['a separator line', `sep=;\n${CSV}`],
  ['a title and empty rows', `Stok listesi, Mart\n\n${HEADER}\n;;;;;\n${ROW}`],
  ['a totals row', `${CSV};TOPLAM;;12.500,50 TL;;`],
  ['upper-case titles', `İMEİ;MODEL;HAFIZA;ALIŞ FİYATI (TL);ALIŞ TARİHİ;NOT\n${ROW}`],
  [
    'commas and English titles',
    'imei,model,storage,cost,purchase_date,notes\n356938035643809,iphone 13,128,12500.50,2024-03-05,"Şarjlı, ekranı değişmiş"',
  ],
])('reads a CSV file with %s', async (_description, content) => {
  expect(await previewContent(content)).toMatchObject({
    items: [EXPECTED_ITEM],
    rowCounts: { refused: 0 },
  });
});

it.each([
  ['UTF-8', Buffer.from('Şarjlı, ekranı değişmiş')],
  ['Windows-1254', Buffer.from('\xdearjl\xfd, ekran\xfd de\xf0i\xfemi\xfe', 'latin1')],
])('reads %s text that follows a megabyte of ASCII', async (_encoding, noteBytes) => {
  const emptyRows = `${' '.repeat(1023)}\n`.repeat(1024);
  const asciiBytes = Buffer.from(`IMEI;Model;Not\n${emptyRows}356938035643809;iPhone 13;`);

  const { items } = await previewContent(Buffer.concat([asciiBytes, noteBytes]));

  expect(items).toMatchObject([{ note: 'Şarjlı, ekranı değişmiş' }]);
});

it('reads upper-case Turkish in Windows-1254', async () => {
  const content =
    'IMEI;MODEL;ALI\xde F\xddYATI;NOT\n356938035643809;IPHONE 13;12000;G\xdcM\xdc\xde';

  const { items } = await previewContent(Buffer.from(content, 'latin1'));

  expect(items).toMatchObject([{ costKurus: 1_200_000, note: 'GÜMÜŞ' }]);
});

it('reads UTF-8 that contains an ESC character', async () => {
  expect((await previewContent(`Stok\x1b\n${CSV}`)).items).toMatchObject([EXPECTED_ITEM]);
});

it('reads the numeric and date cells of an XLSX file', async () => {
  const dateCell = { type: Date, value: new Date('2024-03-05'), format: 'mm/dd/yyyy' };
  const cells = [356938035643809, 'iPhone 13', 128, 12500.5, dateCell, 'Şarjlı, ekranı değişmiş'];
  const file = await writeXlsxFile([HEADER.split(';'), cells]).toBuffer();

  expect((await previewContent(file)).items).toMatchObject([EXPECTED_ITEM]);
});

it('selects the first sheet that has known column titles', async () => {
  const file = await writeXlsxFile([
    { sheet: 'Kapak', data: [['Yılmaz İletişim']] },
    { sheet: 'Stok', data: [HEADER.split(';'), ROW.split(';')] },
  ]).toBuffer();

  expect(await previewContent(file)).toMatchObject({
    sheetNames: ['Kapak', 'Stok'],
    settings: { sheetIndex: 1 },
  });
});

it('reads the first row of a file without a header, once its columns are mapped', async () => {
  const columnFields = ['imei', 'model', 'storage', 'cost', 'purchaseDate', 'note'];

  expect((await previewContent(ROW, { columnFields })).items).toMatchObject([EXPECTED_ITEM]);
});

it('does not match a price column in another currency', async () => {
  const { settings } = await previewContent('IMEI;Model;Alış ($)\n356938035643809;iPhone 13;400');

  expect(settings.columnFields).toEqual(['imei', 'model', null]);
});

it('reports a refused row with its spreadsheet row number, field and text', async () => {
  const { rows } = await previewContent('Stok\n\nIMEI;Model\n\n3,56938E+14;iPhone 13');

  expect(rows.refused).toEqual([
    {
      rowNumber: 5,
      cause: 'digits_lost',
      field: 'imei',
      cellText: '3,56938E+14',
      itemName: 'iPhone 13',
    },
  ]);
});

it.each([
  ['extra_cells', 'IMEI,Model,Cost,Price\n356938035643809,iPhone 13,12500,50,14000'],
  ['formula_error', 'IMEI;Model\n356938035643809;#YOK'],
  ['formula_error', 'IMEI;Model;Satış Tarihi\n356938035643809;iPhone 13;#DEĞER!'],
  ['future_date', 'IMEI;Model;Tarih\n356938035643809;iPhone 13;05.03.2099'],
  ['invalid_imei', 'Seri No;Model\n356938035643808;iPhone 13'],
  ['missing_value', 'IMEI;Model\n356938035643809;'],
  ['multiple_devices', 'IMEI;Model;Adet\n356938035643809;iPhone 13;3'],
  ['text_too_long', `IMEI;Model;Not\n356938035643809;iPhone 13;${'a'.repeat(5000)}`],
  ['unknown_status', 'IMEI;Model;Status\n356938035643809;iPhone 13;At the repairer'],
])('refuses a row with the cause %s', async (cause, content) => {
  expect((await previewContent(content)).rows.refused).toMatchObject([{ rowNumber: 2, cause }]);
});

it('refuses 3/5/2024 in a sheet that also has a month-first date', async () => {
  const { rows } = await previewContent(
    'Serial,Model,Date\nAAAA1,iPad,3/5/2024\nAAAA2,iPad,3/25/2024',
  );

  expect(rows.refused).toMatchObject([{ cause: 'ambiguous_date' }, { cause: 'ambiguous_date' }]);
});

it.each([
  ['a status', 'IMEI;Model;Durum\n356938035643809;iPhone 13;SATILDI'],
  ['an unmapped column', 'IMEI;Model;Sonuç\n356938035643809;iPhone 13;Satıldı'],
  ['a sale date', 'IMEI;Model;Satış Tarihi\n356938035643809;iPhone 13;05.03.2024'],
  ['a quantity of zero', 'IMEI;Model;Adet\n356938035643809;iPhone 13;0'],
  ['the stock status "Yok"', 'IMEI;Model;Stok Durumu\n356938035643809;iPhone 13;Yok'],
])('skips a device that %s marks as sold', async (_description, content) => {
  expect((await previewContent(content)).rows.skipped).toMatchObject([{ cause: 'not_in_stock' }]);
});

it.each([
  [{ cause: 'empty' }, ''],
  [{ cause: 'unreadable' }, '%PDF-1.4'],
  [{ cause: 'unreadable' }, 'PK\x03\x04 truncated'],
  [{ cause: 'unclosed_quote', rowNumber: 2 }, 'IMEI;Model\n1;"iPad\n2;iPhone'],
  [{ cause: 'too_many_rows' }, 'a;b\n'.repeat(60_001)],
  [{ cause: 'too_many_columns' }, 'a;'.repeat(101)],
])('refuses a file with %j', async (refusal, content) => {
  expect(await (await uploadContent(content)).json()).toEqual({ refusal });
});

it('refuses an XLSX file that unpacks to more than 64 MB', async () => {
  const file = zipSync({ 'xl/workbook.xml': new Uint8Array(65 * 1024 * 1024) }, { level: 1 });

  expect(await (await uploadContent(file)).json()).toEqual({ refusal: { cause: 'too_large' } });
});
