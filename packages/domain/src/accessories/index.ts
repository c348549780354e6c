export type { Accessory } from './accessory-queries';
export * from './accessory-schemas';
export {
  getStockLevel,
  hasSufficientStock,
  normalizeSku,
  type StockLevel,
} from './accessory-values';
export type { AccessoryMovement } from './movement-queries';
export {
  MAX_SALE_ACCESSORY_COUNT,
  type NamedSaleAccessory,
  type SaleAccessory,
} from './sale-accessories';
export * from './tables';
export * from './visibility';
