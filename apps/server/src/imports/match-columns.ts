import {
  IMPORT_FIELDS,
  type ColumnFields,
  type ImportField,
  type ImportKind,
} from '@phone-shop/domain';
import { splitKeywords, toKeyword } from './keywords';

/** If several columns fit a field, the one with the earliest title in its list is matched. */
const COLUMN_TITLES: Record<ImportField, string> = {
  imei: 'imei, imei 1, 1. imei, imei no, imei numarası, imei number, cihaz imei',
  imei2: 'imei 2, 2. imei, imei no 2, imei 2 no, ikinci imei, second imei, imei',
  serial: `seri no, seri numarası, seri, serial, serial number, serial no, sn, imei/seri no,
    imei/seri, seri no/imei, imei/serial, imei or serial`,
  brand: 'marka, markası, üretici, brand, make, manufacturer',
  model: `model, modeli, model adı, marka model, cihaz, cihaz adı, cihaz modeli, ürün, ürün adı,
    stok adı, telefon modeli, model name, brand model, device, device name, product, product name`,
  name: `ürün adı, ürün, aksesuar, aksesuar adı, stok adı, malzeme, ad, adı, isim, name,
    product name, product, accessory, item, item name, açıklama, description`,
  sku: 'barkod, barkod no, barcode, ean, sku, stok kodu, ürün kodu, kod, product code, code',
  cost: `alış fiyatı, alış fiyat, alış, alım fiyatı, birim maliyet, maliyet, maliyeti, geliş,
    geliş fiyatı, unit cost, cost, cost price, purchase price, buy price, buying price`,
  listPrice: `etiket fiyatı, liste fiyatı, satış fiyatı, satış fiyat, satış, list price,
    sale price, sales price, selling price, retail price, fiyat, fiyatı, birim fiyat, price`,
  purchaseDate: `alış tarihi, alım tarihi, giriş tarihi, geliş tarihi, purchase date,
    date purchased, bought on, tarih, date`,
  storage: 'hafıza, hafızası, dahili hafıza, depolama, kapasite, storage, capacity, memory, gb',
  colour: 'renk, rengi, colour, color',
  condition: 'kondisyon, cihaz durumu, kullanım durumu, sıfır/2. el, condition, durumu, durum',
  batteryHealth: 'pil sağlığı, pil, pil durumu, batarya, batarya sağlığı, battery health, battery',
  warrantyEnd: `garanti bitişi, garanti bitiş, garanti bitiş tarihi, garanti sonu, warranty ends,
    warranty end, warranty end date, warranty until`,
  replacedParts: 'değişen parçalar, değişen parça, değişen, replaced parts',
  note: 'not, notlar, açıklama, note, notes, comment, comments, description',
  deviceType: 'tür, cihaz türü, tip, type, device type',
  status: 'stok durumu, satış durumu, stock status, status, durum',
  saleDate: 'satış tarihi, çıkış tarihi, satıldı, satıldı mı, sale date, date sold, sold on, sold',
  quantity: 'adet, adedi, miktar, stok adedi, stok miktarı, quantity, qty, kalan, stok, stock',
  lowStockThreshold: `kritik stok, minimum stok, min stok, az stok uyarısı, low stock alert,
    minimum stock, reorder level`,
};

const UNIT_SUFFIX_PATTERN = /(?<=.)(tl|try|gb)$/;

export function matchColumns(kind: ImportKind, titles: string[]): ColumnFields {
  const keywords = titles.map((title) => toKeyword(title).replace(UNIT_SUFFIX_PATTERN, ''));
  const columnFields: ColumnFields = titles.map(() => null);

  function findUnmatchedColumn(keyword: string): number {
    return keywords.findIndex((title, index) => title === keyword && !columnFields[index]);
  }

  for (const field of IMPORT_FIELDS[kind]) {
    const columnIndex = splitKeywords(COLUMN_TITLES[field])
      .map(findUnmatchedColumn)
      .find((index) => index !== -1);
    if (columnIndex !== undefined) {
      columnFields[columnIndex] = field;
    }
  }
  return columnFields;
}

export function detectKind(titles: string[]): ImportKind {
  const fields = matchColumns('devices', titles);
  const hasIdentifier = fields.includes('imei') || fields.includes('serial');
  return !hasIdentifier && fields.includes('quantity') ? 'accessories' : 'devices';
}
