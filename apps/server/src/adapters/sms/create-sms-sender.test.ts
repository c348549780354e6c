import { startGatewayStub } from '@phone-shop/test/sms-gateway-stub';
import { describe, expect, it } from 'vitest';
import { createSmsSender } from './create-sms-sender';

const MESSAGE = { sender: 'MERKEZ', recipient: '+905000000077', content: '482913 A+B & C' };

async function connectGateway(provider: string, responses: { status: number; body: string }[]) {
  const { environment, requests } = await startGatewayStub(responses);
  const sender = createSmsSender({ ...environment, SMS_PROVIDER: provider });
  return {
    requests,
    sendMessage: (signal = new AbortController().signal) => sender?.sendSms(MESSAGE, signal),
  };
}

it('returns null without SMS_PROVIDER', () => {
  expect(createSmsSender({})).toBeNull();
});

it('rejects an unknown provider', () => {
  expect(() => createSmsSender({ SMS_PROVIDER: 'other' })).toThrow('SMS_PROVIDER must be one of');
});

it('names a missing gateway variable', () => {
  expect(() => createSmsSender({ SMS_PROVIDER: 'kannel' })).toThrow(
    'SMS_GATEWAY_URL is a required field',
  );
});

it.each(['netgsm', 'kannel'])('aborts a request that %s does not answer', async (provider) => {
  const gateway = await connectGateway(provider, []);

  await expect(gateway.sendMessage(AbortSignal.timeout(50))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

describe('Kannel', () => {
  it('sends the credentials and the message as query parameters', async () => {
    const gateway = await connectGateway('kannel', [
      { status: 202, body: '0: Accepted for delivery' },
    ]);

    await gateway.sendMessage();

    expect(gateway.requests).toMatchObject([
      {
        path: '/cgi-bin/sendsms',
        query: {
          username: 'shop',
          password: 'p&ss word',
          from: 'MERKEZ',
          to: '+905000000077',
          text: '482913 A+B & C',
          charset: 'UTF-8',
        },
      },
    ]);
  });

  it('fails when the password is refused', async () => {
    const gateway = await connectGateway('kannel', [
      { status: 403, body: 'Authorization failed for sendsms' },
    ]);

    await expect(gateway.sendMessage()).rejects.toThrow('Kannel responded with status=403');
  });
});

describe('Netgsm', () => {
  const FIRST_TOKEN = { status: 200, body: '{"access_token":"first","expires_in":86400}' };
  const SECOND_TOKEN = { status: 200, body: '{"access_token":"second","expires_in":86400}' };
  const ACCEPTED = { status: 202, body: '{"jobId":"1"}' };
  const UNAUTHENTICATED = { status: 401, body: '{"code":"UNAUTHENTICATED"}' };

  it('logs in and posts the message to the OTP endpoint', async () => {
    const gateway = await connectGateway('netgsm', [FIRST_TOKEN, ACCEPTED]);

    await gateway.sendMessage();

    expect(gateway.requests).toMatchObject([
      { path: '/auth/v3/token', body: { username: 'shop', password: 'p&ss word', scope: 'sms' } },
      {
        path: '/sms/v3/send/otp',
        authorization: 'Bearer first',
        body: { sender: 'MERKEZ', recipient: '+905000000077', text: '482913 A+B & C' },
      },
    ]);
  });

  it('reuses the access token', async () => {
    const gateway = await connectGateway('netgsm', [FIRST_TOKEN, ACCEPTED, ACCEPTED]);
    await gateway.sendMessage();

    await gateway.sendMessage();

    expect(gateway.requests[2]).toMatchObject({ authorization: 'Bearer first' });
  });

  it('logs in again when the access token is refused', async () => {
    const gateway = await connectGateway('netgsm', [
      FIRST_TOKEN,
      UNAUTHENTICATED,
      SECOND_TOKEN,
      ACCEPTED,
    ]);

    await gateway.sendMessage();

    expect(gateway.requests[3]).toMatchObject({ authorization: 'Bearer second' });
  });

  it('fails when the login is refused', async () => {
    const gateway = await connectGateway('netgsm', [UNAUTHENTICATED]);

    await expect(gateway.sendMessage()).rejects.toThrow('status=401 code=UNAUTHENTICATED');
  });

  it.each([
    [
      422,
      '{"code":"INSUFFICIENT_CREDIT","message":"482913"}',
      'status=422 code=INSUFFICIENT_CREDIT',
    ],
    [500, '{"code":"INTERNAL_ERROR"}', 'status=500 code=INTERNAL_ERROR'],
    [502, '<html>Bad Gateway</html>', 'status=502 code=unknown'],
  ])('reports status %i without a retry', async (status, body, expectedDetail) => {
    const gateway = await connectGateway('netgsm', [FIRST_TOKEN, { status, body }, ACCEPTED]);

    await expect(gateway.sendMessage()).rejects.toMatchObject({
      message: `Netgsm responded with ${expectedDetail}`,
    });
  });
});
