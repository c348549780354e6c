import { recordUpdate } from '../audit/record-change';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { deriveId } from '../operations/synced-row';
import { getManualEntryOrThrow, insertCashMovement } from './cash-records';
import { cashEntrySchema } from './cash-schemas';

/**
 * Reverses a manual entry and inserts its replacement on the same date. An update in place would
 * disclose the new amount to the entry's author, who may lack `viewFinance`.
 */
export const correctCashEntry = defineMutation({
  permission: 'editPrices',
  input: cashEntrySchema.shape({ movementId: idSchema.required() }),

  async applyMutation(context, { movementId, ...entry }) {
    const movement = await getManualEntryOrThrow(context, movementId);
    const isRepair = entry.category === 'repair' && entry.direction === 'out';
    const replacementId = deriveId(movementId, 'replacement');

    await updateRow(context, 'cashMovement', movementId, { reversedAt: context.occurredAt });
    await insertCashMovement(context, {
      paymentMethod: movement.paymentMethod,
      note: movement.note,
      ...entry,
      id: replacementId,
      deviceId: isRepair ? movement.deviceId : null,
      purchaseId: isRepair ? movement.purchaseId : null,
      createdAt: movement.createdAt,
    });
    await recordUpdate(
      context,
      { recordType: 'cash_movement', recordId: movementId, recordName: movement.note ?? '' },
      movement,
      entry,
    );
    return { movementId: replacementId };
  },
});
