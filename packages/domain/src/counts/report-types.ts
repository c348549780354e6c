import type { DeviceRow } from '../devices/tables';
import type { Timestamp } from '../values/period';
import type { CountSummary } from './count-summaries';

export const REPORT_SECTIONS = ['counted', 'not_counted', 'sold_found', 'unknown'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const REPORT_DEVICE_COLUMNS = [
  'id',
  'type',
  'brand',
  'modelText',
  'colour',
  'storageGb',
  'imei',
  'serial',
  'status',
  'deletedAt',
] as const;

/** The device as it is now, which may differ from its state during the count. */
export type ReportDevice = Pick<DeviceRow, (typeof REPORT_DEVICE_COLUMNS)[number]>;

export interface ReportRow {
  id: string;
  /** Null for an unknown code. */
  device: ReportDevice | null;
  /** Null for a device that was not counted. */
  code: string | null;
  listPriceKurus: number | null;
  duplicateCount: number;
  /** For a device that was not counted, its last scan in an earlier count, if any. */
  scannedAt: Timestamp | null;
}

export interface CountReport {
  count: CountSummary;
  sections: Record<ReportSection, ReportRow[]>;
}
