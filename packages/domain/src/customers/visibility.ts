import { sql, type RawBuilder } from 'kysely';
import { hasPermission, type Membership } from '../memberships/permissions';

export function selectVisibleNationalId(membership: Membership): RawBuilder<string | null> {
  return hasPermission(membership, 'viewIdDocuments') ? sql.ref('customer.nationalId') : sql`null`;
}
