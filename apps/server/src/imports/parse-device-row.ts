import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  stripImeiFormatting,
  type DeviceCondition,
  type DeviceRow,
  type OpeningDevice,
  type PlainDate,
} from '@phone-shop/domain';
import type { Cell } from '../spreadsheets/read-spreadsheet';
import {
  parseImeiCell,
  parsePercentCell,
  parsePriceCell,
  parseQuantityCell,
  parseSerialCell,
  parseStorageCell,
  type CellResult,
} from './cell-values';
import { parseDateCell } from './date-values';
import { describeModel } from './describe-model';
import {
  COLOUR_KEYWORDS,
  CONDITION_KEYWORDS,
  DEVICE_TYPE_KEYWORDS,
  NEGATIVE_KEYWORDS,
  STATUS_KEYWORDS,
  toKeyword,
} from './keywords';
import { RowError, type RowReader } from './row-reader';

export interface ParseOptions {
  today: PlainDate;
  hasMonthFirstDates: boolean;
}

function findKeyword<Value>(keywords: Map<string, Value>, cell: Cell | null): Value | undefined {
  return cell === null ? undefined : keywords.get(toKeyword(String(cell)));
}

function isNegative(cell: Cell | null): boolean {
  return NEGATIVE_KEYWORDS.includes(toKeyword(String(cell ?? '')));
}

/** Checks unmapped columns too, so that no column mapping turns a sold device into stock. */
function assertInStock(row: RowReader): void {
  const wordCells = row.cells.filter((cell) => typeof cell === 'string' && /^\D+$/.test(cell));
  if (wordCells.some((cell) => findKeyword(STATUS_KEYWORDS, cell) === 'not_in_stock')) {
    throw new RowError({ cause: 'not_in_stock' });
  }
  if (isNegative(row.getCell('status'))) {
    row.excludeRow('not_in_stock', 'status');
  }
  const saleCell = row.getCell('saleDate');
  const isUnsold =
    saleCell === null ||
    isNegative(saleCell) ||
    findKeyword(STATUS_KEYWORDS, saleCell) === 'in_stock';
  if (!isUnsold) {
    row.excludeRow('not_in_stock', 'saleDate');
  }
  const quantity = row.readValue('quantity', parseQuantityCell) ?? 1;
  if (quantity !== 1) {
    row.excludeRow(quantity === 0 ? 'not_in_stock' : 'multiple_devices', 'quantity');
  }
}

/** Shops often keep IMEIs and serial numbers in one column. */
function readIdentifiers(row: RowReader): Pick<DeviceRow, 'imei' | 'imei2' | 'serial'> {
  const serialText = stripImeiFormatting(String(row.getCell('serial') ?? ''));
  const isSerialAnImei = /^\d{14,16}$/.test(serialText);
  const imeis = [
    row.readValue('imei', parseImeiCell),
    isSerialAnImei ? row.readValue('serial', parseImeiCell) : null,
    row.readValue('imei2', parseImeiCell),
  ];
  const [imei = null, imei2 = null, thirdImei] = new Set(imeis.filter(Boolean));
  const serial = isSerialAnImei ? null : row.readValue('serial', parseSerialCell);
  if (thirdImei) {
    row.excludeRow('invalid_serial', 'serial');
  }
  if (!imei && !serial) {
    row.excludeRow('missing_value', row.columnFields.includes('imei') ? 'imei' : 'serial');
  }
  return { imei, imei2, serial };
}

/** The title "Durum" means either condition or status, so each column may hold the other's values. */
function readCondition(row: RowReader, field: 'condition' | 'status'): DeviceCondition | undefined {
  const cell = row.getCell(field);
  const condition = findKeyword(CONDITION_KEYWORDS, cell);
  if (cell !== null && !condition && !findKeyword(STATUS_KEYWORDS, cell)) {
    row.excludeRow(`unknown_${field}`, field);
  }
  return condition;
}

export function parseDeviceRow(row: RowReader, options: ParseOptions): OpeningDevice {
  function parseDate(cell: Cell): CellResult<PlainDate> {
    return parseDateCell(cell, options.hasMonthFirstDates);
  }

  assertInStock(row);
  const identifiers = readIdentifiers(row);
  const description = describeModel({
    brand: row.readText('brand', MAX_SHORT_TEXT_LENGTH),
    modelText: row.readText('model', MAX_NAME_LENGTH) ?? row.excludeRow('missing_value', 'model'),
  });
  const purchaseDate = row.readValue('purchaseDate', parseDate);
  if (purchaseDate && purchaseDate > options.today) {
    row.excludeRow('future_date', 'purchaseDate');
  }
  const colour = row.readText('colour', MAX_SHORT_TEXT_LENGTH);
  const statusCondition = readCondition(row, 'status');
  const notes = [row.readText('note', MAX_NOTE_LENGTH), description.replacedText];

  return {
    kind: 'devices',
    device: {
      ...identifiers,
      ...description.model,
      type: findKeyword(DEVICE_TYPE_KEYWORDS, row.getCell('deviceType')) ?? description.model.type,
      storageGb: row.readValue('storage', parseStorageCell) ?? description.storageGb,
      colour: findKeyword(COLOUR_KEYWORDS, colour) ?? colour ?? description.colour,
      condition: readCondition(row, 'condition') ?? statusCondition ?? 'used',
      batteryHealthPercent: row.readValue('batteryHealth', parsePercentCell),
      replacedParts: row.readText('replacedParts', MAX_NOTE_LENGTH),
      warrantyEnd: row.readValue('warrantyEnd', parseDate),
      listPriceKurus: row.readValue('listPrice', parsePriceCell),
    },
    costKurus: row.readValue('cost', parsePriceCell),
    purchaseDate,
    note: notes.filter(Boolean).join(' · ').slice(0, MAX_NOTE_LENGTH) || null,
  };
}
