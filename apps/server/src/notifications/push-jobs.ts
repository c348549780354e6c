import { enqueueJob, type Job } from '../jobs/job';
import type { ServerContext } from '../server-context';
import { listNotifications } from './list-notifications';
import { createPushContent } from './push-content';
import type { PushMessage } from './push-sender';

const MAX_RETRY_COUNT = 4;

/** Identifies the notifications that one store transaction wrote. */
interface NotificationBatch {
  storeId: string;
  storeVersion: number;
}

interface PushDelivery extends NotificationBatch {
  sessionId: string;
  retryCount: number;
}

/** Returns null if the session has ended, or the batch is already read or no longer visible. */
async function loadPushMessage(
  { database, clock }: ServerContext,
  delivery: PushDelivery,
): Promise<PushMessage | null> {
  const installation = await database
    .selectFrom('pushToken')
    .innerJoin('session', 'session.id', 'pushToken.sessionId')
    .selectAll('pushToken')
    .where('session.id', '=', delivery.sessionId)
    .where('session.expiresAt', '>', clock.getNow().toISOString())
    .executeTakeFirst();
  if (!installation) {
    return null;
  }

  const { userId, platform, token, language } = installation;
  const notifications = await listNotifications(database, userId);
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const batch = unreadNotifications.filter(
    ({ storeId, storeVersion }) =>
      storeId === delivery.storeId && storeVersion === delivery.storeVersion,
  );
  const content = createPushContent(batch, language);
  return content && { ...content, platform, token, badgeCount: unreadNotifications.length };
}

export const sendPushJob: Job<PushDelivery> = {
  name: 'sendPush',

  async runJob(server, delivery) {
    const { database, logger, pushSender } = server;
    const message = await loadPushMessage(server, delivery);
    if (!message || !pushSender) {
      return;
    }
    const result = await pushSender.sendPush(message);
    if (result.status === 'sent') {
      return;
    }

    logger.warn({ ...delivery, ...result, platform: message.platform }, 'Push delivery failed');
    const { retryCount } = delivery;
    if (result.status === 'unregistered') {
      await database.deleteFrom('pushToken').where('token', '=', message.token).execute();
    } else if (result.status === 'unavailable' && retryCount < MAX_RETRY_COUNT) {
      const delayMs = result.retryAfterMs * 2 ** retryCount;
      await enqueueJob(database, sendPushJob, { ...delivery, retryCount: retryCount + 1 }, delayMs);
    }
  },
};

/** Enqueues one job per installation, so that a retry never repeats another phone's push. */
export const schedulePushesJob: Job<NotificationBatch> = {
  name: 'schedulePushes',

  runJob({ database }, batch) {
    return database.transaction().execute(async (transaction) => {
      const installations = await transaction
        .selectFrom('notification')
        .innerJoin('pushToken', 'pushToken.userId', 'notification.userId')
        .select('sessionId')
        .distinct()
        .where('storeId', '=', batch.storeId)
        .where('storeVersion', '=', batch.storeVersion)
        .execute();
      for (const { sessionId } of installations) {
        await enqueueJob(transaction, sendPushJob, { ...batch, sessionId, retryCount: 0 });
      }
    });
  },
};
