import {
  Notification,
  Provider,
  type ProviderOptions,
  type ResponseFailure,
} from '@parse/node-apn';
import type { PushMessage, PushResult, PushSender } from '../../notifications/push-sender';

const RETRY_DELAY_MS = 60_000;
const SERVER_ERROR_RETRY_DELAY_MS = 15 * 60_000;

export interface ApnsOptions extends ProviderOptions {
  bundleId: string;
}

function createNotification(bundleId: string, message: PushMessage): Notification {
  const notification = new Notification();
  notification.topic = bundleId;
  notification.pushType = 'alert';
  notification.alert = { title: message.title, body: message.body };
  notification.sound = 'default';
  notification.badge = message.badgeCount;
  notification.threadId = message.data.storeId;
  // expo-notifications passes only the top-level `body` key to the app.
  notification.payload = { body: message.data };
  return notification;
}

function classifyFailure({ status, response, error }: ResponseFailure): PushResult {
  const reason = response?.reason ?? error?.message ?? `status=${status}`;
  if (status === 410) {
    return { status: 'unregistered', reason };
  }
  // A connection error or a timeout has no HTTP status.
  if (typeof status !== 'number' || status === 429) {
    return { status: 'unavailable', reason, retryAfterMs: RETRY_DELAY_MS };
  }
  if (status >= 500) {
    return { status: 'unavailable', reason, retryAfterMs: SERVER_ERROR_RETRY_DELAY_MS };
  }
  return { status: 'rejected', reason };
}

/** node-apn keeps the HTTP/2 connection open, and renews the provider token when it expires. */
export function createApnsSender({ bundleId, ...providerOptions }: ApnsOptions): PushSender {
  // One immediate retry follows ExpiredProviderToken. The job queue schedules every later one.
  const provider = new Provider({ ...providerOptions, connectionRetryLimit: 1 });
  return {
    async sendPush(message) {
      const { failed } = await provider.send(createNotification(bundleId, message), message.token);
      return failed[0] ? classifyFailure(failed[0]) : { status: 'sent' };
    },
    close: () => provider.shutdown(),
  };
}
