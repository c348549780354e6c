import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore } from '../../data';
import { useRunAction } from '../../feedback';
import { SearchField } from '../../ui';
import { DeviceScanButton } from '../scanner/device-scan-button';

interface DeviceSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Called for a scanned device that the store knows. An unknown code opens Identify. */
  onDeviceScanned: (deviceId: string) => void;
}

export function DeviceSearchField({
  onDeviceScanned,
  ...inputProps
}: DeviceSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  const runAction = useRunAction();

  async function identifyCode(code: string): Promise<void> {
    const { device } = await syncClient.runQuery(storeId, 'devices.identify', { code });
    if (device) {
      onDeviceScanned(device.id);
    } else {
      router.navigate({ pathname: '/devices/identify', params: { code } });
    }
  }

  return (
    <SearchField
      placeholder={t('devices.searchPlaceholder')}
      trailing={
        <DeviceScanButton
          variant="accent"
          onScan={({ text }) => void runAction(() => identifyCode(text))}
        />
      }
      {...inputProps}
    />
  );
}
