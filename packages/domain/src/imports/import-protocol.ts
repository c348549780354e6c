import type { ColumnFields, ImportField, ImportKind } from './import-fields';
import type { OpeningStockItem } from './opening-stock';

/** The number of non-empty rows in all sheets together. */
export const MAX_IMPORT_ROW_COUNT = 60_000;
export const MAX_IMPORT_COLUMN_COUNT = 100;
export const MAX_IMPORT_UNPACKED_BYTES = 64 * 1024 * 1024;

export function getImportUrlPath(storeId: string): string {
  return `/stores/${storeId}/import-file`;
}

export type FileRefusal =
  | { cause: 'unreadable' | 'empty' | 'too_many_rows' | 'too_many_columns' | 'too_large' }
  | { cause: 'unclosed_quote'; rowNumber: number };

export type ImportUploadResult = { uploadId: string } | { refusal: FileRefusal };

export interface ImportSettings {
  sheetIndex: number;
  kind: ImportKind;
  columnFields: ColumnFields;
}

/** A skipped row needs no action. A refused row needs a correction in the file. */
export const ROW_CAUSE_OUTCOMES = {
  already_in_store: 'skipped',
  duplicate_row: 'skipped',
  not_in_stock: 'skipped',
  totals_row: 'skipped',
  repeated_header: 'skipped',
  extra_cells: 'refused',
  missing_value: 'refused',
  formula_error: 'refused',
  digits_lost: 'refused',
  invalid_imei: 'refused',
  invalid_serial: 'refused',
  invalid_amount: 'refused',
  foreign_currency: 'refused',
  invalid_date: 'refused',
  ambiguous_date: 'refused',
  future_date: 'refused',
  invalid_storage: 'refused',
  invalid_percentage: 'refused',
  invalid_quantity: 'refused',
  multiple_devices: 'refused',
  unknown_condition: 'refused',
  unknown_status: 'refused',
  invalid_text: 'refused',
  text_too_long: 'refused',
} as const;
export type RowCause = keyof typeof ROW_CAUSE_OUTCOMES;

export interface RowProblem {
  cause: RowCause;
  field?: ImportField;
  cellText?: string;
  /** For `duplicate_row`, the earlier row with the same identifier. */
  firstRowNumber?: number;
}

/** `rowNumber` is the one-based number that a spreadsheet program shows. */
export interface ExcludedRow extends RowProblem {
  rowNumber: number;
  itemName: string;
}

export interface AcceptedRow {
  rowNumber: number;
  item: OpeningStockItem;
}

export interface ClassifiedRows {
  accepted: AcceptedRow[];
  skipped: ExcludedRow[];
  refused: ExcludedRow[];
}

export const ROW_OUTCOMES = ['accepted', 'skipped', 'refused'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

export interface ImportColumn {
  title: string;
  sampleText: string;
}

export interface ImportPreview {
  settings: ImportSettings;
  sheetNames: string[];
  columns: ImportColumn[];
  /** The number of `imports.commit` calls that import the sheet. */
  batchCount: number;
  rowCounts: Record<RowOutcome, number>;
  /** Only the first rows of each outcome. */
  rows: ClassifiedRows;
}
