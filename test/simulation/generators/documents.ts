import { pickCustomerId } from './customers';
import type { Generators } from './generator-context';

export const documentGenerators: Generators = {
  async 'documents.attach'(context) {
    const { pickRow, pickItem, pickInteger, createId } = context;
    const transaction = await pickRow('deviceTransaction');
    const customerId = await pickCustomerId(context);
    return (
      transaction && {
        ...pickItem([
          { transactionId: transaction.id },
          { deviceId: transaction.deviceId },
          { customerId },
        ]),
        documentId: createId(),
        type: pickItem(['photo', 'id', 'invoice']),
        mimeType: 'image/jpeg',
        fileName: `IMG_${pickInteger(1000, 9999)}.jpg`,
      }
    );
  },

  async 'documents.delete'({ pickRow }) {
    const document = await pickRow('document');
    return document && { documentId: document.id };
  },

  async 'documents.setPublic'({ pickRow, pickBoolean }) {
    const photo = await pickRow(
      'document',
      "deletedAt is null and type = 'photo' and deviceId is not null",
    );
    const device = photo && (await pickRow('device', `id = '${photo.deviceId}'`));
    return (
      device && {
        documentId: photo.id,
        expectedPurchaseId: device.purchaseId,
        isPublic: pickBoolean(),
      }
    );
  },
};
