import { buildSyncedTableSql } from './synced-table';

export const accessorySchemaSql = `
  ${buildSyncedTableSql(
    'accessory',
    `name text, sku text, quantity integer, lowStockThreshold integer, salePriceKurus integer,
    costPriceKurus integer, costEnteredBy text, costSourceId text, searchText text,
    lastActivityAt text, createdBy text, createdAt text, deletedAt text`,
  )}
  create index accessory_sku on accessory (storeId, sku) where deletedAt is null;
  create index accessory_list on accessory (storeId, lastActivityAt, id, searchText)
    where deletedAt is null;

  ${buildSyncedTableSql(
    'accessoryMovement',
    `accessoryId text, kind text, quantityDelta integer, unitPriceKurus integer,
    priceEnteredBy text, unitCostKurus integer, costSourceId text, paymentMethod text, saleId text,
    note text, businessDate text, createdBy text, createdAt text, deletedAt text`,
  )}
  create index accessoryMovement_history
    on accessoryMovement (storeId, accessoryId, createdAt, id);
  create index accessoryMovement_sale on accessoryMovement (storeId, saleId, kind)
    where saleId is not null;
  create index accessoryMovement_totals on accessoryMovement (storeId, kind, businessDate)
    where deletedAt is null;
`;
