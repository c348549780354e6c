import { LABEL_SIZES } from '@phone-shop/labels';
import PrinterIcon from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { joinDetails } from '../../i18n';
import { Button } from '../../ui';
import { PrintFailureNotice } from './print-failure-notice';
import { usePrinterSettings, type Printer } from './printer-settings';
import { usePrintJob } from './use-print-job';

const TURKISH_CHARACTERS = 'ÇçĞğİıÖöŞşÜü ₺';

export function TestPrintButton({ printer }: { printer: Printer }): ReactNode {
  const { t } = useTranslation();
  const { publicUrl } = useAccount();
  const { labelSize } = usePrinterSettings();
  const { failure, printLabels } = usePrintJob();
  const content = {
    qrText: publicUrl,
    title: t('printers.testLabel'),
    details: [
      t('printers.dimensions', LABEL_SIZES[labelSize]),
      joinDetails(printer.language.toUpperCase(), t('printers.dpi', { dpi: printer.dpi })),
    ],
    price: null,
    footer: TURKISH_CHARACTERS,
  };

  return (
    <>
      {failure && <PrintFailureNotice failure={failure} />}
      <Button
        icon={PrinterIcon}
        label={t('printers.printTest')}
        onPress={() => printLabels(printer, [content])}
      />
    </>
  );
}
