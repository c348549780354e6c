import type { StoreDocument } from '@phone-shop/domain';
import { router } from 'expo-router';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import GlobeIcon from 'lucide-react-native/icons/globe';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, PendingBadge, Row, RowFrame, sizes, Text } from '../../ui';
import { DOCUMENT_ICONS } from './document-icons';
import { DocumentImage, isViewableImage } from './document-image';
import { ThumbnailFrame } from './thumbnail-frame';
import { useUploadState } from './upload-queue-provider';

function DocumentBadge({ document }: { document: StoreDocument }): ReactNode {
  const { t } = useTranslation();
  const upload = useUploadState(document.id);
  if (upload?.status === 'failed') {
    return <Badge tone="danger" icon={CircleAlertIcon} label={t('documents.uploadFailed')} />;
  }
  if (upload?.status === 'uploading') {
    const label = t('documents.uploadProgress', { percent: Math.round(upload.fraction * 100) });
    return <Badge tone="accent" icon={CloudUploadIcon} label={label} />;
  }
  if (document.version === null || document.uploadedAt === null) {
    return <PendingBadge />;
  }
  return (
    document.isPublic && <Badge tone="success" icon={GlobeIcon} label={t('documents.public')} />
  );
}

export function DocumentRow({
  document,
  subtitle,
}: {
  document: StoreDocument;
  subtitle: string;
}): ReactNode {
  const { t } = useTranslation();
  const thumbnail = (
    <ThumbnailFrame icon={document.isAccessible ? DOCUMENT_ICONS[document.type] : LockIcon}>
      {isViewableImage(document) && <DocumentImage document={document} variant="thumbnail" />}
    </ThumbnailFrame>
  );
  return (
    <RowFrame
      minHeight={sizes.row}
      leading={thumbnail}
      hasChevron
      onPress={() => router.navigate(`/documents/${document.id}`)}
    >
      <Column isFlexible>
        <Row gap="sm" canWrap>
          <Text variant="bodyStrong">{t(`documents.types.${document.type}`)}</Text>
          <DocumentBadge document={document} />
        </Row>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
    </RowFrame>
  );
}
