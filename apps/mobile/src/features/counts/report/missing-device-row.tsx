import { getDeviceName, type ReportRow } from '@phone-shop/domain';
import { router } from 'expo-router';
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import PackageXIcon from 'lucide-react-native/icons/package-x';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../../data';
import {
  Column,
  createStyles,
  DIVIDER_WIDTH,
  IconButton,
  MenuSheet,
  Row,
  spacing,
  type MenuItem,
} from '../../../ui';
import { openDevice } from '../../devices/device-row';
import { SectionRow } from './section-row';

/** A not-counted row, with a menu if the member can write the device off. */
export function MissingDeviceRow({ row }: { row: ReportRow }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const canWriteOff = useHasPermission('deleteRecords');
  // The list recycles rows, so the state names its device.
  const [menuDeviceId, setMenuDeviceId] = useState<string | null>(null);
  const { device } = row;
  const sectionRow = <SectionRow row={row} section="not_counted" onOpenDevice={openDevice} />;
  if (!canWriteOff || device?.status !== 'in_stock' || device.deletedAt !== null) {
    return sectionRow;
  }

  const name = getDeviceName(device);
  const menuItems: MenuItem[] = [
    { label: t('counts.openDevice'), icon: SmartphoneIcon, onSelect: () => openDevice(device.id) },
    {
      label: t('counts.writeOff'),
      description: t('counts.writeOffDescription'),
      icon: PackageXIcon,
      isDestructive: true,
      onSelect: () => router.navigate(`/devices/${device.id}/write-off`),
    },
  ];
  return (
    <Row align="stretch">
      <Column isFlexible>{sectionRow}</Column>
      <Column justify="center" style={styles.menuButton}>
        <IconButton
          icon={EllipsisVerticalIcon}
          variant="muted"
          label={t('counts.deviceActions', { name })}
          onPress={() => setMenuDeviceId(device.id)}
        />
      </Column>
      {menuDeviceId === device.id && (
        <MenuSheet title={name} items={menuItems} onClose={() => setMenuDeviceId(null)} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  menuButton: {
    marginLeft: -spacing.lg - spacing.xs,
    marginRight: -spacing.xs,
    borderTopWidth: DIVIDER_WIDTH,
    borderTopColor: colors.border,
  },
}));
