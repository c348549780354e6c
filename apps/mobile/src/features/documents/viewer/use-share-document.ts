import { getBusinessDate, type StoreDocument } from '@phone-shop/domain';
import { useConnection } from '../../../data';
import { useRunAction } from '../../../feedback';
import { useServices } from '../../../services';
import { downloadFile } from '../file-transfer';
import { useIsFileOnPhone } from '../upload-queue-provider';

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };

/** Returns null if the member may not open the file, or if another phone has yet to upload it. */
export function useShareDocument(document: StoreDocument): (() => Promise<void>) | null {
  const { network, sharing, uploadStorage } = useServices();
  const { token } = useConnection();
  const runAction = useRunAction();
  const { id: documentId, storeId, type, mimeType, createdAt } = document;
  const isOnPhone = useIsFileOnPhone(documentId);

  async function shareDocument(): Promise<void> {
    const bytes = isOnPhone
      ? await uploadStorage.readFile(documentId)
      : await downloadFile(network, token, { storeId, documentId });
    const fileName = `${type}-${getBusinessDate(createdAt)}.${FILE_EXTENSIONS[mimeType]}`;
    await sharing.shareFile({ fileName, mimeType, bytes });
  }

  const hasFile = isOnPhone || document.uploadedAt !== null;
  return document.isAccessible && hasFile ? () => runAction(shareDocument) : null;
}
