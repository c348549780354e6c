import { createTransport } from 'nodemailer';
import { boolean, number, object, string } from 'yup';
import { parseEnvironment, type Environment } from '../environment';
import type { Mailer } from '../services';

const SMTP_TIMEOUT_MS = 10_000;
const IMPLICIT_TLS_PORT = 465;

const environmentSchema = object({
  SMTP_HOST: string().required(),
  SMTP_PORT: number().integer().positive().default(587),
  SMTP_USER: string(),
  SMTP_PASSWORD: string(),
  SMTP_REQUIRE_TLS: boolean().default(true),
  MAIL_FROM: string().required(),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const variables = parseEnvironment(environmentSchema, environment);
  const transport = createTransport({
    host: variables.SMTP_HOST,
    port: variables.SMTP_PORT,
    secure: variables.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: variables.SMTP_REQUIRE_TLS,
    auth: variables.SMTP_USER
      ? { user: variables.SMTP_USER, pass: variables.SMTP_PASSWORD }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ recipient, subject, text }) {
      await transport.sendMail({
        from: variables.MAIL_FROM,
        to: { name: '', address: recipient },
        subject,
        text,
      });
    },
  };
}
