import { getBusinessDate, type ReportRow, type ReportSection } from '@phone-shop/domain';
import { t } from 'i18next';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Formatter } from '../../../i18n';
import { Badge, Column, DeviceIllustration, EmptyState, IconCircle, ListRow } from '../../../ui';
import { formatDeviceSubtitle } from '../../devices/device-text';

/** Names what has happened to the device, or else when it was last scanned. */
function formatCaption(
  { device, scannedAt }: ReportRow,
  section: ReportSection,
  formatter: Formatter,
): string {
  if (device?.deletedAt) {
    return t('common.deleted');
  }
  if (device && (device.status !== 'in_stock' || section === 'sold_found')) {
    return t(`devices.statuses.${device.status}`);
  }
  if (scannedAt === null) {
    return t('counts.neverCounted');
  }
  return section === 'not_counted'
    ? t('counts.lastSeen', { date: formatter.formatDate(getBusinessDate(scannedAt), 'D MMM') })
    : formatter.formatTime(scannedAt);
}

function DuplicateBadge({ duplicateCount }: { duplicateCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="img" aria-label={t('counts.duplicates', { count: duplicateCount })}>
      <Badge tone="caution" label={`×${duplicateCount + 1}`} />
    </Column>
  );
}

interface SectionRowProps {
  row: ReportRow;
  section: ReportSection;
  onOpenDevice?: (deviceId: string) => void;
}

export function SectionRow({ row, section, onOpenDevice }: SectionRowProps): ReactNode {
  const formatter = useFormat();
  const { device, listPriceKurus, duplicateCount } = row;
  const commonProps = {
    caption: formatCaption(row, section, formatter),
    trailing: duplicateCount > 0 && <DuplicateBadge duplicateCount={duplicateCount} />,
  };

  if (!device) {
    return (
      <ListRow
        leading={<IconCircle icon={QrCodeIcon} tone="danger" />}
        title={row.code ?? ''}
        {...commonProps}
      />
    );
  }
  const canOpen = onOpenDevice && device.deletedAt === null;
  return (
    <ListRow
      leading={<DeviceIllustration type={device.type} colour={device.colour} />}
      title={device.modelText}
      subtitle={formatDeviceSubtitle(device)}
      value={listPriceKurus === null ? null : formatter.formatMoney(listPriceKurus)}
      onPress={canOpen ? () => onOpenDevice(device.id) : undefined}
      {...commonProps}
    />
  );
}

export function EmptySectionState({ section }: { section: ReportSection }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={section === 'counted' ? ScanLineIcon : CircleCheckIcon}
      tone={section === 'counted' ? 'neutral' : 'success'}
      title={t(`counts.emptyTitles.${section}`)}
      message={t(`counts.emptyMessages.${section}`)}
    />
  );
}
