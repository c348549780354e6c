import { markAccountsChanged } from '../accounts/account-changes';
import type { ServerDatabase } from '../database/tables';

/** Ignores an id that is unknown or belongs to another user. */
export function markNotificationsRead(
  database: ServerDatabase,
  userId: string,
  notificationIds: string[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('notification')
      .set({ isRead: true })
      .where('userId', '=', userId)
      .where('id', '=', (builder) => builder.fn.any(builder.val(notificationIds)))
      .where('isRead', '=', false)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await markAccountsChanged(transaction, [userId]);
    }
  });
}
