import { DomainError } from '../errors';

export const PERMISSIONS = [
  'viewFinance',
  'editPrices',
  'deleteRecords',
  'manageCounts',
  'viewIdDocuments',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ROLES = ['owner', 'staff'] as const;
export type Role = (typeof ROLES)[number];

/** What an operation requires: any active membership, one permission, or the owner role. */
export type RequiredPermission = 'member' | Permission | 'owner';

export interface Membership {
  userId: string;
  role: Role;
  permissions: Permission[];
}

export function hasPermission(membership: Membership, permission: RequiredPermission): boolean {
  if (permission === 'member' || membership.role === 'owner') {
    return true;
  }
  return permission !== 'owner' && membership.permissions.includes(permission);
}

export function assertPermission(membership: Membership, permission: RequiredPermission): void {
  if (!hasPermission(membership, permission)) {
    throw new DomainError(
      'FORBIDDEN',
      `userId=${membership.userId} lacks permission=${permission}`,
    );
  }
}
