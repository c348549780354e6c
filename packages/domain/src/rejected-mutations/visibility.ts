import { sql, type Expression, type SqlBool } from 'kysely';
import type { Membership } from '../memberships/permissions';

export function buildRejectionVisibilityCondition(membership: Membership): Expression<SqlBool> {
  return membership.role === 'owner'
    ? sql`true`
    : sql`"rejectedMutation"."createdBy" = ${membership.userId}`;
}
