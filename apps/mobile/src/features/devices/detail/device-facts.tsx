import { formatImei, type DeviceRow, type PlainDate } from '@phone-shop/domain';
import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../feedback';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import { useToday } from '../../../state/use-today';
import { DetailRow, Icon, RowGroup } from '../../../ui';
import { RegistryRow } from '../../registry/registry-row';
import { SmsStatusRow } from '../../sms/sms-status-row';
import { countDaysInStock } from '../device-text';

function IdentifierRow({
  field,
  identifier,
}: {
  field: 'imei' | 'imei2' | 'serial';
  identifier: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const runAction = useRunAction();
  if (identifier === null) {
    return null;
  }
  return (
    <DetailRow
      label={t(`devices.fields.${field}`)}
      value={field === 'serial' ? identifier : formatImei(identifier)}
      trailing={<Icon icon={CopyIcon} size={16} color="textMuted" />}
      accessibilityHint={t('common.copy')}
      onPress={() =>
        void runAction(() => clipboard.writeText(identifier), {
          successMessage: t('common.copied'),
        })
      }
    />
  );
}

function WarrantyRow({
  warrantyEnd,
  today,
}: {
  warrantyEnd: PlainDate | null;
  today: PlainDate;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (warrantyEnd === null) {
    return <DetailRow label={t('devices.warranty')} value={t('devices.noWarranty')} />;
  }
  const key = warrantyEnd < today ? 'devices.warrantyEnded' : 'devices.warrantyUntil';
  return (
    <DetailRow label={t('devices.warranty')} value={t(key, { date: formatDate(warrantyEnd) })} />
  );
}

export function DeviceFacts({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RowGroup>
      <IdentifierRow field="imei" identifier={device.imei} />
      <IdentifierRow field="imei2" identifier={device.imei2} />
      <IdentifierRow field="serial" identifier={device.serial} />
      <RegistryRow device={device} />
      <SmsStatusRow purchaseId={device.purchaseId} />
      <WarrantyRow warrantyEnd={device.warrantyEnd} today={today} />
      {device.batteryHealthPercent !== null && (
        <DetailRow
          label={t('devices.fields.batteryHealthPercent')}
          value={t('common.percent', { value: device.batteryHealthPercent })}
        />
      )}
      {device.replacedParts !== null && (
        <DetailRow label={t('devices.fields.replacedParts')} value={device.replacedParts} />
      )}
      <DetailRow
        label={t('devices.timeInStock')}
        value={t('common.days', { count: countDaysInStock(device, today) })}
      />
    </RowGroup>
  );
}
