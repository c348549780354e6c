import type { MutationContext, OpeningStockItem, QueryContext } from '@phone-shop/domain';
import type { ParseOptions } from './parse-device-row';
import type { RowReader } from './row-reader';

/** The steps that differ between devices and accessories. `items` is never empty. */
export interface Importer<Item extends OpeningStockItem> {
  parseRow(row: RowReader, options: ParseOptions): Item;
  /** The item is a duplicate if another item has reserved one of these keys. */
  listLookupKeys(item: Item): string[];
  listReservedKeys(item: Item): string[];
  /** Returns the keys reserved by the store's records that could be duplicates of `items`. */
  findStoredKeys(context: QueryContext, items: Item[]): Promise<string[]>;
  insertItems(context: MutationContext, items: Item[]): Promise<void>;
}
