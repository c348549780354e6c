import { normalizeSku, skuSchema } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanButton, type ScanButtonProps } from '../scanner/scan-button';

function parseSku(text: string): string | null {
  return skuSchema.isValidSync(text) ? normalizeSku(text) : null;
}

export function ProductScanButton(props: ScanButtonProps<string>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScanButton
      codeKind="product"
      hint={t('accessories.scanHint')}
      invalidCodeMessage={t('accessories.notProductCode')}
      parseCode={parseSku}
      {...props}
    />
  );
}
