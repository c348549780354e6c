import { expect, it } from 'vitest';
import {
  decodeJwt,
  PUSH_MESSAGE,
  startFcmStub,
  type StubReply,
} from '../../../../../test/support/push-stub-servers';
import { createFcmSender } from './fcm-sender';

async function createSender(replies: StubReply[] = [], tokenReply?: StubReply) {
  const stub = await startFcmStub(replies, tokenReply);
  return { ...stub, sender: createFcmSender(stub.serviceAccount, stub.baseUrl) };
}

function createErrorReply(status: number, errorCode: string, headers = {}): StubReply {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, headers, body: { error: { code: status, details } } };
}

it('posts a notification with the target as JSON in data.body', async () => {
  const { sender, requests } = await createSender();

  expect(await sender.sendPush(PUSH_MESSAGE)).toEqual({ status: 'sent' });
  expect(requests[0]?.path).toBe('/v1/projects/shop-project/messages:send');
  expect(requests[0]?.headers.authorization).toBe('Bearer access-1');
  expect(requests[0]?.body).toEqual({
    message: {
      token: 'a1b2c3',
      notification: { title: 'iPhone 13 satıldı', body: '₺14.500 · Zeynep' },
      data: { body: '{"storeId":"store-1","targetType":"device","targetId":"42"}' },
      android: { priority: 'high', notification: { channel_id: 'default' } },
    },
  });
});

it('requests an access token for the service account', async () => {
  const { sender, tokenRequests } = await createSender();

  await sender.sendPush(PUSH_MESSAGE);

  expect(tokenRequests[0]?.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(decodeJwt(tokenRequests[0]?.get('assertion')).claims).toMatchObject({
    iss: 'push@example.com',
    scope: 'https://www.googleapis.com/auth/cloud-platform',
  });
});

it('reuses the access token', async () => {
  const { sender, tokenRequests } = await createSender();

  await sender.sendPush(PUSH_MESSAGE);
  await sender.sendPush(PUSH_MESSAGE);

  expect(tokenRequests).toHaveLength(1);
});

it('uses a new access token after UNAUTHENTICATED', async () => {
  const { sender, requests } = await createSender([
    { status: 401, body: { error: { status: 'UNAUTHENTICATED' } } },
  ]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toMatchObject({ status: 'unavailable' });
  await sender.sendPush(PUSH_MESSAGE);

  expect(requests[1]?.headers.authorization).toBe('Bearer access-2');
});

it.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [400, 'INVALID_ARGUMENT', 'rejected'],
  [403, 'SENDER_ID_MISMATCH', 'rejected'],
  [401, 'THIRD_PARTY_AUTH_ERROR', 'rejected'],
])('reports %i %s as %s', async (status, reason, expectedStatus) => {
  const { sender } = await createSender([createErrorReply(status, reason)]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toEqual({ status: expectedStatus, reason });
});

it('does not report the token as unregistered for an unknown project', async () => {
  const { sender } = await createSender([
    { status: 404, body: { error: { status: 'NOT_FOUND' } } },
  ]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toEqual({ status: 'rejected', reason: 'NOT_FOUND' });
});

it.each([
  [429, 'QUOTA_EXCEEDED', {}, 60_000],
  [429, 'QUOTA_EXCEEDED', { 'retry-after': '5' }, 60_000],
  [500, 'INTERNAL', {}, 60_000],
  [503, 'UNAVAILABLE', { 'retry-after': '300' }, 300_000],
])('retries %i %s with headers %o after %i ms', async (status, reason, headers, retryAfterMs) => {
  const { sender } = await createSender([createErrorReply(status, reason, headers)]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toEqual({
    status: 'unavailable',
    reason,
    retryAfterMs,
  });
});

it('reports a gateway error without a body as unavailable', async () => {
  const { sender } = await createSender([{ status: 502 }]);

  expect(await sender.sendPush(PUSH_MESSAGE)).toMatchObject({
    status: 'unavailable',
    reason: 'status=502',
  });
});

it('reports why the access token was refused', async () => {
  const body = { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' };
  const { sender } = await createSender([], { status: 400, body });

  expect(await sender.sendPush(PUSH_MESSAGE)).toMatchObject({
    status: 'unavailable',
    reason: 'invalid_grant: Invalid JWT Signature.',
  });
});

it('reports a lost connection as unavailable', async () => {
  const { sender, server } = await createSender();
  server.on('connection', (socket) => socket.destroy());

  expect(await sender.sendPush(PUSH_MESSAGE)).toMatchObject({ status: 'unavailable' });
});
