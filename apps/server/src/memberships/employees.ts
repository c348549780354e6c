import { DomainError, type Employee } from '@phone-shop/domain';
import { markAccountsChanged } from '../accounts/account-changes';
import type { ServerDatabase } from '../database/tables';
import type { StoreLock } from '../sync/store-lock';
import { listOwnerIds } from './membership-records';

export function listEmployees(database: ServerDatabase, storeId: string): Promise<Employee[]> {
  return database
    .selectFrom('membership')
    .leftJoin('user', (join) =>
      join.onRef('user.id', '=', 'membership.userId').on('membership.status', '=', 'active'),
    )
    .select([
      'membership.id as membershipId',
      'inviteEmail as email',
      'user.name',
      'role',
      'permissions',
      'status',
      'invitedAt',
    ])
    .where('storeId', '=', storeId)
    .where('status', '!=', 'removed')
    .orderBy('role')
    .orderBy('membership.createdAt')
    .$narrowType<{ status: Employee['status'] }>()
    .execute();
}

export async function getEmployeeOrThrow(
  { transaction, storeId }: StoreLock,
  membershipId: string,
): Promise<Employee> {
  const employees = await listEmployees(transaction, storeId);
  const employee = employees.find((candidate) => candidate.membershipId === membershipId);
  if (!employee) {
    throw new DomainError('NOT_FOUND', `membershipId=${membershipId} is not in storeId=${storeId}`);
  }
  return employee;
}

/** Refreshes the owners' employee lists, and the account of `email` if it has one. */
export async function markEmployeeChanged(
  { transaction, storeId }: StoreLock,
  email: string,
): Promise<void> {
  const users = await transaction
    .selectFrom('user')
    .select('id')
    .where('email', '=', email)
    .execute();
  const ownerIds = await listOwnerIds(transaction, storeId);
  await markAccountsChanged(transaction, [...ownerIds, ...users.map(({ id }) => id)]);
}
