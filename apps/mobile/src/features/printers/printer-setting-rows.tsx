import { LABEL_SIZE_NAMES, LABEL_SIZES } from '@phone-shop/labels';
import { router } from 'expo-router';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, MenuSheet } from '../../ui';
import { usePrinterSettings } from './printer-settings';

export function openPrinters(): void {
  router.navigate('/printers');
}

export function PrinterRow(): ReactNode {
  const { t } = useTranslation();
  const { printer } = usePrinterSettings();
  return (
    <DetailRow
      label={t('printers.printer')}
      value={printer?.name ?? t('common.choose')}
      valueColor={printer ? 'text' : 'accent'}
      hasChevron
      onPress={openPrinters}
    />
  );
}

export function LabelSizeRow(): ReactNode {
  const { t } = useTranslation();
  const { labelSize, updateSettings } = usePrinterSettings();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = LABEL_SIZE_NAMES.map((size) => ({
    label: t('printers.dimensions', LABEL_SIZES[size]),
    icon: TagIcon,
    isSelected: size === labelSize,
    onSelect: () => updateSettings({ labelSize: size }),
  }));

  return (
    <>
      <DetailRow
        label={t('printers.labelSize')}
        value={t('printers.dimensions', LABEL_SIZES[labelSize])}
        hasChevron
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('printers.labelSize')}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
