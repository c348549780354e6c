import {
  selectVisibleCostPrice,
  selectVisibleUnitCost,
  selectVisibleUnitPrice,
  type AccessoryTables,
} from '@phone-shop/domain';
import type { SyncPolicies } from './sync-policy';

export const accessoryPolicies: SyncPolicies<AccessoryTables> = {
  accessory: {
    columns: [
      'name',
      'sku',
      'quantity',
      'lowStockThreshold',
      'salePriceKurus',
      'costEnteredBy',
      'costSourceId',
      'searchText',
      'lastActivityAt',
      'createdBy',
      'createdAt',
      'deletedAt',
    ],
    redactedColumns: { costPriceKurus: selectVisibleCostPrice },
  },
  accessoryMovement: {
    columns: [
      'accessoryId',
      'kind',
      'quantityDelta',
      'priceEnteredBy',
      'costSourceId',
      'paymentMethod',
      'saleId',
      'note',
      'businessDate',
      'createdBy',
      'createdAt',
      'deletedAt',
    ],
    redactedColumns: {
      unitPriceKurus: selectVisibleUnitPrice,
      unitCostKurus: selectVisibleUnitCost,
    },
  },
};
