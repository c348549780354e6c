import type { DeviceRow } from '@phone-shop/domain';
import { createLabelContent, type LabelContent } from '@phone-shop/labels';
import { router } from 'expo-router';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useLocalQuery, useRunMutation } from '../../data';
import { QueryBoundary, useRunAction } from '../../feedback';
import { useServices } from '../../services';
import { useToday } from '../../state/use-today';
import { Button, Notice, RowGroup, Screen, ScrollBody, SwitchRow } from '../../ui';
import { StockedDeviceBoundary } from '../devices/stocked-device-boundary';
import { LabelSizeRow, PrinterRow } from '../printers/printer-setting-rows';
import type { Printer } from '../printers/printer-settings';
import { usePrintJob } from '../printers/use-print-job';
import { LabelPreview, LabelSkeleton } from './label-preview';
import { PrintButton } from './print-button';
import { useLabelImage, type LabelImage } from './use-label-image';
import { useOfferPublish } from './use-offer-publish';

interface LabelActionsProps {
  device: DeviceRow;
  content: LabelContent;
  image: LabelImage;
}

function LabelActions({ device, content, image }: LabelActionsProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { failure, printLabels } = usePrintJob();
  const offerPublish = useOfferPublish();
  const runAction = useRunAction();

  async function printLabel(printer: Printer): Promise<void> {
    const sentCount = await printLabels(printer, [content]);
    if (sentCount > 0) {
      await offerPublish([device], 'label');
    }
  }

  async function shareImage(): Promise<void> {
    await offerPublish([device], 'label');
    await sharing.shareFile({
      fileName: t('labels.fileName', { labelCode: device.labelCode }),
      mimeType: 'image/png',
      bytes: image.pngBytes,
    });
  }

  return (
    <>
      <PrintButton label={t('labels.print')} failure={failure} onPrint={printLabel} />
      <Button
        variant="secondary"
        icon={ShareIcon}
        label={t('labels.shareImage')}
        onPress={() => runAction(shareImage)}
      />
    </>
  );
}

function PublicPageRow({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  function setIsPublic(isPublic: boolean): void {
    void runAction(() =>
      runMutation('devices.update', { deviceId: device.id, changes: { isPublic } }),
    );
  }

  return (
    <SwitchRow
      label={t('devices.fields.isPublic')}
      description={t('devices.publicDescription')}
      value={device.isPublic}
      onChange={setIsPublic}
    />
  );
}

function DeviceLabel({ initialDevice }: { initialDevice: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  // The boundary passes a snapshot, and the label must follow a price change.
  const device = useLocalQuery('devices.get', { deviceId: initialDevice.id }).data ?? initialDevice;
  const content = createLabelContent(device, useAccount().publicUrl, useToday());
  const imageQuery = useLabelImage(content);

  return (
    <QueryBoundary query={imageQuery} skeleton={<LabelSkeleton />}>
      {(image) => (
        <ScrollBody footer={<LabelActions device={device} content={content} image={image} />}>
          <LabelPreview content={content} image={image} />
          {device.listPriceKurus === null && (
            <Notice
              tone="caution"
              message={t('labels.noPriceNotice')}
              onPress={() => router.navigate(`/devices/${device.id}/edit?source=label`)}
            />
          )}
          <RowGroup>
            <PrinterRow />
            <LabelSizeRow />
          </RowGroup>
          <RowGroup>
            <PublicPageRow device={device} />
          </RowGroup>
        </ScrollBody>
      )}
    </QueryBoundary>
  );
}

export function LabelScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('labels.title')}>
      <StockedDeviceBoundary>
        {(device) => <DeviceLabel initialDevice={device} />}
      </StockedDeviceBoundary>
    </Screen>
  );
}
