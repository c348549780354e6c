import { sql, type RawBuilder } from 'kysely';
import { hasPermission, type Membership } from '../memberships/permissions';

/** Without `viewFinance`, a member sees sale prices and only the costs that they entered. */
export function selectVisiblePrice(membership: Membership): RawBuilder<number | null> {
  const price = sql.ref<number | null>('deviceTransaction.priceKurus');
  if (hasPermission(membership, 'viewFinance')) {
    return price;
  }
  return sql`case
    when "deviceTransaction"."kind" in ('sale', 'return')
      or "deviceTransaction"."priceEnteredBy" = ${membership.userId}
    then ${price}
  end`;
}
