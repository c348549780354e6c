import { object, type InferType } from 'yup';
import { DomainError } from '../errors';
import { getCreationColumns, type MutationContext, type QueryContext } from '../operations/context';
import { insertRow, updateRow } from '../operations/rows';
import { dateSchema, priceSchema } from '../operations/schemas';
import { deriveId } from '../operations/synced-row';
import type { TransactionHeader } from '../transactions/tables';
import type { ReceivableRow } from './tables';

export const receivableTermsSchema = object({
  amountKurus: priceSchema.required(),
  dueDate: dateSchema.nullable(),
}).exact();

export type ReceivableTerms = InferType<typeof receivableTermsSchema>;

export function findReceivable(
  context: QueryContext,
  saleId: string,
): Promise<ReceivableRow | undefined> {
  return context.database
    .selectFrom('receivable')
    .selectAll()
    .where('storeId', '=', context.storeId)
    .where('saleId', '=', saleId)
    .executeTakeFirst();
}

function requireCustomerId(sale: TransactionHeader): string {
  if (sale.customerId === null) {
    throw new DomainError(
      'CUSTOMER_REQUIRED',
      `saleId=${sale.id} has a receivable and no customerId`,
    );
  }
  return sale.customerId;
}

export async function insertReceivable(
  context: MutationContext,
  sale: TransactionHeader,
  terms: ReceivableTerms,
): Promise<void> {
  await insertRow(context, 'receivable', {
    ...getCreationColumns(context),
    ...terms,
    id: deriveId(sale.id, 'receivable'),
    saleId: sale.id,
    deviceId: sale.deviceId,
    customerId: requireCustomerId(sale),
    collectedKurus: 0,
    openKurus: terms.amountKurus,
    createdAt: sale.createdAt,
  });
}

/** Sets the sale's receivable to `terms`. A removed receivable stays as a row with zero amounts. */
export async function rewriteReceivable(
  context: MutationContext,
  sale: TransactionHeader,
  terms: ReceivableTerms | null,
): Promise<void> {
  const receivable = await findReceivable(context, sale.id);
  if (!receivable) {
    if (terms) {
      await insertReceivable(context, sale, terms);
    }
    return;
  }
  const amountKurus = terms?.amountKurus ?? 0;
  if (amountKurus < receivable.collectedKurus) {
    throw new DomainError(
      'RECEIVABLE_BELOW_COLLECTED',
      `amountKurus=${amountKurus} is below collectedKurus=${receivable.collectedKurus}`,
    );
  }
  await updateRow(context, 'receivable', receivable.id, {
    amountKurus,
    openKurus: amountKurus - receivable.collectedKurus,
    dueDate: terms?.dueDate ?? null,
    customerId: terms ? requireCustomerId(sale) : receivable.customerId,
  });
}

/** Moves the sale's receivable, if it has one, to the sale's customer. */
export async function reassignReceivable(
  context: MutationContext,
  sale: TransactionHeader,
): Promise<void> {
  const receivable = await findReceivable(context, sale.id);
  if (receivable && receivable.amountKurus > 0) {
    await updateRow(context, 'receivable', receivable.id, { customerId: requireCustomerId(sale) });
  }
}
