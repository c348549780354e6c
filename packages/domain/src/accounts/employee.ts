import type { MemberAccess } from '../memberships/permissions';
import type { Timestamp } from '../values/period';

/** A member or a pending invitation, as the store's owners see it. */
export interface Employee extends MemberAccess {
  membershipId: string;
  email: string;
  /** Null until the invitation is accepted, so an invitation does not reveal who has an account. */
  name: string | null;
  status: 'invited' | 'active';
  invitedAt: Timestamp | null;
}
