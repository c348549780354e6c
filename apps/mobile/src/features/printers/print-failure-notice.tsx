import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services';
import { Notice } from '../../ui';
import { formatAddress } from './printer-address';
import type { PrintFailure } from './use-print-job';

export function PrintFailureNotice({ failure }: { failure: PrintFailure }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { reason, printer, sentCount, totalCount } = failure;
  const reasonText = t(`printers.failures.${reason}`, { address: formatAddress(printer) });
  const message =
    sentCount > 0
      ? `${t('printers.partlySent', { sentCount, totalCount })} ${reasonText}`
      : reasonText;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Notice
      tone="danger"
      icon={CircleAlertIcon}
      message={message}
      onPress={reason === 'denied' ? () => void permissions.openSettings() : undefined}
    />
  );
}
