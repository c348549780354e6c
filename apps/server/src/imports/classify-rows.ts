import {
  ROW_CAUSE_OUTCOMES,
  type ClassifiedRows,
  type ImportKind,
  type ImportSettings,
  type OpeningStockItem,
  type PlainDate,
  type QueryContext,
  type RowProblem,
} from '@phone-shop/domain';
import type { Cell, SheetRow } from '../spreadsheets/read-spreadsheet';
import { accessoryImporter } from './accessory-importer';
import { abbreviateCell } from './cell-values';
import type { StoredSheet } from './describe-sheet';
import { deviceImporter } from './device-importer';
import type { Importer } from './importer';
import { toKeyword } from './keywords';
import { RowError, RowReader } from './row-reader';

const TOTALS_PATTERN =
  /^(genel|ara|grand|sub)?(toplam|total)(lar|s)?\d*(adet|cihaz|urun|stok|tutar|maliyet|tl)?$/;

export const IMPORTERS: Record<ImportKind, Importer<OpeningStockItem>> = {
  devices: deviceImporter,
  accessories: accessoryImporter,
};

type RowResult = OpeningStockItem | RowProblem;
type RowClassifier = (context: QueryContext, rows: SheetRow[]) => Promise<ClassifiedRows>;

function findLayoutProblem(cells: Cell[], { header, columns }: StoredSheet): RowProblem | null {
  const firstLabel = cells.map(String).find((text) => /^\p{L}/u.test(text));
  if (firstLabel && TOTALS_PATTERN.test(toKeyword(firstLabel))) {
    return { cause: 'totals_row' };
  }
  if (header?.cells.every((title, index) => title === cells[index])) {
    return { cause: 'repeated_header' };
  }
  // An unquoted delimiter inside a value has moved the later values to the wrong columns.
  return cells.slice(columns.length).some((cell) => cell !== '') ? { cause: 'extra_cells' } : null;
}

/** The returned function takes one batch, and also detects duplicates of its earlier batches. */
export function createRowClassifier(
  sheet: StoredSheet,
  { kind, columnFields }: ImportSettings,
  today: PlainDate,
): RowClassifier {
  const importer = IMPORTERS[kind];
  const options = { today, hasMonthFirstDates: sheet.hasMonthFirstDates };
  const nameColumnIndex = columnFields.findIndex((field) => field === 'model' || field === 'name');
  const rowNumbersByKey = new Map<string, number>();

  function parseRow(cells: Cell[]): RowResult {
    try {
      const row = new RowReader(cells, columnFields);
      return findLayoutProblem(cells, sheet) ?? importer.parseRow(row, options);
    } catch (error) {
      if (error instanceof RowError) {
        return error.problem;
      }
      throw error;
    }
  }

  function checkDuplicate(item: OpeningStockItem, storedKeys: Set<string>): RowResult {
    const keys = importer.listLookupKeys(item);
    if (keys.some((key) => storedKeys.has(key))) {
      return { cause: 'already_in_store' };
    }
    const firstRowNumber = keys.map((key) => rowNumbersByKey.get(key)).find(Boolean);
    return firstRowNumber ? { cause: 'duplicate_row', firstRowNumber } : item;
  }

  return async (context, rows) => {
    const parsedRows = rows
      .filter(({ rowNumber }) => rowNumber > (sheet.header?.rowNumber ?? 0))
      .map((row) => ({ ...row, parsed: parseRow(row.cells) }));
    const items = parsedRows.flatMap(({ parsed }) => ('cause' in parsed ? [] : parsed));
    const storedKeys = new Set(
      items.length > 0 ? await importer.findStoredKeys(context, items) : [],
    );

    const classified: ClassifiedRows = { accepted: [], skipped: [], refused: [] };
    for (const { rowNumber, cells, parsed } of parsedRows) {
      const result = 'cause' in parsed ? parsed : checkDuplicate(parsed, storedKeys);
      if ('cause' in result) {
        const itemName = abbreviateCell(cells[nameColumnIndex]);
        classified[ROW_CAUSE_OUTCOMES[result.cause]].push({ ...result, rowNumber, itemName });
      } else {
        classified.accepted.push({ rowNumber, item: result });
        importer.listReservedKeys(result).forEach((key) => rowNumbersByKey.set(key, rowNumber));
      }
    }
    return classified;
  };
}
