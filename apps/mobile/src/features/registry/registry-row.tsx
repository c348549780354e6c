import type { DeviceRow } from '@phone-shop/domain';
import type { ReactNode } from 'react';

export function RegistryRow(_props: { device: DeviceRow }): ReactNode {
  return null;
}
