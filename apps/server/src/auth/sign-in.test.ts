import { createApiClient } from '@phone-shop/mobile/api';
import { createEmail, readLatestCode, signInUser } from '@phone-shop/test/api-users';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

async function requestCode() {
  const server = await createTestServer();
  const { auth } = createApiClient(server, null);
  const email = createEmail();
  await auth.requestCode.mutate({ email });
  return { server, auth, email, code: await readLatestCode(server, email) };
}

it('accepts the code for the address in any letter case', async () => {
  const { auth, email, code } = await requestCode();

  expect(await auth.verifyCode.mutate({ email: email.toUpperCase(), code })).toHaveProperty(
    'token',
  );
});

it('accepts a code only once', async () => {
  const { auth, email, code } = await requestCode();
  await auth.verifyCode.mutate({ email, code });

  await expect(auth.verifyCode.mutate({ email, code })).rejects.toMatchObject({
    data: { code: 'CODE_EXPIRED' },
  });
});

it('refuses a code after 10 minutes', async () => {
  const { server, auth, email, code } = await requestCode();

  server.clock.advanceTime(10 * 60_000);

  await expect(auth.verifyCode.mutate({ email, code })).rejects.toMatchObject({
    data: { code: 'CODE_EXPIRED' },
  });
});

it('refuses the correct code after five concurrent wrong attempts', async () => {
  const { auth, email, code } = await requestCode();
  const wrongCode = String(999_999 - Number(code)).padStart(6, '0');

  await Promise.allSettled(
    Array.from({ length: 5 }, () => auth.verifyCode.mutate({ email, code: wrongCode })),
  );

  await expect(auth.verifyCode.mutate({ email, code })).rejects.toMatchObject({
    data: { code: 'CODE_ATTEMPTS_EXCEEDED' },
  });
});

it('refuses a resend within 60 seconds', async () => {
  const { auth, email } = await requestCode();

  await expect(auth.requestCode.mutate({ email })).rejects.toMatchObject({
    data: { code: 'RESEND_TOO_SOON' },
  });
});

it('refuses a session after sign-out', async () => {
  const { api } = await signInUser(await createTestServer());

  await api.auth.signOut.mutate();

  await expect(api.account.get.query()).rejects.toMatchObject({
    data: { code: 'UNAUTHORIZED', httpStatus: 401 },
  });
});

it('refuses a session that was unused for 60 days', async () => {
  const server = await createTestServer();
  const { api } = await signInUser(server);

  server.clock.advanceTime(60 * 24 * 60 * 60_000);

  await expect(api.account.get.query()).rejects.toMatchObject({ data: { code: 'UNAUTHORIZED' } });
});
