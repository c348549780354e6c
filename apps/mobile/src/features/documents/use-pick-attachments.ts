import { DomainError, nameSchema, type DocumentType } from '@phone-shop/domain';
import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../feedback';
import { useServices, type PickedFile } from '../../services';
import type { Attachment } from './attachments';

const PDF_SIGNATURE = '%PDF';

export type AttachmentSource = 'camera' | 'gallery' | 'pdf';
type AttachmentContent = Omit<Attachment, 'id' | 'type'>;

function toPdfContent({ fileName, bytes }: PickedFile): AttachmentContent {
  if (String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) !== PDF_SIGNATURE) {
    throw new DomainError('UNSUPPORTED_FILE_TYPE', `The file does not start with ${PDF_SIGNATURE}`);
  }
  return {
    mimeType: 'application/pdf',
    fileName: nameSchema.isValidSync(fileName) ? fileName : null,
    contentBase64: fromByteArray(bytes),
  };
}

/** Returns a function that opens a picker. It resolves with no attachments if the user cancels. */
export function usePickAttachments(): (
  type: DocumentType,
  source: AttachmentSource,
) => Promise<Attachment[]> {
  const { t } = useTranslation();
  const { pickFile, pickImages, permissions, random } = useServices();
  const confirmAction = useConfirm();

  async function offerSettings(source: 'camera' | 'gallery'): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`documents.permissionTitles.${source}`),
      message: t(`documents.permissionMessages.${source}`),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  async function pickContents(source: AttachmentSource): Promise<AttachmentContent[]> {
    if (source === 'pdf') {
      const file = await pickFile({ mimeTypes: ['application/pdf'] });
      return file ? [toPdfContent(file)] : [];
    }
    const images = await pickImages(source);
    if (images === 'permission_denied') {
      await offerSettings(source);
      return [];
    }
    return images.map((bytes) => ({
      mimeType: 'image/jpeg',
      fileName: null,
      contentBase64: fromByteArray(bytes),
    }));
  }

  return async (type, source) => {
    const contents = await pickContents(source);
    return contents.map((content) => ({ ...content, type, id: random.createId() }));
  };
}
