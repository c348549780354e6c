import type { DeviceRow } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { DeviceIllustration, type ColorName } from '../../ui';

export function DeviceThumbnail({
  device,
  ...props
}: {
  device: Pick<DeviceRow, 'id' | 'type' | 'colour'>;
  size?: number;
  background?: ColorName;
}): ReactNode {
  return <DeviceIllustration type={device.type} colour={device.colour} {...props} />;
}
