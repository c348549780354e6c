import type { Kysely } from 'kysely';
import type { CashMovementRow } from './cash/tables';
import type { ScanResult } from './counts/tables';
import type { DeviceRow } from './devices/tables';
import type { StoreTables } from './tables';
import type { PlainDate } from './values/period';

export interface CountTotalRow {
  countId: string;
  result: ScanResult;
  scanCount: number;
  /** The number of those scans whose device is in stock now. */
  inStockCount: number;
}

interface TradeTotalRow {
  storeId: string;
  businessDate: PlainDate;
  kind: 'purchase' | 'sale' | 'return';
  transactionCount: number;
  priceKurus: number;
}

/**
 * Each database derives these from the synced tables: as a view, or with triggers where a view would
 * be slow. Sum the totals, because a key can have several rows, or one row of zeros.
 */
export interface DerivedTables {
  /** The cash movements that are not reversed. */
  cashTotal: Pick<
    CashMovementRow,
    'storeId' | 'businessDate' | 'direction' | 'paymentMethod' | 'amountKurus'
  >;
  /** The scans that are not undone. */
  countTotal: CountTotalRow;
  /** At least the names that the store's devices have now. */
  deviceModel: Pick<DeviceRow, 'storeId' | 'searchText'>;
  /** The devices that are not deleted. */
  deviceTotal: Pick<DeviceRow, 'storeId' | 'status'> & { deviceCount: number };
  /** The transactions that are not deleted. */
  tradeTotal: TradeTotalRow;
}

export function includeDerivedTables(
  database: Kysely<StoreTables>,
): Kysely<StoreTables & DerivedTables> {
  return database.$extendTables<Pick<DerivedTables, keyof DerivedTables>>();
}
