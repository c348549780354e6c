import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { DeviceRow } from '../devices/tables';
import { selectMemberName } from '../memberships/select-member-name';
import type { QueryContext } from '../operations/context';
import type { StoreTables } from '../tables';
import type { CashMovementRow } from './tables';
import { buildCashVisibilityCondition } from './visibility';

export interface CashMovement extends Omit<
  CashMovementRow,
  'storeId' | 'purchaseId' | 'createdBy'
> {
  modelText: string | null;
  storageGb: number | null;
  memberName: string | null;
}

type JoinedTables = Omit<StoreTables, 'device'> & { device: Nullable<DeviceRow> };

/** Selects the movements that the member may see, with the text that describes each one. */
export function selectCashMovements(
  context: QueryContext,
): SelectQueryBuilder<JoinedTables, 'cashMovement' | 'device', CashMovement> {
  return context.database
    .selectFrom('cashMovement')
    .leftJoin('device', 'device.id', 'cashMovement.deviceId')
    .select([
      'cashMovement.id',
      'cashMovement.version',
      'direction',
      'category',
      'amountKurus',
      'paymentMethod',
      'sourceId',
      'deviceId',
      'accessoryId',
      'cashMovement.saleId',
      'note',
      'businessDate',
      'cashMovement.createdAt',
      'reversedAt',
      'device.modelText',
      'device.storageGb',
      selectMemberName(context, 'cashMovement.createdBy').as('memberName'),
    ])
    .where('cashMovement.storeId', '=', context.storeId)
    .where(buildCashVisibilityCondition(context.membership));
}
