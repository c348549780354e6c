import type { Logger } from 'pino';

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
}
