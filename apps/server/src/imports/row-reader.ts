import type { ColumnFields, ImportField, RowCause, RowProblem } from '@phone-shop/domain';
import type { Cell } from '../spreadsheets/read-spreadsheet';
import { abbreviateCell, parseTextCell, type CellResult } from './cell-values';

const PLACEHOLDER_PATTERN = /^([-–—?]*|yok|n\/a|null)$/i;
/** Such as `#N/A`, `#DIV/0!` and `#NAME?`. Turkish Excel saves `#YOK` and `#DEĞER!` in a CSV file. */
const FORMULA_ERROR_PATTERN = /^(#N\/A|#YOK|#\p{Lu}+(\/0)?[!?]|Err:\d{3})$/u;
/** In these fields, "yok" (none) states that the item is not in stock. */
const STOCK_FIELDS: ImportField[] = ['status', 'condition', 'quantity'];

/** Excludes one row from the import. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(problem: RowProblem) {
    super(`The row is excluded with cause=${problem.cause}`);
    this.problem = problem;
  }
}

/** Reads a row's cells by field. A method throws a `RowError` if its cell is invalid. */
export class RowReader {
  readonly cells: Cell[];
  readonly columnFields: ColumnFields;

  constructor(cells: Cell[], columnFields: ColumnFields) {
    this.cells = cells;
    this.columnFields = columnFields;
  }

  /** Returns null if the field has no column, or if its cell is empty or a placeholder. */
  getCell(field: ImportField): Cell | null {
    const cell = this.cells[this.columnFields.indexOf(field)] ?? '';
    const cellText = String(cell);
    if (FORMULA_ERROR_PATTERN.test(cellText)) {
      throw new RowError({ cause: 'formula_error', field, cellText: abbreviateCell(cell) });
    }
    const isOutOfStock = STOCK_FIELDS.includes(field) && /^yok$/i.test(cellText);
    return PLACEHOLDER_PATTERN.test(cellText) && !isOutOfStock ? null : cell;
  }

  excludeRow(cause: RowCause, field: ImportField): never {
    throw new RowError({ cause, field, cellText: abbreviateCell(this.getCell(field) ?? '') });
  }

  readValue<Value>(field: ImportField, parseCell: (cell: Cell) => CellResult<Value>): Value | null {
    const cell = this.getCell(field);
    if (cell === null) {
      return null;
    }
    const result = parseCell(cell);
    return 'cause' in result ? this.excludeRow(result.cause, field) : result.value;
  }

  readText(field: ImportField, maxLength: number): string | null {
    return this.readValue(field, (cell) => parseTextCell(cell, maxLength));
  }
}
