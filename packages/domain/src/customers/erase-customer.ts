import { object } from 'yup';
import { recordDeletion } from '../audit/record-change';
import type { AuditChange } from '../audit/tables';
import { deleteCustomerDocuments } from '../documents/delete-customer-documents';
import type { MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { assertCustomerExists } from './customer-records';
import { redactRejectedMutations } from './redact-rejected-input';

// The same in every language, because each transaction shows it in place of the name.
const ERASED_TEXT = '•••';

async function eraseConfirmationPhones(
  context: MutationContext,
  customerId: string,
): Promise<void> {
  await context.database
    .updateTable('smsConfirmation')
    .set({ phone: null, version: context.version })
    .where('storeId', '=', context.storeId)
    .where('customerId', '=', customerId)
    .execute();
}

async function eraseAuditValues(context: MutationContext, customerId: string): Promise<void> {
  await context.database
    .updateTable('auditEntry')
    .set({ recordName: ERASED_TEXT, changesJson: '[]', version: context.version })
    .where('storeId', '=', context.storeId)
    .where('recordId', '=', customerId)
    .execute();
}

async function eraseTransactionNotes(context: MutationContext, customerId: string): Promise<void> {
  await context.database
    .updateTable('deviceTransaction')
    .set({ note: null, version: context.version })
    .where('storeId', '=', context.storeId)
    .where('customerId', '=', customerId)
    .where('note', 'is not', null)
    .execute();
}

function maskNote(change: AuditChange): AuditChange {
  if (change.field !== 'note') {
    return change;
  }
  return {
    ...change,
    previousValue: change.previousValue === null ? null : ERASED_TEXT,
    newValue: change.newValue === null ? null : ERASED_TEXT,
  };
}

/** Keeps the other changes of the customer's transactions, such as a corrected price. */
async function eraseAuditedNotes(context: MutationContext, customerId: string): Promise<void> {
  const entries = await context.database
    .selectFrom('auditEntry')
    .innerJoin('deviceTransaction', 'deviceTransaction.id', 'auditEntry.recordId')
    .select(['auditEntry.id', 'changesJson'])
    .where('auditEntry.storeId', '=', context.storeId)
    .where('action', '=', 'updated')
    .where('customerId', '=', customerId)
    .execute();
  for (const { id, changesJson } of entries) {
    const changes = (JSON.parse(changesJson) as AuditChange[]).map(maskNote);
    await updateRow(context, 'auditEntry', id, { changesJson: JSON.stringify(changes) });
  }
}

/** Keeps the row, so the customer's transactions, debts and payments stay valid. */
export const eraseCustomer = defineMutation({
  permission: 'owner',
  input: object({ customerId: idSchema.required() }).exact(),

  async applyMutation(context, { customerId }) {
    await assertCustomerExists(context, customerId);

    await updateRow(context, 'customer', customerId, {
      fullName: ERASED_TEXT,
      phone: null,
      nationalId: null,
      maskedNationalId: null,
      note: null,
      searchText: '',
    });
    await deleteCustomerDocuments(context, customerId);
    await eraseConfirmationPhones(context, customerId);
    await eraseAuditValues(context, customerId);
    await eraseTransactionNotes(context, customerId);
    await eraseAuditedNotes(context, customerId);
    await redactRejectedMutations(context);
    await recordDeletion(context, {
      recordType: 'customer',
      recordId: customerId,
      recordName: ERASED_TEXT,
    });
    return { customerId };
  },
});
