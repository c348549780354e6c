import type { DeviceStatus } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../ui';

const STATUS_TONES: Record<DeviceStatus, Tone> = {
  in_stock: 'success',
  sold: 'neutral',
  transferred: 'neutral',
  written_off: 'warning',
};

export function DeviceStatusBadge({ status }: { status: DeviceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`devices.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
