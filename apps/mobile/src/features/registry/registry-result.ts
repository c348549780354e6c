import type { CheckedRegistryStatus, ModelChoice } from '@phone-shop/domain';

export interface RegistryResult {
  registryStatus: CheckedRegistryStatus;
  registryModelText: string | null;
  model: ModelChoice | null;
}
