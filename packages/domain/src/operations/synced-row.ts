import { v5 as createUuidV5 } from 'uuid';

export interface SyncedRow {
  id: string;
  storeId: string;
  /** The store version of the last write, or null on a phone while that write is pending. */
  version: number | null;
}

const DERIVED_ID_NAMESPACE = '6f0b1c0e-3c55-4d0a-9a47-52a1f2d6b7e4';

/** Derives the id of a dependent row, so that the phone and the server create the same row. */
export function deriveId(parentId: string, name: string): string {
  return createUuidV5(`${parentId}/${name}`, DERIVED_ID_NAMESPACE);
}
