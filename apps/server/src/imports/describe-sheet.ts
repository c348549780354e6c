import { setImmediate } from 'node:timers/promises';
import { listMissingFields, type ImportColumn } from '@phone-shop/domain';
import { parseBatch, type ParsedSheet, type SheetRow } from '../spreadsheets/read-spreadsheet';
import { abbreviateCell } from './cell-values';
import { isMonthFirstDate } from './date-values';
import { detectKind, matchColumns } from './match-columns';

const MAX_HEADER_SEARCH_ROW_COUNT = 30;

export interface StoredSheet {
  name: string;
  /** Null if the table starts with data. */
  header: SheetRow | null;
  columns: ImportColumn[];
  batchCount: number;
  /** A date such as 3/25/2026 shows that 3/5/2026 in the same sheet may not be day-first. */
  hasMonthFirstDates: boolean;
}

export function hasRequiredTitles(titles: string[]): boolean {
  const kind = detectKind(titles);
  return listMissingFields(kind, matchColumns(kind, titles)).length === 0;
}

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/** Without known titles, the header is the first row of the table, unless it holds a number. */
function findHeader(rows: SheetRow[]): SheetRow | null {
  const knownHeader = rows.find(({ cells }) => hasRequiredTitles(cells.map(String)));
  if (knownHeader) {
    return knownHeader;
  }
  const tableWidth = Math.max(...rows.map(countFilledCells));
  const firstRow = rows.find((row) => countFilledCells(row) > tableWidth / 2);
  const hasNumber = firstRow?.cells.some((cell) => /^\d[\d\s.,]*$/.test(String(cell)));
  return firstRow && !hasNumber ? firstRow : null;
}

function listColumns(rows: SheetRow[], header: SheetRow | null): ImportColumn[] {
  const dataRows = rows.filter(({ rowNumber }) => rowNumber > (header?.rowNumber ?? 0));
  const columnCount = header?.cells.length ?? Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    title: abbreviateCell(header?.cells[index]),
    sampleText: abbreviateCell(dataRows.find(({ cells }) => cells[index])?.cells[index]),
  }));
}

async function containsMonthFirstDate(serializedBatches: string[]): Promise<boolean> {
  for (const batch of serializedBatches) {
    if (parseBatch(batch).some(({ cells }) => cells.some(isMonthFirstDate))) {
      return true;
    }
    await setImmediate();
  }
  return false;
}

export async function describeSheet({
  name,
  serializedBatches,
}: ParsedSheet): Promise<StoredSheet> {
  const firstRows = serializedBatches.slice(0, 1).flatMap(parseBatch);
  const header = findHeader(firstRows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT));
  return {
    name,
    header,
    columns: listColumns(firstRows, header),
    batchCount: serializedBatches.length,
    hasMonthFirstDates: await containsMonthFirstDate(serializedBatches),
  };
}
