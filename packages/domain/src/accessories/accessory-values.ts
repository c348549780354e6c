import { normalizeSearchText } from '../values/search-text';
import type { AccessoryRow } from './tables';

/** Scanners report one UPC-A barcode either as 12 digits or as an EAN-13 with a leading zero. */
export function normalizeSku(sku: string): string {
  return sku
    .trim()
    .toUpperCase()
    .replace(/^0(\d{12})$/, '$1');
}

export function getAccessoryTextColumns(
  name: string,
  sku: string | null,
): Pick<AccessoryRow, 'name' | 'sku' | 'searchText'> {
  const normalizedSku = sku === null ? null : normalizeSku(sku);
  return {
    name: name.trim(),
    sku: normalizedSku,
    searchText: normalizeSearchText(`${name} ${normalizedSku ?? ''}`),
  };
}

/** An increase is always allowed, even if a correction has left the quantity below zero. */
export function hasSufficientStock(
  { quantity }: Pick<AccessoryRow, 'quantity'>,
  quantityDelta: number,
): boolean {
  return quantityDelta >= 0 || quantity + quantityDelta >= 0;
}

export type StockLevel = 'in_stock' | 'low' | 'out';

export function getStockLevel({
  quantity,
  lowStockThreshold,
}: Pick<AccessoryRow, 'quantity' | 'lowStockThreshold'>): StockLevel {
  if (quantity <= 0) {
    return 'out';
  }
  return quantity <= lowStockThreshold ? 'low' : 'in_stock';
}
