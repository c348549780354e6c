import { REGISTRY_STATUSES, type RegistryStatus } from '../devices/tables';

export type CheckedRegistryStatus = Exclude<RegistryStatus, 'unchecked'>;

export const CHECKED_REGISTRY_STATUSES = REGISTRY_STATUSES.filter(
  (status) => status !== 'unchecked',
);

/** True if the device is, or can be, barred from Turkish mobile networks. */
export function isRegistryRisk(
  status: RegistryStatus,
): status is 'unregistered' | 'cloned' | 'blocked' {
  return status === 'unregistered' || status === 'cloned' || status === 'blocked';
}
