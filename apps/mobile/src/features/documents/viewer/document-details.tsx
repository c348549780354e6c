import { isDevicePhoto, type StoreDocument } from '@phone-shop/domain';
import { router } from 'expo-router';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../../data';
import { useRunAction } from '../../../feedback';
import { joinDetails, useFormat } from '../../../i18n';
import { Column, DetailRow, Notice, ProgressBar, RowGroup, SwitchRow, Text } from '../../../ui';
import { useUploadQueue, useUploadState } from '../upload-queue-provider';

function UploadStatus({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const upload = useUploadState(documentId);
  switch (upload?.status) {
    case 'queued':
      return <Notice icon={ClockIcon} message={t('documents.uploadQueued')} />;
    case 'uploading':
      return (
        <Column gap="xs">
          <Text aria-hidden variant="caption" color="textMuted">
            {t('documents.uploading')}
          </Text>
          <ProgressBar label={t('documents.uploading')} fraction={upload.fraction} />
        </Column>
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          icon={CircleAlertIcon}
          message={t('documents.uploadFailedMessage', { reason: t(`errors.${upload.errorCode}`) })}
          onPress={() => queue.retryUpload(documentId)}
        />
      );
    default:
      return null;
  }
}

export function DocumentDetails({ document }: { document: StoreDocument }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const { id: documentId, deviceId, customerId } = document;
  const device = useLocalQuery('devices.get', deviceId ? { deviceId } : null).data;
  const customer = useLocalQuery('customers.get', customerId ? { customerId } : null).data;

  function setPublic(expectedPurchaseId: string, isPublic: boolean): void {
    void runAction(() =>
      runMutation('documents.setPublic', { documentId, expectedPurchaseId, isPublic }),
    );
  }

  return (
    <>
      <UploadStatus documentId={documentId} />
      <RowGroup>
        {device && (
          <DetailRow
            label={t('documents.filters.deviceId')}
            value={device.modelText}
            hasChevron
            onPress={() => router.navigate(`/devices/${device.id}`)}
          />
        )}
        {customer && (
          <DetailRow
            label={t('documents.filters.customerId')}
            value={customer.fullName}
            hasChevron
            onPress={() => router.navigate(`/customers/${customer.id}`)}
          />
        )}
        {device?.status === 'in_stock' && isDevicePhoto(document) && (
          <SwitchRow
            label={t('documents.showOnPage')}
            description={device.isPublic ? undefined : t('documents.deviceNotPublished')}
            value={document.isPublic}
            onChange={(isPublic) => setPublic(device.purchaseId, isPublic)}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {joinDetails(document.memberName, formatDateTime(document.createdAt))}
      </Text>
    </>
  );
}
