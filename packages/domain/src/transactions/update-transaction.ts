import { object, type InferType } from 'yup';
import { recordUpdate } from '../audit/record-change';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { assertCustomerExists, hasLaterErasure } from '../customers/customer-records';
import { getDeviceOrThrow } from '../devices/device-records';
import { assertSellerPresent } from '../devices/record-purchase';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema, noteSchema, priceSchema } from '../operations/schemas';
import {
  correctBuyer,
  correctSettlement,
  getSettlementValues,
  settlementSchema,
} from '../sales/correct-sale';
import { getPaymentId } from './payments';
import type { DeviceTransactionRow, TransactionKind } from './tables';
import { getTransactionOrThrow, isTradeIn, toAuditedRecord } from './transaction-records';

const changesSchema = object({
  priceKurus: priceSchema,
  paymentMethod: paymentMethodSchema,
  settlement: settlementSchema.optional().default(undefined),
  customerId: idSchema.nullable(),
  note: noteSchema.nullable(),
}).exact();

type Changes = InferType<typeof changesSchema>;

const EDITABLE_FIELDS: Record<TransactionKind, (keyof Changes)[]> = {
  purchase: ['priceKurus', 'paymentMethod', 'customerId', 'note'],
  opening_stock: ['priceKurus', 'customerId', 'note'],
  transfer_in: ['priceKurus', 'note'],
  sale: ['settlement', 'customerId', 'note'],
  return: ['paymentMethod', 'note'],
  transfer_out: ['note'],
  write_off: ['note'],
};

/** The value and the seller of a trade-in are corrected through its sale. */
export function getEditableFields(
  transaction: Pick<DeviceTransactionRow, 'kind' | 'saleId' | 'paymentMethod'>,
): (keyof Changes)[] {
  const fields = isTradeIn(transaction) ? (['note'] as const) : EDITABLE_FIELDS[transaction.kind];
  return fields.filter((field) => field !== 'paymentMethod' || transaction.paymentMethod !== null);
}

function assertEditableFields(transaction: DeviceTransactionRow, changes: Changes): void {
  const editableFields: string[] = getEditableFields(transaction);
  const field = Object.keys(changes).find((name) => !editableFields.includes(name));
  if (field) {
    throw new DomainError(
      'INVALID_INPUT',
      `changes.${field} does not apply to transactionId=${transaction.id}`,
    );
  }
}

async function correctDependentRows(
  context: MutationContext,
  transaction: DeviceTransactionRow,
  changes: Changes,
): Promise<void> {
  const { priceKurus, paymentMethod, settlement, customerId = transaction.customerId } = changes;
  if (priceKurus || paymentMethod) {
    await updateRow(context, 'cashMovement', getPaymentId(transaction.id, 0), {
      amountKurus: priceKurus,
      paymentMethod,
    });
  }
  if (settlement) {
    await correctSettlement(context, { ...transaction, customerId }, settlement);
  }
  if (transaction.kind === 'sale' && customerId !== transaction.customerId) {
    await correctBuyer(context, { ...transaction, customerId });
  }
}

/** A correction that syncs after its customer's erasure must not add a note to that customer. */
async function getCorrectedNote(
  context: MutationContext,
  transaction: DeviceTransactionRow,
  { customerId = transaction.customerId, note = transaction.note }: Changes,
): Promise<string | null> {
  if (await hasLaterErasure(context, customerId)) {
    return customerId === transaction.customerId ? transaction.note : null;
  }
  return note;
}

export const updateTransaction = defineMutation({
  permission: 'editPrices',
  input: object({ transactionId: idSchema.required(), changes: changesSchema.required() }).exact(),

  async applyMutation(context, { transactionId, changes }) {
    const { settlement, ...fields } = changes;
    const transaction = await getTransactionOrThrow(context, transactionId);
    const device = await getDeviceOrThrow(context, transaction.deviceId);
    const previousSettlement = settlement && (await getSettlementValues(context, transactionId));
    assertEditableFields(transaction, changes);
    await assertCustomerExists(context, fields.customerId);
    if (transaction.kind === 'purchase' && fields.customerId !== undefined) {
      assertSellerPresent(device.condition, fields.customerId);
    }

    const note = await getCorrectedNote(context, transaction, changes);
    const columns = { priceKurus: settlement?.priceKurus, ...fields, note };
    const priceEnteredBy = columns.priceKurus
      ? context.membership.userId
      : transaction.priceEnteredBy;
    await updateRow(context, 'deviceTransaction', transactionId, { ...columns, priceEnteredBy });
    await correctDependentRows(context, transaction, changes);

    const newSettlement = settlement && (await getSettlementValues(context, transactionId));
    // A note that the erasure removed must not remain in the audit entry.
    await recordUpdate(
      context,
      toAuditedRecord(transaction, device),
      { ...transaction, ...previousSettlement },
      { ...columns, ...newSettlement, note: note === changes.note ? note : undefined },
    );
    return { transactionId };
  },
});
