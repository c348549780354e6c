import { sql, type RawBuilder } from 'kysely';
import { hasPermission, type Membership } from '../memberships/permissions';

/** Without `viewFinance`, a member sees a cost price only if they entered it. */
export function selectVisibleCostPrice(membership: Membership): RawBuilder<number | null> {
  const cost = sql.ref<number | null>('accessory.costPriceKurus');
  if (hasPermission(membership, 'viewFinance')) {
    return cost;
  }
  return sql`case when "accessory"."costEnteredBy" = ${membership.userId} then ${cost} end`;
}

/** Without `viewFinance`, a member sees sale prices and only the costs that they entered. */
export function selectVisibleUnitPrice(membership: Membership): RawBuilder<number | null> {
  const price = sql.ref<number | null>('accessoryMovement.unitPriceKurus');
  if (hasPermission(membership, 'viewFinance')) {
    return price;
  }
  return sql`case
    when "accessoryMovement"."kind" = 'sale'
      or "accessoryMovement"."priceEnteredBy" = ${membership.userId}
    then ${price}
  end`;
}

export function selectVisibleUnitCost(membership: Membership): RawBuilder<number | null> {
  return hasPermission(membership, 'viewFinance')
    ? sql.ref('accessoryMovement.unitCostKurus')
    : sql`null`;
}
