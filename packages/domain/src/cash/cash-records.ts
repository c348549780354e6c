import { DomainError } from '../errors';
import { getCreationColumns, type MutationContext } from '../operations/context';
import { insertRow, requireRow } from '../operations/rows';
import { getBusinessDate } from '../values/period';
import type { CashMovementRow } from './tables';
import { buildCashVisibilityCondition } from './visibility';

type NewCashMovement = Pick<CashMovementRow, 'id' | 'direction' | 'category' | 'amountKurus'> &
  Partial<CashMovementRow>;

export async function insertCashMovement(
  context: MutationContext,
  movement: NewCashMovement,
): Promise<void> {
  await insertRow(context, 'cashMovement', {
    ...getCreationColumns(context),
    ...movement,
    paymentMethod: movement.paymentMethod ?? 'cash',
    businessDate: getBusinessDate(movement.createdAt ?? context.occurredAt),
  });
}

export async function reverseCashMovements(
  context: MutationContext,
  sourceId: string,
): Promise<void> {
  await context.database
    .updateTable('cashMovement')
    .set({ reversedAt: context.occurredAt, version: context.version })
    .where('storeId', '=', context.storeId)
    .where('sourceId', '=', sourceId)
    .where('reversedAt', 'is', null)
    .execute();
}

export async function getManualEntryOrThrow(
  context: MutationContext,
  movementId: string,
): Promise<CashMovementRow> {
  const row = await context.database
    .selectFrom('cashMovement')
    .selectAll()
    .where('storeId', '=', context.storeId)
    .where('id', '=', movementId)
    .where('reversedAt', 'is', null)
    .where(buildCashVisibilityCondition(context.membership))
    .executeTakeFirst();
  const movement = requireRow(row, `movementId=${movementId}`);
  if (movement.sourceId !== null) {
    throw new DomainError(
      'CASH_MOVEMENT_HAS_SOURCE',
      `movementId=${movementId} has sourceId=${movement.sourceId}`,
    );
  }
  return movement;
}
