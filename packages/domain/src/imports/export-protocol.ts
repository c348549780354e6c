import type { RequiredPermission } from '../memberships/permissions';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const EXPORT_KINDS = [
  'devices',
  'accessories',
  'customers',
  'transactions',
  'cash',
] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_PERMISSIONS: Record<ExportKind, RequiredPermission> = {
  devices: 'member',
  accessories: 'member',
  customers: 'member',
  transactions: 'member',
  cash: 'viewFinance',
};

export function getExportUrlPath(storeId: string, kind: ExportKind | 'price-list'): string {
  return `/stores/${storeId}/exports/${kind}`;
}
