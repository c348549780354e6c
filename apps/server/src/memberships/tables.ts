import type { Permission, Role, Timestamp } from '@phone-shop/domain';
import type { Generated } from 'kysely';

interface StoreRow {
  id: string;
  ownerId: string;
  name: string;
  phone: string;
  city: string;
  taxNumber: string | null;
  version: Generated<number>;
  /** Changes when the database is restored from a backup. */
  epoch: Generated<string>;
  createdAt: Timestamp;
}

export type MembershipStatus = 'invited' | 'active' | 'removed';

interface MembershipRow {
  id: Generated<string>;
  storeId: string;
  userId: string | null;
  inviteEmail: string;
  role: Role;
  permissions: Permission[];
  status: MembershipStatus;
  /** The sender and time of the latest invitation mail. Null for the store's creator. */
  invitedBy: string | null;
  invitedAt: Timestamp | null;
  createdAt: Timestamp;
}

/** A recent invitation mail, counted against the daily limits. */
interface InvitationMailRow {
  id: Generated<string>;
  senderId: string;
  recipient: string;
  sentAt: Timestamp;
}

export interface MembershipTables {
  invitationMail: InvitationMailRow;
  membership: MembershipRow;
  store: StoreRow;
}
