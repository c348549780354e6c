import { sql, type RawBuilder } from 'kysely';
import { hasPermission, type Membership } from '../memberships/permissions';
import type { TransactionKind } from '../transactions/tables';
import type { DocumentRow, DocumentType } from './tables';

/** An invoice is assumed to show a cost unless it belongs to a sale or a return. */
export function getRequiredPermission(
  type: DocumentType,
  transactionKind: TransactionKind | null,
): DocumentRow['requiredPermission'] {
  if (type === 'id') {
    return 'viewIdDocuments';
  }
  const isSaleOrReturn = transactionKind === 'sale' || transactionKind === 'return';
  return type === 'invoice' && !isSaleOrReturn ? 'viewFinance' : 'member';
}

/** As with a cost that they entered, a member may open an invoice that they attached. */
export function buildFileAccessCondition(membership: Membership): RawBuilder<boolean> {
  return sql`(case "document"."requiredPermission"
    when 'viewIdDocuments' then ${sql.lit(hasPermission(membership, 'viewIdDocuments'))}
    when 'viewFinance' then ${sql.lit(hasPermission(membership, 'viewFinance'))}
      or "document"."createdBy" = ${membership.userId}
    else true
  end)`;
}

export function selectVisibleFileName(membership: Membership): RawBuilder<string | null> {
  return sql`case when ${buildFileAccessCondition(membership)} then "document"."fileName" end`;
}
