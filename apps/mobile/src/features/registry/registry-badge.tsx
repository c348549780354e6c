import type { RegistryStatus } from '@phone-shop/domain';
import type { ReactNode } from 'react';

export function RegistryBadge(_props: { status: RegistryStatus }): ReactNode {
  return null;
}
