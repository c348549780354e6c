import { isProductBarcode, parseDeviceCode, type DeviceCode } from '@phone-shop/domain';
import ScanBarcodeIcon from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../ui';
import { ScannerSheet } from './scanner-sheet';

export type ScannedDeviceCode = DeviceCode & { text: string };

function parseScannedCode(text: string): ScannedDeviceCode | null {
  const code = isProductBarcode(text) ? null : parseDeviceCode(text);
  return code && { ...code, text };
}

interface DeviceScanButtonProps {
  variant: 'subtle' | 'accent';
  onScan: (code: ScannedDeviceCode) => void;
}

/** Opens the camera to read an IMEI or serial barcode, or a label's QR code. */
export function DeviceScanButton({ variant, onScan }: DeviceScanButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon={ScanBarcodeIcon}
        variant={variant}
        label={t('scanner.scanBarcode')}
        onPress={openScanner}
      />
      {isOpen && (
        <ScannerSheet
          title={t('scanner.scanBarcode')}
          hint={t('scanner.deviceHint')}
          invalidCodeMessage={t('scanner.notDeviceCode')}
          parseCode={parseScannedCode}
          onScan={onScan}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
