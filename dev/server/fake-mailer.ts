import type { Mailer } from '@phone-shop/server';
import type { Logger } from 'pino';
import type { Inbox } from './inbox';

export function createFakeMailer(inbox: Inbox, logger: Logger): Mailer {
  return {
    sendMail({ recipient, subject, text }) {
      inbox.unshift({ channel: 'mail', recipient, title: subject, text });
      logger.info(`Mail to ${recipient}: ${subject}`);
      return Promise.resolve();
    },
  };
}
