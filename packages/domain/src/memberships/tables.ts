import type { SyncedRow } from '../operations/synced-row';

/** The display name of a current or former member, for "who did what" on the phone. */
export interface MemberProfileRow extends SyncedRow {
  userId: string;
  name: string;
}
