import { object, type InferType } from 'yup';
import type { MutationContext } from '../operations/context';
import { updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';

// Their inputs hold contact fields or a file name, and no amount.
const CONTACT_DATA_OPERATIONS = ['customers.create', 'customers.update', 'documents.attach'];

/** The operations that write a note on a transaction that can have a customer. */
export const TRANSACTION_NOTE_OPERATIONS = [
  'devices.purchase',
  'devices.sell',
  'devices.return',
  'transactions.update',
];

const PERSONAL_DATA_OPERATIONS = [...CONTACT_DATA_OPERATIONS, ...TRANSACTION_NOTE_OPERATIONS];

// A sale's `expectedPurchaseId` is omitted, because it refers to the seller and not to the buyer.
const referencesSchema = object({
  customerId: idSchema.nullable(),
  transactionId: idSchema,
  purchaseId: idSchema,
  saleId: idSchema,
  expectedSaleId: idSchema,
}).required();

async function findErasedCustomer(
  { database, storeId }: MutationContext,
  input: InferType<typeof referencesSchema>,
): Promise<{ customerId: string } | undefined> {
  const transactionId =
    input.transactionId ?? input.purchaseId ?? input.saleId ?? input.expectedSaleId ?? null;
  const transactionCustomerId = database
    .selectFrom('deviceTransaction')
    .select('customerId')
    .where('id', '=', transactionId);
  return database
    .selectFrom('customer')
    .select('id as customerId')
    .where('storeId', '=', storeId)
    .where('id', 'in', [input.customerId ?? null, transactionCustomerId])
    .where('searchText', '=', '')
    .executeTakeFirst();
}

function removeNotes(input: object): unknown {
  return JSON.parse(
    JSON.stringify(input, (key, value: unknown) => (key === 'note' ? undefined : value)),
  );
}

/** Returns the input to store for a rejected mutation, without an erased customer's data. */
export async function redactRejectedInput(
  context: MutationContext,
  operationName: string,
  input: unknown,
): Promise<unknown> {
  if (
    !PERSONAL_DATA_OPERATIONS.includes(operationName) ||
    !referencesSchema.isValidSync(input, { strict: true })
  ) {
    return input;
  }
  const erasedCustomer = await findErasedCustomer(context, input);
  if (!erasedCustomer) {
    return input;
  }
  return CONTACT_DATA_OPERATIONS.includes(operationName)
    ? { customerId: erasedCustomer.customerId }
    : removeNotes(input);
}

/** Applies `redactRejectedInput` to the store's existing rejections. */
export async function redactRejectedMutations(context: MutationContext): Promise<void> {
  const rejections = await context.database
    .selectFrom('rejectedMutation')
    .select(['id', 'operationName', 'inputJson'])
    .where('storeId', '=', context.storeId)
    .where('operationName', 'in', PERSONAL_DATA_OPERATIONS)
    .execute();
  for (const { id, operationName, inputJson } of rejections) {
    const input: unknown = JSON.parse(inputJson);
    const redactedJson = JSON.stringify(await redactRejectedInput(context, operationName, input));
    if (redactedJson !== inputJson) {
      await updateRow(context, 'rejectedMutation', id, { inputJson: redactedJson });
    }
  }
}
