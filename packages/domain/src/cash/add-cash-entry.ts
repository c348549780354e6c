import { defineMutation } from '../operations/define-operation';
import { idSchema } from '../operations/schemas';
import { insertCashMovement } from './cash-records';
import { cashEntrySchema } from './cash-schemas';

export const addCashEntry = defineMutation({
  permission: 'member',
  input: cashEntrySchema.shape({ movementId: idSchema.required() }),

  async applyMutation(context, { movementId, ...entry }) {
    await insertCashMovement(context, { ...entry, id: movementId });
    return { movementId };
  },
});
