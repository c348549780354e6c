import {
  CELL_FORMATS,
  toIstanbulTime,
  type CountReport,
  type ReportRow,
  type ReportSection,
  type Timestamp,
} from '@phone-shop/domain';
import { t } from 'i18next';
// The library's other entry points need Web Workers or Node streams.
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import { EXPORT_SECTIONS, formatRowDevice, getRowIdentifier } from './export-rows';

const COLUMNS = [
  { name: 'result', width: 18 },
  { name: 'device', width: 40 },
  { name: 'identifierOrCode', width: 24 },
  { name: 'listPrice', width: 16 },
  { name: 'scannedAt', width: 18 },
  { name: 'duplicateCount', width: 12 },
] as const;

function createTextCell(text: string | null): Cell {
  return text === null ? null : { type: String, value: text, format: CELL_FORMATS.text };
}

function createMoneyCell(amountKurus: number | null): Cell {
  return amountKurus === null
    ? null
    : { type: Number, value: amountKurus / 100, format: CELL_FORMATS.money };
}

/** A spreadsheet date has no time zone, and the library writes the UTC fields of a `Date`. */
function createTimeCell(timestamp: Timestamp | null): Cell {
  if (timestamp === null) {
    return null;
  }
  const localTime = toIstanbulTime(timestamp).format('YYYY-MM-DDTHH:mm:ss');
  return { type: Date, value: new Date(`${localTime}Z`), format: CELL_FORMATS.localTime };
}

function createCells(section: ReportSection, row: ReportRow): Cell[] {
  return [
    createTextCell(t(`counts.sections.${section}`)),
    createTextCell(formatRowDevice(row)),
    createTextCell(getRowIdentifier(row)),
    createMoneyCell(row.listPriceKurus),
    createTimeCell(row.scannedAt),
    { type: Number, value: row.duplicateCount },
  ];
}

export async function createReportSpreadsheet({
  sections,
}: Pick<CountReport, 'sections'>): Promise<Uint8Array> {
  const header = COLUMNS.map(({ name }): Cell => ({
    value: t(`counts.export.${name}`),
    fontWeight: 'bold',
  }));
  const rows = EXPORT_SECTIONS.flatMap((section) =>
    sections[section].map((row) => createCells(section, row)),
  );
  const file = writeXlsxFile([header, ...rows], {
    sheet: t('counts.reportTitle'),
    columns: COLUMNS.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  });
  return new Uint8Array(await file.toArrayBuffer());
}
