import type { PaymentMethod } from '../cash/tables';
import type { SyncedRow } from '../operations/synced-row';
import type { PlainDate, Timestamp } from '../values/period';

export interface AccessoryRow extends SyncedRow {
  name: string;
  sku: string | null;
  /** The sum of `quantityDelta` over the movements that are not deleted. */
  quantity: number;
  lowStockThreshold: number;
  salePriceKurus: number | null;
  /** Also null where the member may not see it. */
  costPriceKurus: number | null;
  /** Null only if there is no cost, which distinguishes a missing cost from a redacted one. */
  costEnteredBy: string | null;
  /** The movement whose unit price is the cost. Null for a cost that was typed in. */
  costSourceId: string | null;
  searchText: string;
  /** The time of the newest movement, or of the creation. */
  lastActivityAt: Timestamp;
  createdBy: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export type AccessoryMovementKind = 'opening_stock' | 'in' | 'sale' | 'gift' | 'correction';

export interface AccessoryMovementRow extends SyncedRow {
  accessoryId: string;
  kind: AccessoryMovementKind;
  quantityDelta: number;
  /** Also null where the member may not see it. */
  unitPriceKurus: number | null;
  /** Null only if there is no price. */
  priceEnteredBy: string | null;
  /** On a sale or a gift, the accessory's cost at that time. It requires `viewFinance`. */
  unitCostKurus: number | null;
  /** The movement that `unitCostKurus` came from, whose price corrections it follows. */
  costSourceId: string | null;
  /** Null unless the movement has a cash movement of its own. */
  paymentMethod: PaymentMethod | null;
  /** The device sale that includes the movement. */
  saleId: string | null;
  note: string | null;
  businessDate: PlainDate;
  createdBy: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface AccessoryTables {
  accessory: AccessoryRow;
  accessoryMovement: AccessoryMovementRow;
}
