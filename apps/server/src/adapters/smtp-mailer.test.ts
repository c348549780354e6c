import { createApiClient } from '@phone-shop/mobile/api';
import { createEmail } from '@phone-shop/test/api-users';
import { startSmtpServer } from '@phone-shop/test/smtp-server';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

async function createAuthClient(environment) {
  const server = await createTestServer({ services: { mailer: createSmtpMailer(environment) } });
  return createApiClient(server, null).auth;
}

it('delivers a Turkish sign-in mail whose code works', async () => {
  const { mails, environment } = await startSmtpServer();
  const auth = await createAuthClient(environment);
  const email = createEmail();

  await auth.requestCode.mutate({ email, language: 'tr' });

  const [, code] = /^Giriş kodunuz: (\d{6})$/.exec(
    mails.find(({ to }) => to.text === email).subject,
  );
  expect(await auth.verifyCode.mutate({ email, code })).toHaveProperty('token');
});

it('does not send without TLS by default', async () => {
  const { environment } = await startSmtpServer();
  const auth = await createAuthClient({ ...environment, SMTP_REQUIRE_TLS: undefined });

  await expect(auth.requestCode.mutate({ email: createEmail() })).rejects.toMatchObject({
    data: { code: 'MAIL_DELIVERY_FAILED' },
  });
});
