import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { requireRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { selectCashMovements } from './select-cash-movements';

export const getCashMovement = defineQuery({
  permission: 'member',
  input: object({ movementId: idSchema.required() }).exact(),

  async runQuery(context, { movementId }) {
    const movement = await selectCashMovements(context)
      .where('cashMovement.id', '=', movementId)
      .executeTakeFirst();
    return requireRow(movement, `movementId=${movementId}`);
  },
});
