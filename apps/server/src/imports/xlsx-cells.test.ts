import { createOwner } from '@phone-shop/test/api-users';
import { previewFile } from '@phone-shop/test/imports-files';
import { createTestServer } from '@phone-shop/test/test-server';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

const STOCK_SHEET_PATH = 'xl/worksheets/sheet2.xml';

/** The second sheet has one device, with a cost of 500 in C2 and an unmapped column in D2. */
function createWorkbook(costFormat = '0') {
  const header = ['IMEI', 'Model', 'Alış', 'Kur'];
  const row = ['356938035643809', 'iPhone 13', { value: 500, format: costFormat }, 42];
  return writeXlsxFile([
    { sheet: 'Kapak', data: [['Yılmaz İletişim']] },
    { sheet: 'Stok & vitrin', data: [header, row] },
  ]).toBuffer();
}

/** write-excel-file cannot write an error cell, so this edits the sheet's XML. */
async function createWorkbookWithError(address: string) {
  const entries = unzipSync(await createWorkbook());
  const sheetXml = strFromU8(entries[STOCK_SHEET_PATH]).replace(
    new RegExp(`<c r="${address}".*?</c>`),
    `<c r="${address}" t="e"><f>NA()</f><v>#N/A</v></c>`,
  );
  return zipSync({ ...entries, [STOCK_SHEET_PATH]: strToU8(sheetXml) });
}

async function previewWorkbook(workbook: Uint8Array) {
  const server = await createTestServer();
  return previewFile(server, await createOwner(server), workbook);
}

it.each([
  ['[$$-409]#,##0.00', '500 $'],
  ['"$"#,##0', '500 $'],
  ['#,##0.00\\ [$€-407]', '500 €'],
  ['[$USD]\\ #,##0.00', '500 USD'],
  ['#,##0\\ \\E\\U\\R', '500 EUR'],
])('refuses a price with the format %s', async (format, cellText) => {
  const { rows } = await previewWorkbook(await createWorkbook(format));

  expect(rows.refused).toMatchObject([{ cause: 'foreign_currency', field: 'cost', cellText }]);
});

it.each(['[$₺-41F]#,##0.00', '#,##0.00\\ "TL"', '[$TRY]\\ 0', '[$-41F]0', '#,##0\\ _€'])(
  'reads a price with the format %s as lira',
  async (format) => {
    const { items } = await previewWorkbook(await createWorkbook(format));

    expect(items).toMatchObject([{ costKurus: 50_000 }]);
  },
);

it('reads a price that is stored and formatted with an exponent', async () => {
  const entries = unzipSync(await createWorkbook('0.00E+00'));
  const sheetXml = strFromU8(entries[STOCK_SHEET_PATH]).replace('<v>500</v>', '<v>1.25E4</v>');

  const { items } = await previewWorkbook(
    zipSync({ ...entries, [STOCK_SHEET_PATH]: strToU8(sheetXml) }),
  );

  expect(items).toMatchObject([{ costKurus: 1_250_000 }]);
});

it('refuses a row with an error cell in a mapped column', async () => {
  const { rows } = await previewWorkbook(await createWorkbookWithError('C2'));

  expect(rows.refused).toMatchObject([
    { rowNumber: 2, cause: 'formula_error', field: 'cost', cellText: '#N/A' },
  ]);
});

it('ignores an error cell in an unmapped column', async () => {
  const { items } = await previewWorkbook(await createWorkbookWithError('D2'));

  expect(items).toMatchObject([{ costKurus: 50_000 }]);
});
