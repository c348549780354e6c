import { array, object, string } from 'yup';
import { DomainError } from '../errors';

export const PERMISSIONS = [
  'viewFinance',
  'editPrices',
  'deleteRecords',
  'manageCounts',
  'viewIdDocuments',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const DEFAULT_STAFF_PERMISSIONS: Permission[] = ['manageCounts'];

export const ROLES = ['owner', 'staff'] as const;
export type Role = (typeof ROLES)[number];

/** What an operation requires: any active membership, one permission, or the owner role. */
export type RequiredPermission = 'member' | Permission | 'owner';

export interface MemberAccess {
  role: Role;
  permissions: Permission[];
}

export const memberAccessSchema = object({
  role: string().oneOf(ROLES).required(),
  permissions: array(string().oneOf(PERMISSIONS).required()).max(PERMISSIONS.length).required(),
});

export interface Membership extends MemberAccess {
  userId: string;
}

/** Removes duplicate permissions. An owner has no list, because the role allows everything. */
export function normalizeMemberAccess({ role, permissions }: MemberAccess): MemberAccess {
  if (role === 'owner') {
    return { role, permissions: [] };
  }
  return { role, permissions: PERMISSIONS.filter((name) => permissions.includes(name)) };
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
