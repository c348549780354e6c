import { normalizeSku, skuSchema } from '@phone-shop/domain';
import ScanBarcodeIcon from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../ui';
import { ScannerSheet } from '../scanner/scanner-sheet';

function parseSku(text: string): string | null {
  return skuSchema.isValidSync(text) ? normalizeSku(text) : null;
}

interface ProductScanButtonProps {
  variant: 'subtle' | 'accent';
  onScan: (sku: string) => void;
}

export function ProductScanButton({ variant, onScan }: ProductScanButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const title = t('scanner.scanBarcode');

  function startScanning(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  return (
    <>
      <IconButton icon={ScanBarcodeIcon} variant={variant} label={title} onPress={startScanning} />
      {isScanning && (
        <ScannerSheet
          codeKind="product"
          title={title}
          hint={t('accessories.scanHint')}
          invalidCodeMessage={t('accessories.notProductCode')}
          parseCode={parseSku}
          onScan={onScan}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
