import type { DemoStore } from './demo-store';

const UNREAD_COUNT = 3;

/** Leaves only the newest of the notifications that the seeded history caused unread. */
export async function seedNotificationState({ server, owner }: DemoStore): Promise<void> {
  // The staff member joins during the seed, which is months after her first backdated sale.
  await server.context.database
    .deleteFrom('notification')
    .where('userId', '=', owner.userId)
    .where('kind', '=', 'invitation_accepted')
    .execute();

  const notifications = await owner.api.notifications.list.query();
  const notificationIds = notifications.slice(UNREAD_COUNT).map(({ id }) => id);
  await owner.api.notifications.markRead.mutate({ notificationIds });
}
