import { number, object } from 'yup';
import { nameSchema, noteSchema, priceSchema, shortTextSchema } from '../operations/schemas';

export const MAX_ACCESSORY_QUANTITY = 99_999;
export const DEFAULT_LOW_STOCK_THRESHOLD = 2;

/** The kinds that `accessories.move` records. */
export const ACCESSORY_TRADE_KINDS = ['in', 'sale', 'gift'] as const;
export type AccessoryTradeKind = (typeof ACCESSORY_TRADE_KINDS)[number];

export const movedQuantitySchema = number().integer().min(1).max(MAX_ACCESSORY_QUANTITY);
export const stockQuantitySchema = movedQuantitySchema.min(0);
export const correctedQuantitySchema = movedQuantitySchema.min(-MAX_ACCESSORY_QUANTITY);
export const correctionNoteSchema = noteSchema.matches(/\S/, { name: 'notBlank' }).required();
export const skuSchema = shortTextSchema.matches(/\S/, { name: 'notBlank' });

export const accessoryFieldsSchema = object({
  name: nameSchema.required(),
  sku: skuSchema.nullable(),
  salePriceKurus: priceSchema.nullable(),
  costPriceKurus: priceSchema.nullable(),
  lowStockThreshold: stockQuantitySchema,
}).exact();
