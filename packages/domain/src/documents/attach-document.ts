import { object, string } from 'yup';
import { assertCustomerExists, getCustomerOrThrow } from '../customers/customer-records';
import { getDeviceOrThrow } from '../devices/device-records';
import { DomainError } from '../errors';
import { getCreationColumns, type QueryContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { insertRow } from '../operations/rows';
import { idSchema, nameSchema } from '../operations/schemas';
import type { TransactionKind } from '../transactions/tables';
import { getTransactionOrThrow } from '../transactions/transaction-records';
import { DOCUMENT_MIME_TYPES, DOCUMENT_TYPES } from './tables';
import { getRequiredPermission } from './visibility';

/** The records that a document is attached to. A transaction overrides the other two. */
export interface DocumentOwner {
  deviceId?: string;
  customerId?: string | null;
  transactionId?: string;
}

interface ResolvedOwner {
  deviceId: string | null;
  customerId: string | null;
  transactionKind: TransactionKind | null;
}

async function resolveOwner(context: QueryContext, owner: DocumentOwner): Promise<ResolvedOwner> {
  if (owner.transactionId) {
    const { deviceId, customerId, kind } = await getTransactionOrThrow(
      context,
      owner.transactionId,
    );
    return { deviceId, customerId, transactionKind: kind };
  }
  if (!owner.deviceId && !owner.customerId) {
    throw new DomainError('INVALID_INPUT', 'deviceId, customerId and transactionId are all empty');
  }
  await assertCustomerExists(context, owner.customerId);
  const device = owner.deviceId ? await getDeviceOrThrow(context, owner.deviceId) : null;
  return {
    deviceId: device?.id ?? null,
    customerId: owner.customerId ?? null,
    transactionKind: null,
  };
}

/** Keeps a phone that was offline during an erasure from adding the customer's documents again. */
async function assertCustomerNotErased(context: QueryContext, customerId: string): Promise<void> {
  const { isErased } = await getCustomerOrThrow(context, customerId);
  if (isErased) {
    throw new DomainError('CUSTOMER_ERASED', `customerId=${customerId} was erased`);
  }
}

/** Creates the document's row. Its file is uploaded separately. */
export const attachDocument = defineMutation({
  permission: 'member',
  input: object({
    documentId: idSchema.required(),
    type: string().oneOf(DOCUMENT_TYPES).required(),
    mimeType: string().oneOf(DOCUMENT_MIME_TYPES).required(),
    fileName: nameSchema.nullable(),
    deviceId: idSchema,
    customerId: idSchema.nullable(),
    transactionId: idSchema,
  }).exact(),

  async applyMutation(context, { documentId, type, mimeType, fileName, ...owner }) {
    const { deviceId, customerId, transactionKind } = await resolveOwner(context, owner);
    const isDevicePhoto = type === 'photo' && deviceId !== null;
    if (!isDevicePhoto && customerId !== null) {
      await assertCustomerNotErased(context, customerId);
    }

    await insertRow(context, 'document', {
      ...getCreationColumns(context),
      id: documentId,
      type,
      mimeType,
      fileName,
      deviceId,
      customerId: isDevicePhoto ? null : customerId,
      transactionId: owner.transactionId,
      requiredPermission: getRequiredPermission(type, transactionKind),
    });
    return { documentId };
  },
});
