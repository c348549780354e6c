import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEmail, readLatestCode, signInUser } from '../support/api-users';
import { createIncorrectCode } from '../support/sms-purchases';
import { createTestServer } from '../support/test-server';
import { callEndpoint } from './support/call-endpoint';
import { addForwardedFor } from './support/forwarded-for';

const CODE_LIFETIME_MS = 10 * 60_000;
const HOUR_MS = 60 * 60_000;

async function requestCode(server, email = createEmail()) {
  return (await callEndpoint(server, null, 'auth.requestCode', { email })).outcome;
}

/** Requests codes, enters each incorrectly, and lets it expire. Returns every response. */
async function failSignIns(server, email, { codeCount, attemptCountPerCode }) {
  const responses = [];
  for (let codeIndex = 0; codeIndex < codeCount; codeIndex++) {
    responses.push(await callEndpoint(server, null, 'auth.requestCode', { email }));
    const code = createIncorrectCode(await readLatestCode(server, email));
    for (let attemptIndex = 0; attemptIndex < attemptCountPerCode; attemptIndex++) {
      responses.push(await callEndpoint(server, null, 'auth.verifyCode', { email, code }));
    }
    server.clock.advanceTime(CODE_LIFETIME_MS);
  }
  return responses;
}

describe('per address', () => {
  async function createFailedSignIns(counts) {
    const server = await createTestServer();
    const email = createEmail();
    await failSignIns(server, email, counts);
    return { server, email };
  }

  it('refuses the 11th code of a day', async () => {
    const { server, email } = await createFailedSignIns({ codeCount: 10, attemptCountPerCode: 0 });

    expect(await requestCode(server, email.toUpperCase())).toBe('RATE_LIMITED');
  });

  it('refuses the correct code after 20 incorrect attempts in a day', async () => {
    const { server, email } = await createFailedSignIns({ codeCount: 4, attemptCountPerCode: 5 });

    await expect(signInUser(server, email)).rejects.toMatchObject({
      data: { code: 'RATE_LIMITED' },
    });
  });

  it('resets after 24 hours', async () => {
    const { server, email } = await createFailedSignIns({ codeCount: 4, attemptCountPerCode: 5 });

    server.clock.advanceTime(24 * HOUR_MS);

    expect(await signInUser(server, email)).toHaveProperty('token');
  });

  it('resets at a successful sign-in', async () => {
    const { server, email } = await createFailedSignIns({ codeCount: 9, attemptCountPerCode: 0 });

    await signInUser(server, email);

    expect(await requestCode(server, email)).toBe('OK');
  });

  it('responds identically for an address with an account and one without', async () => {
    const server = await createTestServer();
    const { email } = await signInUser(server);
    const counts = { codeCount: 11, attemptCountPerCode: 3 };

    expect(await failSignIns(server, email, counts)).toEqual(
      await failSignIns(server, createEmail(), counts),
    );
  });
});

describe('per client', () => {
  // The secret keys the counters, so a new one isolates this server from earlier tests.
  function createLimitedServer(trustedProxyCount) {
    const environment = {
      APP_SECRET: randomUUID(),
      MAX_SIGN_IN_REQUESTS_PER_HOUR: '1',
      TRUSTED_PROXY_COUNT: String(trustedProxyCount),
    };
    return createTestServer({ environment });
  }

  it.each([
    ['ignores X-Forwarded-For without a proxy', 0, '192.0.2.1', '192.0.2.2', 'RATE_LIMITED'],
    ['separates the clients of a proxy', 1, '192.0.2.1', '192.0.2.2', 'OK'],
    [
      'ignores an entry that the client added',
      1,
      '192.0.2.1',
      '192.0.2.2, 192.0.2.1',
      'RATE_LIMITED',
    ],
    ['counts an IPv6 /64 as one client', 1, '2001:db8::1', '2001:db8::2', 'RATE_LIMITED'],
  ])('%s', async (_title, proxyCount, firstHeader, secondHeader, expectedOutcome) => {
    const server = await createLimitedServer(proxyCount);
    await requestCode(addForwardedFor(server, firstHeader));

    expect(await requestCode(addForwardedFor(server, secondHeader))).toBe(expectedOutcome);
  });

  it('resets after an hour', async () => {
    const server = await createLimitedServer(0);
    await requestCode(server);

    server.clock.advanceTime(HOUR_MS);

    expect(await requestCode(server)).toBe('OK');
  });
});
