import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createOwner, signInUser } from '../../../../test/support/api-users';
import { buildPurchase, purchaseDevice } from '../../../../test/support/factories';
import { addStaff } from '../../../../test/support/members';
import {
  listNotificationTitles,
  pushInvalidPurchases,
  pushPurchases,
} from '../../../../test/support/notification-fixtures';
import { createTestServer } from '../../../../test/support/test-server';
import { createLogger } from '../adapters/logger';
import type { PushMessage, PushResult, PushSender } from './push-sender';

/** Returns a store whose owner has one installation. Every push to it ends with `result`. */
async function createStore(result: PushResult = { status: 'sent' }) {
  const messages: PushMessage[] = [];
  const logLines: string[] = [];
  const pushSender: PushSender = {
    async sendPush(message) {
      messages.push(message);
      return result;
    },
    close: async () => undefined,
  };
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  const server = await createTestServer({ services: { pushSender, logger } });
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const installation = { token: `token-${owner.userId}`, platform: 'ios', language: 'en' } as const;
  await owner.api.notifications.registerPushToken.mutate(installation);

  async function listJobDelayMinutes() {
    const { rows } = await sql<{ minutes: number }>`
      select round(extract(epoch from run_at - created_at) / 60) as minutes
      from graphile_worker._private_jobs where payload ->> 'storeVersion' is not null
        and payload ->> 'storeId' = ${owner.storeId}
    `.execute(server.context.database);
    return rows.map(({ minutes }) => minutes);
  }
  async function waitForJobs() {
    await expect.poll(listJobDelayMinutes).not.toContain(0);
  }
  return {
    server,
    owner,
    staff,
    installation,
    messages,
    logLines,
    listJobDelayMinutes,
    waitForJobs,
  };
}

it("sends a notification's text and target in the installation's language", async () => {
  const { owner, staff, installation, messages, waitForJobs } = await createStore();
  await staff.api.account.rename.mutate({ name: 'Zeynep' });
  await owner.api.notifications.registerPushToken.mutate({ ...installation, language: 'tr' });

  const { deviceId } = await purchaseDevice(staff);
  await waitForJobs();

  expect(messages).toMatchObject([
    {
      token: installation.token,
      platform: 'ios',
      title: 'Apple iPhone 13 alındı',
      body: 'Zeynep\nMerkez',
      data: { storeId: owner.storeId, targetType: 'device', targetId: deviceId },
    },
  ]);
});

it("sends to each of a user's installations", async () => {
  const { server, owner, staff, messages, waitForJobs } = await createStore();
  server.clock.advanceTime(60_000);
  const { api } = await signInUser(server, owner.email);
  await api.notifications.registerPushToken.mutate({
    token: 'second:token',
    platform: 'android',
    language: 'en',
  });

  await purchaseDevice(staff);
  await waitForJobs();

  expect(messages.map(({ platform }) => platform).sort()).toEqual(['android', 'ios']);
});

it('sends one push for 200 rejections in one sync request', async () => {
  const { server, staff, messages, waitForJobs } = await createStore();

  await pushInvalidPurchases(server, staff, 200);
  await waitForJobs();

  expect(messages).toMatchObject([{ title: "200 changes weren't saved" }]);
});

it('summarizes the purchases of one sync request', async () => {
  const { server, staff, messages, waitForJobs } = await createStore();

  await pushPurchases(server, staff, [buildPurchase(), buildPurchase(), buildPurchase()]);
  await waitForJobs();

  expect(messages).toMatchObject([
    { title: '3 new notifications · Merkez', data: { targetType: 'notification_list' } },
  ]);
});

it('sends nothing after sign-out', async () => {
  const { owner, staff, messages, waitForJobs } = await createStore();
  await owner.api.auth.signOut.mutate();

  await purchaseDevice(staff);
  await waitForJobs();

  expect(messages).toEqual([]);
});

it('sends nothing to an expired session', async () => {
  const { server, staff, messages, waitForJobs } = await createStore();
  const fortyDaysMs = 40 * 24 * 60 * 60_000;
  server.clock.advanceTime(fortyDaysMs);
  await staff.api.account.get.query();
  server.clock.advanceTime(fortyDaysMs);

  await purchaseDevice(staff);
  await waitForJobs();

  expect(messages).toEqual([]);
});

it('sends nothing to a phone on which another user has signed in', async () => {
  const { staff, installation, messages, waitForJobs } = await createStore();
  await staff.api.notifications.registerPushToken.mutate(installation);

  await purchaseDevice(staff);
  await waitForJobs();

  expect(messages).toEqual([]);
});

it('stops sending to an unregistered token', async () => {
  const { staff, messages, waitForJobs } = await createStore({
    status: 'unregistered',
    reason: 'Unregistered',
  });
  await purchaseDevice(staff);
  await waitForJobs();

  await purchaseDevice(staff);
  await waitForJobs();

  expect(messages).toHaveLength(1);
});

it('logs why a push was rejected', async () => {
  const store = await createStore({ status: 'rejected', reason: 'BadDeviceToken' });

  await purchaseDevice(store.staff);
  await store.waitForJobs();

  expect(store.logLines.join()).toContain('BadDeviceToken');
});

it('keeps the in-app notification when its push is rejected', async () => {
  const store = await createStore({ status: 'rejected', reason: 'BadDeviceToken' });

  await purchaseDevice(store.staff);
  await store.waitForJobs();

  expect(await listNotificationTitles(store.owner)).toContain('Apple iPhone 13 bought');
});

it('schedules a retry after the delay that the service requires', async () => {
  const store = await createStore({
    status: 'unavailable',
    reason: 'Shutdown',
    retryAfterMs: 900_000,
  });

  await purchaseDevice(store.staff);
  await store.waitForJobs();

  expect(await store.listJobDelayMinutes()).toEqual([15]);
});

it('refuses a token with a path separator', async () => {
  const { owner, installation } = await createStore();

  await expect(
    owner.api.notifications.registerPushToken.mutate({ ...installation, token: 'a1/b2' }),
  ).rejects.toMatchObject({ data: { code: 'INVALID_INPUT' } });
});
