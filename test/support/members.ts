import type { Permission } from '@phone-shop/domain';
import { writeMemberProfile } from '../../apps/server/src/memberships/membership-records';
import { lockStore } from '../../apps/server/src/sync/store-lock';
import { createApiMember, type ApiMember } from '../../dev/demo/store-client';
import { signInUser } from './api-users';
import type { RunningServer } from './start-server';

/** Adds a new user to the owner's store as staff with exactly `permissions`. */
export async function addStaff(
  server: RunningServer,
  { storeId }: ApiMember,
  permissions: Permission[] = [],
) {
  const user = await signInUser(server);
  const { database } = server.context;
  await database
    .insertInto('membership')
    .values({
      storeId,
      userId: user.userId,
      inviteEmail: user.email,
      role: 'staff',
      permissions,
      status: 'active',
      createdAt: new Date().toISOString(),
    })
    .execute();
  await writeMemberProfile(await lockStore(database, storeId), user.userId);
  return createApiMember(user, storeId);
}
