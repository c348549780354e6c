import type { Logger } from 'pino';
import type { FileStorage } from './documents/file-storage';
import type { PushSender } from './notifications/push-sender';
import type { SmsSender } from './sms-confirmations/sms-sender';

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

/** Everything outside the process, except PostgreSQL. An entry point passes it in. */
export interface ServerServices {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  fileStorage: FileStorage;
  /** Null if it is not configured. */
  pushSender: PushSender | null;
  /** Null if it is not configured. */
  smsSender: SmsSender | null;
}
