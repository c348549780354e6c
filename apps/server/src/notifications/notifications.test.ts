import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner, signInUser } from '../../../../test/support/api-users';
import { addCashEntry, purchaseDevice, sellDevice } from '../../../../test/support/factories';
import { addOwner, addStaff, inviteStaff } from '../../../../test/support/members';
import {
  listNotifications,
  listNotificationTitles,
  publishEvent,
  pushInvalidPurchases,
} from '../../../../test/support/notification-fixtures';
import { createTestServer } from '../../../../test/support/test-server';
import { deleteExpiredNotificationsJob } from './jobs';

const DAY_MS = 24 * 60 * 60_000;

/** Returns a store with two owners, one staff member and no notifications. */
async function createStore() {
  const server = await createTestServer({ services: { pushSender: null } });
  const owner = await createOwner(server);
  const secondOwner = await addOwner(server, owner);
  const staff = await addStaff(server, owner);
  await staff.api.account.rename.mutate({ name: 'Zeynep' });
  await server.context.database
    .deleteFrom('notification')
    .where('storeId', '=', owner.storeId)
    .execute();
  return { server, owner, secondOwner, staff };
}

describe('recipients', () => {
  it('notifies only the owners of a staff purchase', async () => {
    const { owner, secondOwner, staff } = await createStore();

    await purchaseDevice(staff);

    expect(await listNotificationTitles(owner)).toEqual(['Apple iPhone 13 bought']);
    expect(await listNotificationTitles(secondOwner)).toEqual(['Apple iPhone 13 bought']);
    expect(await listNotificationTitles(staff)).toEqual([]);
  });

  it("notifies nobody of an owner's trades", async () => {
    const { owner, secondOwner } = await createStore();

    await sellDevice(owner, await purchaseDevice(owner));

    expect(await listNotificationTitles(secondOwner)).toEqual([]);
  });

  it('notifies the other owners of a deletion', async () => {
    const { owner, secondOwner } = await createStore();
    const { deviceId } = await purchaseDevice(owner);

    await owner.runMutation('devices.delete', { deviceId });

    expect(await listNotificationTitles(secondOwner)).toEqual(['Purchase deleted']);
    expect(await listNotificationTitles(owner)).toEqual([]);
  });

  it('notifies an owner of their own rejected mutation', async () => {
    const { server, owner } = await createStore();

    await pushInvalidPurchases(server, owner, 1);

    expect(await listNotificationTitles(owner)).toEqual(["A change wasn't saved"]);
  });

  it('notifies the sender and the owners of a failed SMS', async () => {
    const { server, owner, staff } = await createStore();

    await publishEvent(server, staff, {
      type: 'sms_failed',
      deviceId: randomUUID(),
      deviceName: 'A54',
    });

    expect(await listNotificationTitles(staff)).toEqual(['SMS could not be sent']);
    expect(await listNotificationTitles(owner)).toEqual(['SMS could not be sent']);
  });

  it('keeps one notification for an invitation that is resent', async () => {
    const { server, owner } = await createStore();
    const user = await signInUser(server);
    const invitation = await inviteStaff(owner, user.email.toUpperCase());
    server.clock.advanceTime(DAY_MS);

    await owner.api.memberships.resend.mutate(invitation);

    expect(await listNotificationTitles(user)).toEqual(["You're invited to a store"]);
  });

  it('notifies the owners of an accepted invitation', async () => {
    const { server, owner } = await createStore();

    await addStaff(server, owner);

    expect(await listNotificationTitles(owner)).toEqual(['Invitation accepted']);
  });
});

describe('content', () => {
  it('describes a sale in both languages and targets the device', async () => {
    const { owner, staff } = await createStore();

    const { deviceId } = await sellDevice(staff, await purchaseDevice(owner));

    expect(await listNotifications(owner)).toMatchObject([
      {
        storeId: owner.storeId,
        targetType: 'device',
        targetId: deviceId,
        text: {
          en: { title: 'Apple iPhone 13 sold', body: '₺14,500 · Zeynep' },
          tr: { title: 'Apple iPhone 13 satıldı', body: '₺14.500 · Zeynep' },
        },
      },
    ]);
  });

  it('omits the cost of a purchase', async () => {
    const { owner, staff } = await createStore();

    await purchaseDevice(staff, { priceKurus: 1_234_567 });

    expect(JSON.stringify(await listNotifications(owner))).not.toMatch(/12[.,]?345[.,]?67/);
  });

  it('omits the note of a deleted cash entry', async () => {
    const { owner, secondOwner } = await createStore();
    const { movementId } = await addCashEntry(owner, { note: 'TC 10000000146' });

    await owner.runMutation('cash.delete', { movementId });

    expect(await listNotificationTitles(secondOwner)).toEqual(['Cash entry deleted']);
    expect(JSON.stringify(await listNotifications(secondOwner))).not.toContain('10000000146');
  });

  it('dates an offline purchase at the time it happened', async () => {
    const { owner, staff } = await createStore();

    await purchaseDevice(staff, {}, '2025-03-01T09:00:00.000Z');

    expect(await listNotifications(owner)).toMatchObject([
      { createdAt: '2025-03-01T09:00:00.000Z' },
    ]);
  });

  it('groups the rejections of one sync request', async () => {
    const { server, owner, staff } = await createStore();

    await pushInvalidPurchases(server, staff, 200);

    expect(await listNotificationTitles(owner)).toEqual(["200 changes weren't saved"]);
  });
});

describe('visibility', () => {
  it("hides a store's notifications from a demoted owner", async () => {
    const { owner, secondOwner, staff } = await createStore();
    const { storeId, membershipId } = secondOwner;
    await purchaseDevice(staff);

    await owner.api.memberships.update.mutate({
      storeId,
      membershipId,
      role: 'staff',
      permissions: [],
    });

    expect(await listNotifications(secondOwner)).toEqual([]);
  });

  it("hides a store's notifications from a removed owner", async () => {
    const { owner, secondOwner, staff } = await createStore();
    const { storeId, membershipId } = secondOwner;
    await purchaseDevice(staff);

    await owner.api.memberships.remove.mutate({ storeId, membershipId });

    expect(await listNotifications(secondOwner)).toEqual([]);
  });

  it('hides a revoked invitation', async () => {
    const { server, owner } = await createStore();
    const user = await signInUser(server);

    await owner.api.memberships.remove.mutate(await inviteStaff(owner, user.email));

    expect(await listNotifications(user)).toEqual([]);
  });

  it('deletes notifications after 90 days', async () => {
    const { server, owner, staff } = await createStore();
    const purchasedAt = new Date(Date.now() - 91 * DAY_MS).toISOString();
    await sellDevice(staff, await purchaseDevice(staff, {}, purchasedAt));

    await deleteExpiredNotificationsJob.runJob(server.context, {});

    expect(await listNotificationTitles(owner)).toEqual(['Apple iPhone 13 sold']);
  });
});

describe('notifications.markRead', () => {
  it('marks only the given notifications', async () => {
    const { owner, staff } = await createStore();
    const device = await purchaseDevice(staff);
    const notificationIds = (await listNotifications(owner)).map(({ id }) => id);
    await sellDevice(staff, device);

    await owner.api.notifications.markRead.mutate({ notificationIds });

    expect(await listNotifications(owner)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it("ignores another user's notifications", async () => {
    const { owner, secondOwner, staff } = await createStore();
    await purchaseDevice(staff);
    const notificationIds = (await listNotifications(owner)).map(({ id }) => id);

    await secondOwner.api.notifications.markRead.mutate({ notificationIds });

    expect(await listNotifications(owner)).toMatchObject([{ isRead: false }]);
  });
});
