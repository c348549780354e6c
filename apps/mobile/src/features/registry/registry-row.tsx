import { getBusinessDate, isRegistryRisk, type DeviceRow } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunMutation } from '../../data';
import { joinDetails, useFormat } from '../../i18n';
import { DetailRow } from '../../ui';
import { RegistryCheckSheet } from './registry-check-sheet';

export function RegistryRow({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const runMutation = useRunMutation();
  const [isOpen, setIsOpen] = useState(false);
  const { imei, registryCheckedAt } = device;
  if (imei === null) {
    return null;
  }

  return (
    <>
      <DetailRow
        label={t('registry.title')}
        value={joinDetails(
          t(`registry.statuses.${device.registryStatus}`),
          registryCheckedAt && formatDay(getBusinessDate(registryCheckedAt)),
        )}
        valueColor={isRegistryRisk(device.registryStatus) ? 'danger' : 'text'}
        hasChevron
        accessibilityHint={t('registry.checkAgain')}
        onPress={() => setIsOpen(true)}
      />
      {device.registryModelText !== null && (
        <DetailRow label={t('registry.modelText')} value={device.registryModelText} />
      )}
      {isOpen && (
        <RegistryCheckSheet
          imei={imei}
          canChooseModel={false}
          onSave={({ registryStatus, registryModelText }) =>
            runMutation('devices.recordRegistryCheck', {
              deviceId: device.id,
              expectedImei: imei,
              registryStatus,
              registryModelText,
            })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
