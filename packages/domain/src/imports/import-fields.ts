export const IMPORT_KINDS = ['devices', 'accessories'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_FIELDS = {
  devices: [
    'imei',
    'imei2',
    'serial',
    'brand',
    'model',
    'cost',
    'listPrice',
    'purchaseDate',
    'storage',
    'colour',
    'condition',
    'batteryHealth',
    'warrantyEnd',
    'replacedParts',
    'note',
    'deviceType',
    'status',
    'saleDate',
    'quantity',
  ],
  accessories: ['name', 'sku', 'quantity', 'cost', 'listPrice', 'lowStockThreshold'],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** The field of each column, by column index. Null ignores the column. */
export type ColumnFields = (ImportField | null)[];

const REQUIRED_FIELDS: Record<ImportKind, ImportField[]> = {
  devices: ['imei', 'model'],
  accessories: ['name', 'quantity'],
};

/** A serial number column can replace the IMEI column. */
export function listMissingFields(kind: ImportKind, columnFields: ColumnFields): ImportField[] {
  const presentFields = columnFields.includes('serial') ? [...columnFields, 'imei'] : columnFields;
  return REQUIRED_FIELDS[kind].filter((field) => !presentFields.includes(field));
}

/** Assigns `field` to the column at `columnIndex`, and removes it from any other column. */
export function assignColumnField(
  columnFields: ColumnFields,
  columnIndex: number,
  field: ImportField | null,
): ColumnFields {
  const updatedFields = columnFields.map((otherField) =>
    otherField === field ? null : otherField,
  );
  updatedFields[columnIndex] = field;
  return updatedFields;
}
