import type { Account } from '@phone-shop/domain';
import type { Session } from '../auth/session-loader';
import { renewSession } from '../auth/sessions';
import { listInvitations } from '../memberships/received-invitations';
import type { ServerContext } from '../server-context';

export async function getAccount(server: ServerContext, session: Session): Promise<Account> {
  // The version is read first, so a concurrent change makes the phone fetch the account again.
  const { version, ...user } = await server.database
    .selectFrom('user')
    .select(['id', 'email', 'name', 'language', 'themePreference', 'version'])
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  const stores = await server.database
    .selectFrom('membership')
    .innerJoin('store', 'store.id', 'membership.storeId')
    .select(['store.id', 'name', 'phone', 'city', 'taxNumber', 'role'])
    .where('userId', '=', session.userId)
    .where('status', '=', 'active')
    .orderBy('store.createdAt')
    .orderBy('store.id')
    .execute();

  return {
    version,
    user,
    stores,
    invitations: await listInvitations(server.database, session.email),
    sessionExpiresAt: await renewSession(server, session),
    publicUrl: server.config.publicUrl,
    isSmsConfigured: server.smsSender !== null,
    isPushConfigured: server.pushSender !== null,
  };
}
