import { object, type InferType } from 'yup';
import { recordUpdate } from '../audit/record-change';
import { paymentMethodSchema } from '../cash/cash-schemas';
import { assertCustomerExists } from '../customers/customer-records';
import { getDeviceOrThrow } from '../devices/device-records';
import { assertSellerPresent } from '../devices/record-purchase';
import { DomainError } from '../errors';
import type { MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema, noteSchema, priceSchema } from '../operations/schemas';
import { assertPaymentTotal, getPaymentId, paymentsSchema, rewritePayments } from './payments';
import type { DeviceTransactionRow, TransactionKind } from './tables';
import { getTransactionOrThrow, toAuditedRecord } from './transaction-records';

const changesSchema = object({
  priceKurus: priceSchema,
  paymentMethod: paymentMethodSchema,
  payments: paymentsSchema,
  customerId: idSchema.nullable(),
  note: noteSchema.nullable(),
}).exact();

type Changes = InferType<typeof changesSchema>;

const EDITABLE_FIELDS: Record<TransactionKind, string[]> = {
  purchase: ['priceKurus', 'paymentMethod', 'customerId', 'note'],
  opening_stock: ['priceKurus', 'customerId', 'note'],
  transfer_in: ['priceKurus', 'note'],
  sale: ['priceKurus', 'payments', 'customerId', 'note'],
  return: ['note'],
  transfer_out: ['note'],
  write_off: ['note'],
};

function assertEditableFields(kind: TransactionKind, changes: Changes): void {
  const field = Object.keys(changes).find((name) => !EDITABLE_FIELDS[kind].includes(name));
  if (field) {
    throw new DomainError('INVALID_INPUT', `changes.${field} does not apply to kind=${kind}`);
  }
}

async function correctCash(
  context: MutationContext,
  transaction: DeviceTransactionRow,
  { priceKurus, paymentMethod, payments }: Changes,
): Promise<void> {
  if (transaction.kind === 'purchase') {
    await updateRow(context, 'cashMovement', getPaymentId(transaction.id, 0), {
      amountKurus: priceKurus,
      paymentMethod,
    });
  }
  if (transaction.kind === 'sale' && (priceKurus || payments)) {
    assertPaymentTotal(payments ?? [], priceKurus ?? transaction.priceKurus ?? 0);
    await rewritePayments(context, transaction, payments ?? []);
  }
}

export const updateTransaction = defineMutation({
  permission: 'editPrices',
  input: object({ transactionId: idSchema.required(), changes: changesSchema.required() }).exact(),

  async applyMutation(context, { transactionId, changes }) {
    const transaction = await getTransactionOrThrow(context, transactionId);
    const device = await getDeviceOrThrow(context, transaction.deviceId);
    assertEditableFields(transaction.kind, changes);
    const { priceKurus, paymentMethod, customerId, note } = changes;
    await assertCustomerExists(context, customerId);
    if (transaction.kind === 'purchase' && customerId !== undefined) {
      assertSellerPresent(device.condition, customerId);
    }

    const columns = { priceKurus, paymentMethod, customerId, note };
    await updateRow(context, 'deviceTransaction', transactionId, {
      ...columns,
      priceEnteredBy: priceKurus ? context.membership.userId : transaction.priceEnteredBy,
    });
    await correctCash(context, transaction, changes);
    await recordUpdate(context, toAuditedRecord(transaction, device), transaction, columns);
    return { transactionId };
  },
});
