import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Opens a real SMTP server on loopback, and returns the variables that point a mailer at it. */
export async function openSmtpServer() {
  const mails: ParsedMail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const { port } = server.server.address() as AddressInfo;
  return {
    mails,
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(port),
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'shop@example.com',
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

/** Opens an SMTP server for one test. */
export async function startSmtpServer() {
  const server = await openSmtpServer();
  onTestFinished(server.close);
  return server;
}
