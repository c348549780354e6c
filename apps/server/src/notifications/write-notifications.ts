import { normalizeEmail, type DomainEvent } from '@phone-shop/domain';
import { sql, type Expression } from 'kysely';
import { markAccountsChanged } from '../accounts/account-changes';
import { enqueueUniqueJob } from '../jobs/job';
import type { ServerContext } from '../server-context';
import type { ServerMutationContext } from '../sync/run-store-mutation';
import { schedulePushesJob } from './push-jobs';

interface Recipient {
  userId: string;
  hasPushToken: boolean;
}

function isOwnerTrade(context: ServerMutationContext, event: DomainEvent): boolean {
  const isTrade = event.type === 'device_purchased' || event.type === 'device_sold';
  return isTrade && context.membership.role === 'owner';
}

function selectRecipientIds(
  { transaction, storeId, membership: actor }: ServerMutationContext,
  event: DomainEvent,
): Expression<{ userId: string | null }> {
  const ownerIds = transaction
    .selectFrom('membership')
    .select('userId')
    .where('storeId', '=', storeId)
    .where('status', '=', 'active')
    .where('role', '=', 'owner');
  const userIds = transaction.selectFrom('user').select('id as userId');

  switch (event.type) {
    case 'invitation_sent':
      return userIds.where('email', '=', normalizeEmail(event.inviteEmail));
    case 'mutation_rejected':
      return ownerIds;
    case 'sms_failed':
      return ownerIds.union(userIds.where('id', '=', actor.userId));
    default:
      return ownerIds.where('userId', '!=', actor.userId);
  }
}

/** Groups the rejections of one sync request, and the resends of one invitation. */
function getGroupKey(context: ServerMutationContext, event: DomainEvent): string | null {
  if (event.type === 'mutation_rejected') {
    return `${event.type}:${context.storeId}:${context.version}`;
  }
  return event.type === 'invitation_sent' ? `${event.type}:${event.membershipId}` : null;
}

async function insertNotifications(
  server: ServerContext,
  context: ServerMutationContext,
  event: DomainEvent,
): Promise<Recipient[]> {
  // An offline trade keeps its own time, but its rejection happens when it reaches the server.
  const createdAt =
    event.type === 'mutation_rejected' ? server.clock.getNow().toISOString() : context.occurredAt;

  // A replaced row takes a new id, because a phone may hold the previous id as read.
  const { rows } = await sql<Recipient>`
    insert into notification
      ("userId", "storeId", "storeVersion", "actorId", event, "groupKey", "createdAt")
    select
      "userId", ${context.storeId}, ${context.version}, ${context.membership.userId},
      ${JSON.stringify(event)}, ${getGroupKey(context, event)}, ${createdAt}
    from ${selectRecipientIds(context, event)} as recipient
    on conflict ("userId", "groupKey") where "groupKey" is not null do update set
      id = excluded.id,
      "storeVersion" = excluded."storeVersion",
      "actorId" = excluded."actorId",
      "createdAt" = excluded."createdAt",
      "eventCount" = notification."eventCount" + 1,
      "isRead" = false
    returning
      "userId",
      exists (
        select from "pushToken" where "pushToken"."userId" = notification."userId"
      ) as "hasPushToken"
  `.execute(context.transaction);
  return rows;
}

/**
 * Turns `context.events` into notifications. It runs under the store lock, so it executes at most
 * three statements for an event, and none for an owner's purchase or sale.
 */
export async function writeNotifications(
  server: ServerContext,
  context: ServerMutationContext,
): Promise<void> {
  const recipients: Recipient[] = [];
  for (const event of context.events) {
    if (!isOwnerTrade(context, event)) {
      recipients.push(...(await insertNotifications(server, context, event)));
    }
  }
  if (recipients.length === 0) {
    return;
  }

  const { transaction, storeId, version } = context;
  const userIds = recipients.map(({ userId }) => userId);
  await markAccountsChanged(transaction, userIds);
  if (server.pushSender && recipients.some(({ hasPushToken }) => hasPushToken)) {
    await enqueueUniqueJob(transaction, schedulePushesJob, { storeId, storeVersion: version });
  }
}
