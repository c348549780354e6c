import type { RegistryStatus } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import type { ModelChoice } from '../catalog/model-field';

export function RegistryCheckButton(_props: {
  imei: string | null;
  onResult: (result: RegistryResult) => void;
}): ReactNode {
  return null;
}

export interface RegistryResult {
  registryStatus: RegistryStatus;
  registryModelText: string | null;
  model: ModelChoice | null;
}
