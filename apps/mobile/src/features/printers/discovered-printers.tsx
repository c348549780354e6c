import CheckIcon from 'lucide-react-native/icons/check';
import PrinterIcon from 'lucide-react-native/icons/printer';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices, type DiscoveredPrinter } from '../../services';
import { useIsAppActive } from '../../state/use-is-app-active';
import { EmptyState, Icon, IconCircle, ListRow, RowGroup, useTheme } from '../../ui';
import { formatAddress } from './printer-address';
import { usePrinterSettings } from './printer-settings';
import { usePrinterDiscovery } from './use-printer-discovery';

interface DiscoveredPrintersProps {
  onSelect: (printer: DiscoveredPrinter) => void;
}

function SearchingRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      aria-live="polite"
      leading={<ActivityIndicator color={colors.accent} style={styles.spinner} />}
      title={t('printers.searchingTitle')}
      subtitle={t('printers.searchingMessage')}
    />
  );
}

function DiscoveredPrinterRow({
  printer,
  onSelect,
}: DiscoveredPrintersProps & { printer: DiscoveredPrinter }): ReactNode {
  const savedPrinter = usePrinterSettings().printer;
  const isSaved = savedPrinter?.host === printer.host && savedPrinter.port === printer.port;
  return (
    <ListRow
      aria-selected={isSaved}
      leading={<IconCircle icon={PrinterIcon} />}
      title={printer.name}
      subtitle={formatAddress(printer)}
      trailing={isSaved && <Icon icon={CheckIcon} color="accent" />}
      hasChevron={!isSaved}
      onPress={() => onSelect(isSaved ? savedPrinter : printer)}
    />
  );
}

function DiscoveryResults({
  onSelect,
  onRetry,
}: DiscoveredPrintersProps & { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { printers, isSearching, isDenied } = usePrinterDiscovery();
  const retryAction = { label: t('printers.searchAgain'), onPress: onRetry };

  if (isDenied) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        tone="warning"
        title={t('printers.deniedTitle')}
        message={t('printers.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
        secondaryAction={retryAction}
      />
    );
  }
  if (!isSearching && printers.length === 0) {
    return (
      <EmptyState
        icon={SearchXIcon}
        tone="neutral"
        title={t('printers.noneFoundTitle')}
        message={t('printers.noneFoundMessage')}
        action={{ ...retryAction, variant: 'secondary' }}
      />
    );
  }
  return (
    <>
      {printers.map((printer) => (
        <DiscoveredPrinterRow key={printer.name} printer={printer} onSelect={onSelect} />
      ))}
      {isSearching && <SearchingRow />}
    </>
  );
}

/** Searches again on return from the background, where the user may have granted access. */
export function DiscoveredPrinters({ onSelect }: DiscoveredPrintersProps): ReactNode {
  const isAppActive = useIsAppActive();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <RowGroup>
      {isAppActive && (
        <DiscoveryResults
          key={retryCount}
          onSelect={onSelect}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 40 },
});
