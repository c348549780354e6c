import type { DemoStore } from './demo-store';

const UNREAD_COUNT = 3;

/** Marks the notifications that the seeded history caused as read, except the newest ones. */
export async function markOldNotificationsRead({ owner }: DemoStore): Promise<void> {
  const notifications = await owner.api.notifications.list.query();
  const notificationIds = notifications.slice(UNREAD_COUNT).map(({ id }) => id);
  await owner.api.notifications.markRead.mutate({ notificationIds });
}
