import type { SmsSender } from '@phone-shop/server';
import type { Logger } from 'pino';
import type { Inbox } from './inbox';

/** Sending to this number fails, so that the failure states can be tried. */
export const UNREACHABLE_PHONE_NUMBER = '+905000000000';

export function createFakeSmsSender(inbox: Inbox, logger: Logger): SmsSender {
  return {
    sendSms({ sender, recipient, content }) {
      if (recipient === UNREACHABLE_PHONE_NUMBER) {
        return Promise.reject(new Error(`recipient=${recipient} is unreachable`));
      }
      inbox.unshift({ channel: 'sms', recipient, title: sender, text: content });
      logger.info(`SMS to ${recipient}: ${content}`);
      return Promise.resolve();
    },
  };
}
