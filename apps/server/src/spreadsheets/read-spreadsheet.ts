import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
  MAX_NOTE_LENGTH,
  type FileRefusal,
} from '@phone-shop/domain';
import { runWorker } from './run-worker';

const LIMITS = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxColumnCount: MAX_IMPORT_COLUMN_COUNT,
  maxUnpackedBytes: MAX_IMPORT_UNPACKED_BYTES,
  // Cells can share one string in an XLSX file, so its size does not bound their total length.
  maxTextLength: 20_000_000,
  // A longer cell is truncated to a length that every field refuses.
  maxCellLength: 2 * MAX_NOTE_LENGTH,
  batchRowCount: 500,
};
const ZIP_SIGNATURE = '504b0304';
/** XLS or encrypted XLSX, PDF, PNG and JPEG. */
const UNSUPPORTED_SIGNATURE_PATTERN = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

export const FOREIGN_CURRENCY_PATTERN =
  /(?!₺)\p{Sc}|(?<!\p{L})(usd|euro?|gbp|chf|aed|sar|rub|cny|doll?ar|avro|sterlin)(?!\p{L})/iu;

/**
 * A numeric cell, or one line of text. An empty cell is `''`, a date cell is `YYYY-MM-DD`, an error
 * cell is its code (`#N/A`), and a number formatted in a foreign currency is text (`500 $`).
 */
export type Cell = string | number;

export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

export interface ParsedSheet {
  name: string;
  /** The non-empty rows, as JSON arrays of `SheetRow`. Strings are cheap to pass between threads. */
  serializedBatches: string[];
}

type ReadResult = { sheets: ParsedSheet[] } | { refusal: FileRefusal };

export function parseBatch(serializedBatch: string): SheetRow[] {
  return JSON.parse(serializedBatch) as SheetRow[];
}

/** Reads the non-empty sheets of an XLSX or CSV file. */
export async function readSpreadsheet(bytes: Buffer): Promise<ReadResult> {
  const signature = bytes.toString('hex', 0, 4);
  if (UNSUPPORTED_SIGNATURE_PATTERN.test(signature)) {
    return { refusal: { cause: 'unreadable' } };
  }
  return runWorker<ReadResult>({
    url: new URL('./read-worker.js', import.meta.url),
    workerData: {
      bytes,
      format: signature === ZIP_SIGNATURE ? 'xlsx' : 'csv',
      limits: LIMITS,
      foreignCurrencyPattern: FOREIGN_CURRENCY_PATTERN,
    },
    maxHeapMegabytes: 256,
  });
}
