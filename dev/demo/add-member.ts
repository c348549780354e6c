import type { MemberAccess } from '@phone-shop/domain';
import { createApiMember, type ApiMember, type ApiUser } from './store-client';

/** Invites `user` to the owner's store and accepts the invitation. */
export async function addMember(
  owner: ApiMember,
  user: ApiUser,
  access: MemberAccess,
): Promise<ApiMember & { membershipId: string }> {
  const { membershipId } = await owner.api.memberships.invite.mutate({
    storeId: owner.storeId,
    email: user.email,
    ...access,
  });
  await user.api.memberships.accept.mutate({ membershipId });
  return { ...createApiMember(user, owner.storeId), membershipId };
}
