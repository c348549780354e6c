import type { Session } from '../auth/session-loader';
import type { ServerDatabase } from '../database/tables';
import type { PushTokenRow } from './tables';

export async function unregisterPushToken(
  database: ServerDatabase,
  session: Session,
): Promise<void> {
  await database.deleteFrom('pushToken').where('sessionId', '=', session.id).execute();
}

/** Replaces the session's token. A token that an earlier session registered moves to this one. */
export function registerPushToken(
  database: ServerDatabase,
  session: Session,
  installation: Pick<PushTokenRow, 'token' | 'platform' | 'language'>,
): Promise<void> {
  const row = { ...installation, sessionId: session.id, userId: session.userId };
  return database.transaction().execute(async (transaction) => {
    // The lock serializes concurrent registrations, which would violate the unique "sessionId".
    await transaction
      .selectFrom('session')
      .select('id')
      .where('id', '=', session.id)
      .forNoKeyUpdate()
      .execute();
    await unregisterPushToken(transaction, session);
    await transaction
      .insertInto('pushToken')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}
