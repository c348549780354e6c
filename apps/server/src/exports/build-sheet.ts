import {
  toIstanbulTime,
  type Language,
  type Period,
  type QueryContext,
  type Timestamp,
} from '@phone-shop/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { CellValue, ColumnType, OutputSheet } from '../spreadsheets/write-spreadsheet';
import { EXPORT_MESSAGES, type ExportMessages } from './messages';

// Widths are in characters.
const FORMATTED_VALUE_WIDTH = 15;
const MAX_TEXT_WIDTH = 45;
const COLUMN_PADDING = 3;

export interface ExportContext extends QueryContext {
  language: Language;
  /** Limits transactions and cash. Null exports all dates. */
  period: Period | null;
}

type Column<Row> = [
  title: keyof ExportMessages['titles'],
  type: ColumnType,
  getValue: (row: Row) => CellValue,
];

export function toLocalTime(timestamp: Timestamp): string {
  return toIstanbulTime(timestamp).format('YYYY-MM-DDTHH:mm:ss');
}

export function buildPeriodCondition(
  { period }: ExportContext,
  tableName: 'deviceTransaction' | 'accessoryMovement' | 'cashMovement',
): Expression<SqlBool> {
  const date = sql.id(tableName, 'businessDate');
  return period ? sql`${date} >= ${period.startDate} and ${date} < ${period.endDate}` : sql`true`;
}

function measureTextWidth(rows: CellValue[][], columnIndex: number): number {
  const maxLength = rows.reduce(
    (length, values) => Math.max(length, String(values[columnIndex] ?? '').length),
    0,
  );
  return Math.min(maxLength, MAX_TEXT_WIDTH);
}

export function buildSheet<Row>(
  { language }: ExportContext,
  name: keyof ExportMessages['sheets'],
  records: Row[],
  columns: Column<Row>[],
): OutputSheet {
  const { sheets, titles } = EXPORT_MESSAGES[language];
  const rows = records.map((record) => columns.map(([, , getValue]) => getValue(record)));
  return {
    name: sheets[name],
    rows,
    columns: columns.map(([titleKey, type], index) => {
      const title = titles[titleKey];
      const valueWidth = type === 'text' ? measureTextWidth(rows, index) : FORMATTED_VALUE_WIDTH;
      return { title, type, width: Math.max(title.length, valueWidth) + COLUMN_PADDING };
    }),
  };
}
