import writeXlsxFile from 'write-excel-file/node';
import { createOwner } from '../../support/api-users';
import { createImei } from '../../support/factories';
import { sendImportFile } from '../../support/imports-files';
import type { SceneContext, ScenePhone } from '../scene';

function createWorkbook() {
  const deviceLines = [
    'Sıra;IMEI;Model;Hafıza;Renk;Durum;Alış;Satış;Tarih',
    '1;356938035643809;iphone 13;128GB;Mavi;2. El;18.500,00 TL;21.900;05.03.2026',
    `2;${createImei()};samsung s23 ultra;1 TB;Yeşil;Yenilenmiş;34.250,50;39.500;14.11.2026`,
    `3;${createImei()};Redmi Note 12;128;Siyah;Sıfır;;7.900;`,
    '4;356938035643809;iphone 13;128GB;Mavi;2. El;18.500;21.900;05.03.2026',
    `5;${createImei()};iPhone 11;64;Beyaz;Satıldı;9.000;11.000;01.02.2026`,
    '6;3,56938E+14;Galaxy A54;128;Siyah;2. El;9.000;11.500;01.02.2026',
    `7;${createImei()};iPhone 15 Pro;256;Titanyum;2. El;$900;52.000;01.02.2026`,
    ...Array.from({ length: 800 }, () => `;${createImei()};Galaxy A15;128;Sarı;Sıfır;6000;7500;`),
    ';;TOPLAM;;;;4.889.250,50',
  ];
  const accessoryRows = [
    ['Ürün', 'Barkod', 'Adet', 'Alış', 'Satış'],
    ['USB-C şarj kablosu 1 m', 8690000000012, 40, 45.5, 150],
    ['iPhone 13 şeffaf kılıf', null, 12, null, 250],
  ];
  return writeXlsxFile([
    { sheet: 'Telefonlar', data: deviceLines.map((line) => line.split(';')) },
    { sheet: 'Aksesuar rafı', data: accessoryRows },
  ]).toBuffer();
}

async function chooseFile({ t, page, pressControl }: ScenePhone, fileName: string, file: Buffer) {
  await page.evaluate(
    ({ fileName, bytes }) => {
      fakeServices.fakeFiles.pickedFile = { fileName, bytes: new Uint8Array(bytes) };
    },
    { fileName, bytes: [...file] },
  );
  await pressControl(t('imports.chooseFile'));
}

export async function captureImport({ server, openPhone }: SceneContext) {
  const phone = await openPhone(await createOwner(server), '/import');
  const { t, page, captureScreen, pressControl, pressRow } = phone;
  await captureScreen('import', t('imports.introTitle'));
  await pressControl(t('imports.chooseFile'));
  await captureScreen('import-unreadable', t('imports.fileRefusals.unreadable'));
  await chooseFile(phone, 'Stok listesi 2026.xlsx', await createWorkbook());
  await captureScreen('import-preview', '356938035643809');
  await pressControl(t('imports.outcomes.skipped', { total: 3 }), 'radio');
  await captureScreen('import-skipped', t('imports.causes.not_in_stock'));
  await pressControl(t('imports.outcomes.refused', { total: 2 }), 'radio');
  await captureScreen('import-refused', t('imports.causes.digits_lost'));

  const secondBatch = new Promise<{ abort: () => Promise<void> }>((resolve) => {
    void page.route('**/imports.commit', (route) =>
      route.request().postDataJSON().batchIndex === 1 ? resolve(route) : route.continue(),
    );
  });
  await pressControl(t('imports.confirm.devices', { count: 803, total: 803 }));
  const pendingRoute = await secondBatch;
  await captureScreen('import-running', t('imports.runningTitle'));
  await pendingRoute.abort();
  await captureScreen('import-interrupted', t('imports.interruptedTitle'));
  await page.unroute('**/imports.commit');
  await pressControl(t('imports.resume'));
  await captureScreen('import-finished', t('imports.addedMessage'));
  await pressRow(t('imports.otherSheets'));
  await pressRow('Telefonlar');
  await pressControl('Aksesuar rafı');
  await captureScreen('import-accessories', 'USB-C');
}

export async function captureColumnMapping({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const phone = await openPhone(owner, '/import');
  const { t, captureScreen, pressControl, waitForText } = phone;
  const file = Buffer.from('IMEI;Makine;Geliş;Kimden\n356938035643809;iPhone 13;18.500;Mert');
  await waitForText(t('imports.introTitle'));
  await chooseFile(phone, 'stok.csv', file);
  await captureScreen('import-missing-column', t('imports.missingColumnsTitle'));
  await pressControl(t('imports.matchColumns'));
  await captureScreen('import-columns', t('imports.columnsHint'));
  await pressControl(/^Makine/);
  await captureScreen('import-column-field', t('imports.fieldQuestion'));
  await pressControl(t('imports.fields.model'), 'radio');
  // A second upload replaces the one that the phone shows.
  await sendImportFile(server, owner, file);
  await pressControl(t('common.done'));
  await captureScreen('import-expired', t('imports.expiredTitle'));
}

export async function captureExport({ owner, openPhone }: SceneContext) {
  const { t, page, captureScreen, pressControl, pressRow } = await openPhone(owner, '/export');
  await captureScreen('export', t('exporting.recordSection'));
  await pressRow(t('exporting.priceList.title'));
  await captureScreen('export-price-list', t('exporting.priceList.share'));
  await pressControl(t('common.close'));
  await page.route('**/exports/**', () => undefined);
  await pressRow(t('exporting.kinds.transactions.title'));
  await captureScreen('export-preparing', t('exporting.preparing'));
}

export async function captureOfflineExport({ staff, openPhone }: SceneContext) {
  const { t, captureScreen, setConnected, waitForText } = await openPhone(staff, '/export');
  await waitForText(t('exporting.recordSection'));
  await setConnected(false);
  await captureScreen('export-staff-offline', t('settings.needsConnection'));
}
