import type { StoreDocument } from '@phone-shop/domain';
import ClockIcon from 'lucide-react-native/icons/clock';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui';
import { useIsFileOnPhone } from '../upload-queue-provider';
import { ZoomableImage } from './zoomable-image';

export function DocumentContent({ document }: { document: StoreDocument }): ReactNode {
  const { t } = useTranslation();
  const isOnPhone = useIsFileOnPhone(document.id);

  if (!document.isAccessible) {
    return (
      <EmptyState
        icon={LockIcon}
        tone="neutral"
        title={t('errors.FORBIDDEN')}
        message={t(document.type === 'id' ? 'documents.lockedId' : 'documents.lockedInvoice')}
      />
    );
  }
  if (document.uploadedAt === null && !isOnPhone) {
    return (
      <EmptyState
        icon={ClockIcon}
        tone="neutral"
        title={t('documents.notUploadedTitle')}
        message={t('documents.notUploadedMessage')}
      />
    );
  }
  if (document.mimeType === 'application/pdf') {
    return (
      <EmptyState
        icon={FileTextIcon}
        title={document.fileName ?? t('documents.pdfTitle')}
        message={t('documents.pdfMessage')}
      />
    );
  }
  return <ZoomableImage document={document} />;
}
