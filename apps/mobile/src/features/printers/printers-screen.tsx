import { inferPrinterModel } from '@phone-shop/labels';
import PlusIcon from 'lucide-react-native/icons/plus';
import PrinterIcon from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../feedback';
import { joinDetails } from '../../i18n';
import type { DiscoveredPrinter } from '../../services';
import { IconCircle, ListRow, Notice, RowGroup, Screen, ScrollBody, Section } from '../../ui';
import { DiscoveredPrinters } from './discovered-printers';
import { DEFAULT_PORT, formatAddress } from './printer-address';
import { PrinterFormSheet } from './printer-form-sheet';
import { LabelSizeRow } from './printer-setting-rows';
import { usePrinterSettings, type Printer } from './printer-settings';
import { TestPrintButton } from './test-print-button';

function SavedPrinterSection({
  printer,
  onEdit,
}: {
  printer: Printer;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = usePrinterSettings();
  const confirmAction = useConfirm();

  async function removePrinter(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('printers.removeTitle'),
      message: t('printers.removeMessage'),
      confirmLabel: t('printers.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateSettings({ printer: null });
    }
  }

  return (
    <Section
      title={t('printers.savedPrinter')}
      action={{ label: t('printers.remove'), onPress: () => void removePrinter() }}
    >
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={PrinterIcon} tone="accent" />}
          title={printer.name}
          subtitle={joinDetails(
            formatAddress(printer),
            printer.language.toUpperCase(),
            t('printers.dpi', { dpi: printer.dpi }),
          )}
          hasChevron
          onPress={onEdit}
        />
        <LabelSizeRow />
      </RowGroup>
    </Section>
  );
}

export function PrintersScreen(): ReactNode {
  const { t } = useTranslation();
  const { printer } = usePrinterSettings();
  const [editedPrinter, setEditedPrinter] = useState<Printer | null>(null);

  function editPrinter(selectedPrinter: DiscoveredPrinter | Printer): void {
    setEditedPrinter({ ...inferPrinterModel(selectedPrinter.name), ...selectedPrinter });
  }

  return (
    <Screen title={t('printers.title')}>
      <ScrollBody footer={printer && <TestPrintButton printer={printer} />}>
        {printer ? (
          <SavedPrinterSection printer={printer} onEdit={() => editPrinter(printer)} />
        ) : (
          <Notice message={t('printers.compatibility')} />
        )}
        <Section title={t('printers.onNetwork')}>
          <DiscoveredPrinters onSelect={editPrinter} />
          <RowGroup>
            <ListRow
              leading={<IconCircle icon={PlusIcon} tone="accent" />}
              title={t('printers.addManually')}
              subtitle={t('printers.addManuallyHint')}
              hasChevron
              onPress={() => editPrinter({ name: '', host: '', port: DEFAULT_PORT })}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
      {editedPrinter && (
        <PrinterFormSheet printer={editedPrinter} onClose={() => setEditedPrinter(null)} />
      )}
    </Screen>
  );
}
