import type { DeviceRow } from '@phone-shop/domain';
import type { ReactNode } from 'react';

export function LabelActionTiles(_props: { device: DeviceRow }): ReactNode {
  return null;
}
