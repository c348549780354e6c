import type { Permission } from '@phone-shop/domain';
import { addMember } from '../../dev/demo/add-member';
import type { ApiMember } from '../../dev/demo/store-client';
import { createEmail, signInUser, type ServerAddress } from './api-users';

/** Adds a new user to the owner's store as staff with exactly `permissions`. */
export async function addStaff(
  server: ServerAddress,
  owner: ApiMember,
  permissions: Permission[] = [],
) {
  return addMember(owner, await signInUser(server), { role: 'staff', permissions });
}

/** Adds a new user to the owner's store as a second owner. */
export async function addOwner(server: ServerAddress, owner: ApiMember) {
  return addMember(owner, await signInUser(server), { role: 'owner', permissions: [] });
}

/** Invites `email` with the default permissions, and returns the ids that name the invitation. */
export async function inviteStaff({ api, storeId }: ApiMember, email = createEmail()) {
  const { membershipId } = await api.memberships.invite.mutate({
    storeId,
    email,
    role: 'staff',
    permissions: ['manageCounts'],
  });
  return { storeId, membershipId };
}
