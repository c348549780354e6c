import type { DocumentOwner } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { getErrorMessage, joinDetails, useFormat } from '../../i18n';
import { FieldMessage, Notice, RowGroup, Section, Text } from '../../ui';
import { AttachButtons } from './attach-buttons';
import { useSaveAttachments } from './attachments';
import { DocumentRow } from './document-row';

const MAX_ROW_COUNT = 6;

/** Shown while a published device has photos and its public page has none. */
function PublicPhotoHint({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const device = useLocalQuery('devices.get', { deviceId }).data;
  const coverPhoto = useLocalQuery('documents.getCoverPhoto', { deviceId }).data;
  const isListed = device?.isPublic && device.status === 'in_stock';
  if (!isListed || !coverPhoto || coverPhoto.isPublic) {
    return null;
  }
  return (
    <Notice
      message={t('documents.noPublicPhoto')}
      onPress={() => router.navigate(`/documents/${coverPhoto.id}`)}
    />
  );
}

/** Lists the documents of a transaction, a device or a customer, and attaches more. */
export function DocumentsSection(owner: DocumentOwner): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const saveAttachments = useSaveAttachments();
  const { deviceId, customerId, transactionId } = owner;
  const filter = transactionId
    ? { transactionId }
    : { deviceId, customerId: customerId ?? undefined };
  const { data, error } = useLocalQuery('documents.list', { ...filter, limit: MAX_ROW_COUNT });
  const documents = data?.items ?? [];
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () =>
      router.push({ pathname: '/archive', params: deviceId ? { deviceId } : { customerId } }),
  };

  return (
    <Section title={t('documents.title')} action={data?.nextCursor ? seeAllAction : undefined}>
      <FieldMessage message={error && getErrorMessage(error)} />
      {data?.items.length === 0 && <Text color="textMuted">{t('documents.sectionEmpty')}</Text>}
      {documents.length > 0 && (
        <RowGroup>
          {documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              subtitle={joinDetails(
                deviceId ? document.customerName : document.deviceModelText,
                formatDateTime(document.createdAt),
              )}
            />
          ))}
        </RowGroup>
      )}
      {deviceId !== undefined && <PublicPhotoHint deviceId={deviceId} />}
      <AttachButtons onPick={(attachments) => saveAttachments(attachments, owner)} />
    </Section>
  );
}
