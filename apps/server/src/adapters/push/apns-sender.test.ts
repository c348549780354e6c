import { verify } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import {
  APNS_KEYS,
  decodeJwt,
  PUSH_MESSAGE,
  startApnsStub,
  type StubReply,
} from '../../../../../test/support/push-stub-servers';
import { createApnsSender } from './apns-sender';

async function createSender(replies: StubReply[] = []) {
  const stub = await startApnsStub(replies);
  const sender = createApnsSender(stub.senderOptions);
  onTestFinished(() => sender.close());
  return { ...stub, sender };
}

it('posts an alert with the target under the body key', async () => {
  const { sender, requests } = await createSender();

  expect(await sender.sendPush(PUSH_MESSAGE)).toEqual({ status: 'sent' });
  expect(requests[0]?.headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/a1b2c3',
    'apns-topic': 'com.example.shop',
    'apns-push-type': 'alert',
  });
  expect(requests[0]?.body).toEqual({
    aps: {
      alert: { title: 'iPhone 13 satıldı', body: '₺14.500 · Zeynep' },
      badge: 2,
      sound: 'default',
      'thread-id': 'store-1',
    },
    body: { storeId: 'store-1', targetType: 'device', targetId: '42' },
  });
});

it('authorizes with an ES256 token signed by the team key', async () => {
  const { sender, requests } = await createSender();

  await sender.sendPush(PUSH_MESSAGE);

  const jwt = decodeJwt(requests[0]?.headers.authorization);
  const key = { key: APNS_KEYS.publicKey, dsaEncoding: 'ieee-p1363' } as const;
  expect(jwt.header).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
  expect(jwt.claims).toMatchObject({ iss: 'TEAM123456' });
  expect(verify('sha256', jwt.signedData, key, jwt.signature)).toBe(true);
});

it.each([
  [410, 'Unregistered', 'unregistered'],
  [410, 'ExpiredToken', 'unregistered'],
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
])('reports %i %s as %s', async (status, reason, expectedStatus) => {
  const { sender } = await createSender([{ status, body: { reason } }]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toEqual({ status: expectedStatus, reason });
});

it.each([
  [429, 'TooManyRequests', 60_000],
  [500, 'InternalServerError', 900_000],
  [503, 'ServiceUnavailable', 900_000],
])('retries a repeated %i %s after %i ms', async (status, reason, retryAfterMs) => {
  const reply = { status, body: { reason } };
  const { sender } = await createSender([reply, reply]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toMatchObject({
    status: 'unavailable',
    retryAfterMs,
  });
});

it('repeats the request with a new token after ExpiredProviderToken', async () => {
  const { sender, requests } = await createSender([
    { status: 403, body: { reason: 'ExpiredProviderToken' } },
  ]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toEqual({ status: 'sent' });
  expect(requests[1]?.headers.authorization).not.toBe(requests[0]?.headers.authorization);
});

it('reports a lost connection as unavailable', async () => {
  const { sender, server } = await createSender();
  server.on('session', (session) => session.destroy());

  expect(await sender.sendPush(PUSH_MESSAGE)).toMatchObject({
    status: 'unavailable',
    retryAfterMs: 60_000,
  });
});
