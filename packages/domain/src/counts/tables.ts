import type { SyncedRow } from '../operations/synced-row';
import type { Timestamp } from '../values/period';

export type CountStatus = 'open' | 'paused' | 'finished' | 'cancelled';
export const ACTIVE_COUNT_STATUSES: readonly CountStatus[] = ['open', 'paused'];

export const SCAN_RESULTS = ['counted', 'duplicate', 'sold_found', 'unknown'] as const;
export type ScanResult = (typeof SCAN_RESULTS)[number];

export interface StockCountRow extends SyncedRow {
  status: CountStatus;
  /** The number of the count's `countMissingDevice` rows. Zero until it is finished. */
  notCountedCount: number;
  /** The sum of those rows' list prices. */
  notCountedValueKurus: number;
  createdBy: string;
  createdAt: Timestamp;
  finishedAt: Timestamp | null;
}

export interface CountScanRow extends SyncedRow {
  countId: string;
  code: string;
  /** Equal for a scan and its duplicates. */
  matchKey: string;
  result: ScanResult;
  deviceId: string | null;
  listPriceKurus: number | null;
  createdBy: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

/** A device that was in stock and not counted at the finish. A late scan deletes the row. */
interface CountMissingDeviceRow extends SyncedRow {
  countId: string;
  deviceId: string;
  listPriceKurus: number | null;
  stockedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface CountTables {
  stockCount: StockCountRow;
  countScan: CountScanRow;
  countMissingDevice: CountMissingDeviceRow;
}
