import { randomUUID } from 'node:crypto';
import type { ApiMember } from '../../../dev/demo/store-client';
import { createEmail, createOwner, readLatestCode } from '../../support/api-users';
import { purchaseDevice } from '../../support/factories';
import { addStaff, inviteStaff } from '../../support/members';
import { buildPushInput } from '../../support/push-input';
import { defineCase, type CaseContext } from './endpoint-case';

const STORE_FIELDS = { name: 'Çarşı', phone: '0500 000 00 02', city: 'İzmir', taxNumber: '1' };

async function receiveInvitation({ email }: ApiMember, { server }: CaseContext) {
  const { membershipId } = await inviteStaff(await createOwner(server), email);
  return { membershipId };
}

export const ACCOUNT_CASES = [
  defineCase('GET /health', 'public'),
  defineCase('auth.requestCode', 'public', () => ({ email: createEmail(), language: 'en' })),
  defineCase('auth.verifyCode', 'public', async ({ api }, { server }) => {
    const email = createEmail();
    await api.auth.requestCode.mutate({ email });
    return { email, code: await readLatestCode(server, email), language: 'en' };
  }),
  defineCase('auth.signOut', 'signedIn'),
  defineCase('auth.signOutOtherSessions', 'signedIn'),

  defineCase('account.get', 'signedIn'),
  defineCase('account.rename', 'signedIn', () => ({ name: 'Ayşe' })),
  defineCase('account.updatePreferences', 'signedIn', () => ({
    language: 'tr',
    themePreference: 'dark',
  })),
  defineCase('account.previewDeletion', 'signedIn'),
  defineCase('account.delete', 'signedIn', ({ storeId }) => ({ confirmedStoreIds: [storeId] })),
  defineCase('catalog.resolve', 'signedIn', () => ({ text: 'iPhone 13' })),

  defineCase('notifications.list', 'signedIn'),
  defineCase('notifications.markRead', 'signedIn', async (member, { server }) => {
    await addStaff(server, member);
    const [notification] = await member.api.notifications.list.query();
    return { notificationIds: [notification.id] };
  }),
  defineCase('notifications.registerPushToken', 'signedIn', () => ({
    token: `token-${randomUUID()}`,
    platform: 'ios',
    language: 'en',
  })),
  defineCase('notifications.unregisterPushToken', 'signedIn'),

  defineCase('stores.create', 'signedIn', () => ({ ...STORE_FIELDS, storeId: randomUUID() })),
  defineCase('stores.update', 'owner', () => STORE_FIELDS),
  defineCase('auditEntries.list', 'owner'),

  defineCase('memberships.list', 'owner'),
  defineCase('memberships.invite', 'owner', () => ({
    email: createEmail(),
    role: 'staff',
    permissions: ['manageCounts'],
  })),
  defineCase('memberships.resend', 'owner', async (member, { server }) => {
    const invitation = await inviteStaff(member);
    server.clock.advanceTime(60_000);
    return invitation;
  }),
  defineCase('memberships.update', 'owner', async (member) => ({
    ...(await inviteStaff(member)),
    role: 'staff',
    permissions: ['viewFinance'],
  })),
  defineCase('memberships.remove', 'owner', (member) => inviteStaff(member)),
  defineCase('memberships.accept', 'signedIn', receiveInvitation),
  defineCase('memberships.decline', 'signedIn', receiveInvitation),
  defineCase('memberships.leave', 'member'),

  defineCase('sync.push', 'member', (member) =>
    buildPushInput(member, 'customers.create', { customerId: randomUUID(), fullName: 'Elif' }),
  ),
  defineCase('sync.pull', 'member', async (member) => ({
    storeEpoch: null,
    cursor: {
      accessEpoch: 'owner',
      version: 0,
      position: { version: 0, tableName: 'device', id: randomUUID() },
    },
    pendingRows: [{ tableName: 'device', ids: [(await purchaseDevice(member)).deviceId] }],
  })),
  defineCase('sync.waitForChange', 'signedIn', ({ storeId }) => ({
    accountVersion: 0,
    stores: [{ storeId, storeEpoch: 'stale', version: 0 }],
  })),
  defineCase('rejectedMutations.list', 'member'),
  defineCase('rejectedMutations.dismiss', 'member', async (member) => {
    const input = await buildPushInput(member, 'cash.add', {});
    await member.api.sync.push.mutate(input);
    return { rejectedMutationId: input.mutations[0].id };
  }),
];
