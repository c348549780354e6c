import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PageItem } from '../../data';
import { useFormat } from '../../i18n';
import { createStyles, DeviceIllustration, Icon, ListRow, radii, Row } from '../../ui';
import { formatDeviceSubtitle } from '../devices/device-text';

const CHECKBOX_SIZE = 24;

interface SelectableDeviceRowProps {
  device: PageItem<'devices.list'>;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: (deviceId: string) => void;
}

export function SelectableDeviceRow({
  device,
  isSelected,
  isDisabled,
  onToggle,
}: SelectableDeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const styles = useStyles();
  const { listPriceKurus } = device;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      aria-disabled={isDisabled}
      leading={
        <Row gap="md">
          <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
            {isSelected && <Icon icon={CheckIcon} size={16} color="onAccent" />}
          </View>
          <DeviceIllustration type={device.type} colour={device.colour} />
        </Row>
      }
      title={device.modelText}
      subtitle={formatDeviceSubtitle(device)}
      value={listPriceKurus === null ? null : formatMoney(listPriceKurus)}
      caption={listPriceKurus === null ? t('labels.noPrice') : null}
      captionColor="caution"
      onPress={isDisabled ? undefined : () => onToggle(device.id)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selectedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
