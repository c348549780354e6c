import PrinterIcon from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../feedback';
import { Button } from '../../ui';
import { PrintFailureNotice } from '../printers/print-failure-notice';
import { openPrinters } from '../printers/printer-setting-rows';
import { usePrinterSettings, type Printer } from '../printers/printer-settings';
import type { PrintFailure } from '../printers/use-print-job';

interface PrintButtonProps {
  label: string;
  failure: PrintFailure | null;
  isDisabled?: boolean;
  onPrint: (printer: Printer) => Promise<unknown>;
}

/** Prints on the saved printer, or opens Printers if there is none. */
export function PrintButton({ failure, onPrint, ...buttonProps }: PrintButtonProps): ReactNode {
  const { t } = useTranslation();
  const { printer } = usePrinterSettings();
  const runAction = useRunAction();
  if (!printer) {
    return <Button icon={PrinterIcon} label={t('printers.choose')} onPress={openPrinters} />;
  }
  return (
    <>
      {failure && <PrintFailureNotice failure={failure} />}
      <Button
        icon={PrinterIcon}
        onPress={() => runAction(() => onPrint(printer))}
        {...buttonProps}
      />
    </>
  );
}
