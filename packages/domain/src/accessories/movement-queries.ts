import type { SelectQueryBuilder } from 'kysely';
import { object } from 'yup';
import { selectMemberName } from '../memberships/select-member-name';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { fetchPage, pageFields } from '../operations/pagination';
import { requireRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import type { StoreTables } from '../tables';
import type { AccessoryMovementRow } from './tables';
import { selectVisibleUnitCost, selectVisibleUnitPrice } from './visibility';

export interface AccessoryMovement extends Omit<
  AccessoryMovementRow,
  'storeId' | 'priceEnteredBy' | 'costSourceId' | 'createdBy'
> {
  memberName: string | null;
}

/** Includes deleted movements, which stay in the history. */
function selectMovements(
  context: QueryContext,
): SelectQueryBuilder<StoreTables, 'accessoryMovement', AccessoryMovement> {
  return context.database
    .selectFrom('accessoryMovement')
    .select([
      'id',
      'version',
      'accessoryId',
      'kind',
      'quantityDelta',
      'paymentMethod',
      'saleId',
      'note',
      'businessDate',
      'createdAt',
      'deletedAt',
      selectVisibleUnitPrice(context.membership).as('unitPriceKurus'),
      selectVisibleUnitCost(context.membership).as('unitCostKurus'),
      selectMemberName(context, 'accessoryMovement.createdBy').as('memberName'),
    ])
    .where('storeId', '=', context.storeId);
}

export const getMovement = defineQuery({
  permission: 'member',
  input: object({ movementId: idSchema.required() }).exact(),

  async runQuery(context, { movementId }) {
    const movement = await selectMovements(context).where('id', '=', movementId).executeTakeFirst();
    return requireRow(movement, `movementId=${movementId}`);
  },
});

export const listMovements = defineQuery({
  permission: 'member',
  input: object({ accessoryId: idSchema.required(), ...pageFields }).exact(),

  runQuery(context, { accessoryId, ...pageRequest }) {
    return fetchPage(
      selectMovements(context).where('accessoryId', '=', accessoryId),
      { table: 'accessoryMovement', timestampColumn: 'createdAt' },
      pageRequest,
    );
  },
});
