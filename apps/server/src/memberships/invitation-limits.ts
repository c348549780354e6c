import { DomainError } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { ServerMutationContext } from '../sync/run-store-mutation';

const LIMIT_WINDOW_MS = 24 * 60 * 60_000;
const MAX_MAIL_COUNT_PER_SENDER = 30;
const MAX_MAIL_COUNT_PER_RECIPIENT = 10;

/** Counts one invitation mail against the daily limits, which span all stores. */
export async function consumeInvitationQuota(
  { transaction, membership, occurredAt }: ServerMutationContext,
  recipient: string,
): Promise<void> {
  const senderId = membership.userId;
  const windowStart = new Date(Date.parse(occurredAt) - LIMIT_WINDOW_MS).toISOString();
  // The store lock does not serialize invitations to different stores.
  await sql`select pg_advisory_xact_lock(hashtextextended('invitationMail', 0))`.execute(
    transaction,
  );
  await transaction.deleteFrom('invitationMail').where('sentAt', '<=', windowStart).execute();

  const { senderCount, recipientCount } = await transaction
    .selectFrom('invitationMail')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('senderId', '=', senderId).as('senderCount'),
      fn.countAll<number>().filterWhere('recipient', '=', recipient).as('recipientCount'),
    ])
    .executeTakeFirstOrThrow();
  if (senderCount >= MAX_MAIL_COUNT_PER_SENDER || recipientCount >= MAX_MAIL_COUNT_PER_RECIPIENT) {
    throw new DomainError(
      'RATE_LIMITED',
      `senderId=${senderId} or the recipient has reached the daily invitation limit`,
    );
  }
  await transaction
    .insertInto('invitationMail')
    .values({ senderId, recipient, sentAt: occurredAt })
    .execute();
}
