import { idSchema, nameSchema, noteSchema, priceSchema } from '@phone-shop/domain';
import { t } from 'i18next';
import { number, object, type InferType } from 'yup';
import { parseMutationInput, type UnsavedMutation } from './use-unsaved-mutations';

const OPERATION_TITLE_KEYS = [
  ['devices.purchase', 'purchase'],
  ['devices.sell', 'sale'],
  ['devices.return', 'return'],
  ['devices.', 'device'],
  ['transactions.', 'transaction'],
  ['payments.', 'payment'],
  ['cash.', 'cash'],
  ['customers.', 'customer'],
  ['documents.', 'document'],
  ['accessor', 'accessory'],
  ['counts.', 'count'],
] as const;

export function getOperationTitle(operationName: string): string {
  const [, key] = OPERATION_TITLE_KEYS.find(([prefix]) => operationName.startsWith(prefix)) ?? [];
  return t(`sync.operations.${key ?? 'other'}`);
}

export function getReasonText(mutation: UnsavedMutation): string {
  const transactionId = parseMutationInput(mutation, 'documents.attach')?.transactionId;
  return transactionId && mutation.errorCode === 'NOT_FOUND'
    ? t('sync.transactionMissing')
    : t(`errors.${mutation.errorCode}`);
}

const detailsSchema = object({
  deviceId: idSchema,
  customerId: idSchema.nullable(),
  device: object({ modelText: nameSchema }).optional().default(undefined),
  priceKurus: priceSchema,
  amountKurus: priceSchema,
  accessoryId: idSchema,
  quantity: number().integer(),
  unitPriceKurus: priceSchema.nullable(),
  note: noteSchema.nullable(),
});

/** Reads the fields that several operations' inputs have in common. */
export function parseMutationDetails(inputJson: string): InferType<typeof detailsSchema> {
  const input: unknown = JSON.parse(inputJson);
  return detailsSchema.isValidSync(input, { strict: true }) ? input : {};
}
