import type { Language } from '@phone-shop/domain';
import type { ListedNotification } from './list-notifications';
import { MESSAGES } from './messages';
import type { PushMessage } from './push-sender';

const MAX_SUMMARY_TITLE_COUNT = 3;

type PushContent = Pick<PushMessage, 'title' | 'body' | 'data'>;

/** Describes one store's `notifications` in a single push. Returns null if there are none. */
export function createPushContent(
  notifications: ListedNotification[],
  language: Language,
): PushContent | null {
  const [newest] = notifications;
  if (!newest) {
    return null;
  }
  const { id, kind, storeId, storeName, targetType, targetId } = newest;

  if (notifications.length > 1) {
    const titles = notifications
      .slice(0, MAX_SUMMARY_TITLE_COUNT)
      .map(({ text }) => text[language].title);
    return {
      title: `${MESSAGES[language].formatSummary(notifications.length)} · ${storeName}`,
      body: titles.join('\n'),
      data: { storeId, targetType: 'notification_list', targetId: storeId },
    };
  }

  const { title, body } = newest.text[language];
  return {
    title,
    // An invitation's body already names the store.
    body: kind === 'invitation_sent' ? body : `${body}\n${storeName}`,
    data: { notificationId: id, storeId, targetType, targetId },
  };
}
