import { isProductBarcode, parseDeviceCode, type DeviceCode } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanButton, type ScanButtonProps } from './scan-button';

export type ScannedDeviceCode = DeviceCode & { text: string };

function parseScannedCode(text: string): ScannedDeviceCode | null {
  const code = isProductBarcode(text) ? null : parseDeviceCode(text);
  return code && { ...code, text };
}

/** Opens the camera to read an IMEI or serial barcode, or a label's QR code. */
export function DeviceScanButton(props: ScanButtonProps<ScannedDeviceCode>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScanButton
      hint={t('scanner.deviceHint')}
      invalidCodeMessage={t('scanner.notDeviceCode')}
      parseCode={parseScannedCode}
      {...props}
    />
  );
}
