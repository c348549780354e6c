import type { DocumentMimeType, DocumentOwner, DocumentType } from '@phone-shop/domain';
import { toByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';
import { useCurrentStore } from '../../data';
import { useShowToast } from '../../ui';
import { useUploadQueue } from './upload-queue-provider';

/** A picked file. It is only in memory, so discarding a form leaves nothing on the phone. */
export interface Attachment {
  id: string;
  type: DocumentType;
  mimeType: DocumentMimeType;
  fileName: string | null;
  /** Text, because the form library would clone and compare an array byte by byte. */
  contentBase64: string;
}

export function toImageUri(contentBase64: string): string {
  return `data:image/jpeg;base64,${contentBase64}`;
}

/** The returned function never rejects, because the record that owns the files is already saved. */
export function useSaveAttachments(): (
  attachments: Attachment[],
  owner: DocumentOwner,
) => Promise<void> {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const storeId = useCurrentStore().id;
  const showToast = useShowToast();

  return async (attachments, owner) => {
    let failureCount = 0;
    for (const { id, contentBase64, ...fields } of attachments) {
      try {
        await queue.attachFile(
          storeId,
          { documentId: id, ...fields, ...owner },
          toByteArray(contentBase64),
        );
      } catch {
        failureCount += 1;
      }
    }
    if (failureCount > 0) {
      showToast({ message: t('documents.attachFailed', { count: failureCount }), isError: true });
    }
  };
}
