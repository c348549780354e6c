import { sql, type Expression, type SqlBool } from 'kysely';
import { hasPermission, type Membership } from '../memberships/permissions';

/** Without `viewFinance`, a member sees the payments of sales and their own manual entries. */
export function buildCashVisibilityCondition(membership: Membership): Expression<SqlBool> {
  if (hasPermission(membership, 'viewFinance')) {
    return sql`true`;
  }
  return sql`("cashMovement"."saleId" is not null
    or ("cashMovement"."sourceId" is null and "cashMovement"."createdBy" = ${membership.userId}))`;
}
