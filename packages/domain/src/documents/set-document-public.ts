import { boolean, object } from 'yup';
import { getDeviceOrThrow } from '../devices/device-records';
import { DomainError } from '../errors';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { getDocumentOrThrow, type StoreDocument } from './document-records';

export function isDevicePhoto(
  document: StoreDocument,
): document is StoreDocument & { deviceId: string } {
  return (
    document.type === 'photo' && document.mimeType === 'image/jpeg' && document.deviceId !== null
  );
}

export const setDocumentPublic = defineMutation({
  permission: 'member',
  input: object({
    documentId: idSchema.required(),
    expectedPurchaseId: idSchema.required(),
    isPublic: boolean().required(),
  }).exact(),

  async applyMutation(context, { documentId, expectedPurchaseId, isPublic }) {
    const document = await getDocumentOrThrow(context, documentId);
    if (!isDevicePhoto(document)) {
      throw new DomainError('DOCUMENT_NOT_PHOTO', `documentId=${documentId} is not a device photo`);
    }
    const { purchaseId } = await getDeviceOrThrow(context, document.deviceId);
    if (purchaseId !== expectedPurchaseId) {
      throw new DomainError(
        'CONFLICT',
        `deviceId=${document.deviceId} has purchaseId=${purchaseId}, expectedPurchaseId=${expectedPurchaseId}`,
      );
    }

    await updateRow(context, 'document', documentId, {
      publicPurchaseId: isPublic ? purchaseId : null,
    });
    return { documentId };
  },
});
