import type { RegistryStatus } from '@phone-shop/domain';

export function useConfirmRegistryRisk(): (status: RegistryStatus) => Promise<boolean> {
  return () => Promise.resolve(true);
}
