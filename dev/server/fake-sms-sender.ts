import type { SmsSender } from '@phone-shop/server';
import type { Logger } from 'pino';
import type { Inbox } from './inbox';

export function createFakeSmsSender(_inbox: Inbox, _logger: Logger): SmsSender {
  return {};
}
