import type { ColumnFields, ImportColumn, ImportField } from '@phone-shop/domain';
import { t } from 'i18next';

export interface MappedColumn extends ImportColumn {
  columnIndex: number;
  field: ImportField | null;
}

/** Omits blank columns, and names an untitled one by its position. */
export function listColumns(columns: ImportColumn[], columnFields: ColumnFields): MappedColumn[] {
  return columns.flatMap(({ title, sampleText }, columnIndex) => {
    if (!title && !sampleText) {
      return [];
    }
    return {
      title: title || t('imports.untitledColumn', { columnNumber: columnIndex + 1 }),
      sampleText,
      columnIndex,
      field: columnFields[columnIndex] ?? null,
    };
  });
}
