import { object } from 'yup';
import { recordDeletion } from '../audit/record-change';
import { deleteCustomerDocuments } from '../documents/delete-customer-documents';
import type { MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { buildContainsCondition } from '../values/search-text';
import { assertCustomerExists } from './customer-records';

// The same in every language, because each transaction shows it in place of the name.
const ERASED_NAME = '•••';

// Their inputs hold contact fields or a file name. Other inputs refer to a customer only by id.
const PERSONAL_DATA_OPERATIONS = ['customers.create', 'customers.update', 'documents.attach'];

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
    .set({ recordName: ERASED_NAME, changesJson: '[]', version: context.version })
    .where('storeId', '=', context.storeId)
    .where('recordId', '=', customerId)
    .execute();
}

async function eraseRejectedInputs(context: MutationContext, customerId: string): Promise<void> {
  await context.database
    .updateTable('rejectedMutation')
    .set({ inputJson: JSON.stringify({ customerId }), version: context.version })
    .where('storeId', '=', context.storeId)
    .where('operationName', 'in', PERSONAL_DATA_OPERATIONS)
    .where(buildContainsCondition('inputJson', customerId))
    .execute();
}

const customerInputSchema = object({ customerId: idSchema.required() }).required();

/** Returns the input to store for a rejected mutation, without an erased customer's data. */
export async function redactRejectedInput(
  context: MutationContext,
  operationName: string,
  input: unknown,
): Promise<unknown> {
  if (
    !PERSONAL_DATA_OPERATIONS.includes(operationName) ||
    !customerInputSchema.isValidSync(input, { strict: true })
  ) {
    return input;
  }
  const erasedCustomer = await context.database
    .selectFrom('customer')
    .select('id')
    .where('storeId', '=', context.storeId)
    .where('id', '=', input.customerId)
    .where('searchText', '=', '')
    .executeTakeFirst();
  return erasedCustomer ? { customerId: erasedCustomer.id } : input;
}

/** Keeps the row, so the customer's transactions, debts and payments stay valid. */
export const eraseCustomer = defineMutation({
  permission: 'owner',
  input: object({ customerId: idSchema.required() }).exact(),

  async applyMutation(context, { customerId }) {
    await assertCustomerExists(context, customerId);

    await updateRow(context, 'customer', customerId, {
      fullName: ERASED_NAME,
      phone: null,
      nationalId: null,
      maskedNationalId: null,
      note: null,
      searchText: '',
    });
    await deleteCustomerDocuments(context, customerId);
    await eraseConfirmationPhones(context, customerId);
    await eraseAuditValues(context, customerId);
    await eraseRejectedInputs(context, customerId);
    await recordDeletion(context, {
      recordType: 'customer',
      recordId: customerId,
      recordName: ERASED_NAME,
    });
    return { customerId };
  },
});
