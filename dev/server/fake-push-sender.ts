import type { PushSender } from '@phone-shop/server';
import type { Logger } from 'pino';
import type { Inbox } from './inbox';

export function createFakePushSender(inbox: Inbox, logger: Logger): PushSender {
  return {
    async sendPush({ token, title, body, data }) {
      const text = `${body}\n${JSON.stringify(data)}`;
      inbox.unshift({ channel: 'push', recipient: token, title, text });
      logger.info({ data }, `Push to ${token}: ${title}`);
      return { status: 'sent' };
    },
    close: async () => undefined,
  };
}
