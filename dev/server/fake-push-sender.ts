import type { PushSender } from '@phone-shop/server';
import type { Logger } from 'pino';
import type { Inbox } from './inbox';

export function createFakePushSender(_inbox: Inbox, _logger: Logger): PushSender {
  return { close: async () => undefined };
}
