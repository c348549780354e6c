import ScanBarcodeIcon from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../ui';
import { ScannerSheet, type ScannerSheetProps } from './scanner-sheet';

export interface ScanButtonProps<Value> {
  variant: 'subtle' | 'accent';
  onScan: (value: Value) => void;
}

/** Opens the camera to read one code. */
export function ScanButton<Value>({
  variant,
  ...sheetProps
}: ScanButtonProps<Value> & Omit<ScannerSheetProps<Value>, 'title' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('scanner.scanBarcode');

  function openScanner(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={ScanBarcodeIcon} variant={variant} label={title} onPress={openScanner} />
      {isOpen && <ScannerSheet title={title} onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
