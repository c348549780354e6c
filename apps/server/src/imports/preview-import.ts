import {
  getBusinessDate,
  listMissingFields,
  requireRow,
  ROW_OUTCOMES,
  type ImportPreview,
  type ImportSettings,
  type QueryContext,
} from '@phone-shop/domain';
import type { ServerContext } from '../server-context';
import { parseBatch } from '../spreadsheets/read-spreadsheet';
import { createRowClassifier } from './classify-rows';
import { hasRequiredTitles, type StoredSheet } from './describe-sheet';
import { detectKind, matchColumns } from './match-columns';
import { getBatchOrThrow, getSheetsOrThrow } from './upload-records';

const MAX_LISTED_ROW_COUNT = 500;

function listTitles({ columns }: StoredSheet): string[] {
  return columns.map(({ title }) => title);
}

function findDefaultSheetIndex(sheets: StoredSheet[]): number {
  return Math.max(0, sheets.map(listTitles).findIndex(hasRequiredTitles));
}

function appendRows<Row>(listedRows: Row[], batchRows: Row[]): void {
  listedRows.push(...batchRows.slice(0, MAX_LISTED_ROW_COUNT - listedRows.length));
}

/** Detects each setting that `request` omits. Lists no row while a required field has no column. */
export async function previewImport(
  server: ServerContext,
  context: QueryContext,
  { uploadId, ...request }: { uploadId: string } & Partial<ImportSettings>,
): Promise<ImportPreview> {
  const sheets = await getSheetsOrThrow(server, context.storeId, uploadId);
  const sheetIndex = request.sheetIndex ?? findDefaultSheetIndex(sheets);
  const sheet = requireRow(sheets[sheetIndex], `sheetIndex=${sheetIndex}`);
  const kind = request.kind ?? detectKind(listTitles(sheet));
  const columnFields = request.columnFields ?? matchColumns(kind, listTitles(sheet));
  const preview: ImportPreview = {
    settings: { sheetIndex, kind, columnFields },
    sheetNames: sheets.map(({ name }) => name),
    columns: sheet.columns,
    batchCount: sheet.batchCount,
    rowCounts: { accepted: 0, skipped: 0, refused: 0 },
    rows: { accepted: [], skipped: [], refused: [] },
  };
  if (listMissingFields(kind, columnFields).length > 0) {
    return preview;
  }

  const today = getBusinessDate(server.clock.getNow());
  const classifyRows = createRowClassifier(sheet, preview.settings, today);
  for (let batchIndex = 0; batchIndex < sheet.batchCount; batchIndex++) {
    const batch = await getBatchOrThrow(server.database, { uploadId, sheetIndex, batchIndex });
    const rows = await classifyRows(context, parseBatch(batch.rowsJson));
    for (const outcome of ROW_OUTCOMES) {
      preview.rowCounts[outcome] += rows[outcome].length;
      appendRows<unknown>(preview.rows[outcome], rows[outcome]);
    }
  }
  return preview;
}
