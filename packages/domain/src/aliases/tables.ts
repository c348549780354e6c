import type { SyncedRow } from '../operations/synced-row';

/** Maps an id that a stale phone generated to the existing record that the server reused. */
export interface AliasRow extends SyncedRow {
  targetId: string;
  /** The label code that the phone generated with a device id, and may have printed. */
  labelCode: string | null;
}
