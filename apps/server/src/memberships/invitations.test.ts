import { createEmail, createOwner, createStoreFor, signInUser } from '@phone-shop/test/api-users';
import { addStaff, inviteStaff } from '@phone-shop/test/members';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

async function createInvitation() {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const invitee = await signInUser(server);
  return { server, owner, invitee, ...(await inviteStaff(owner, invitee.email)) };
}

function listInvitationMail(server, recipient: string) {
  return server.inbox.filter(
    (message) => message.recipient === recipient && message.title === 'Store invitation: Merkez',
  );
}

it('matches an invitation to a later sign-up, in any letter case', async () => {
  const server = await createTestServer();
  const email = createEmail();
  await inviteStaff(await createOwner(server), email.toUpperCase());
  await expect.poll(() => listInvitationMail(server, email)).toHaveLength(1);

  const { api } = await signInUser(server, email);

  expect(await api.account.get.query()).toMatchObject({
    stores: [],
    invitations: [{ storeName: 'Merkez', role: 'staff', permissions: ['manageCounts'] }],
  });
});

it("writes the mail in an existing invitee's language", async () => {
  const server = await createTestServer();
  const invitee = await signInUser(server);
  await invitee.api.account.updatePreferences.mutate({ language: 'tr', themePreference: 'system' });

  await inviteStaff(await createOwner(server), invitee.email);

  await expect
    .poll(() => server.inbox)
    .toContainEqual(
      expect.objectContaining({ recipient: invitee.email, title: 'Mağaza daveti: Merkez' }),
    );
});

it('gives no access before the invitation is accepted', async () => {
  const { invitee, storeId } = await createInvitation();

  await expect(
    invitee.api.sync.pull.query({ storeId, storeEpoch: null, cursor: null, pendingRows: [] }),
  ).rejects.toMatchObject({ data: { code: 'FORBIDDEN' } });
});

it("hides an existing invitee's name from the owner", async () => {
  const { owner, storeId } = await createInvitation();

  const [, invited] = await owner.api.memberships.list.query({ storeId });

  expect(invited).toMatchObject({ status: 'invited', name: null });
});

it('adds the store to the account when the invitation is accepted', async () => {
  const { invitee, storeId, membershipId } = await createInvitation();

  await invitee.api.memberships.accept.mutate({ membershipId });

  expect(await invitee.api.account.get.query()).toMatchObject({
    stores: [{ id: storeId, role: 'staff' }],
    invitations: [],
  });
});

it('returns the same store for a repeated acceptance', async () => {
  const { invitee, storeId, membershipId } = await createInvitation();
  await invitee.api.memberships.accept.mutate({ membershipId });

  expect(await invitee.api.memberships.accept.mutate({ membershipId })).toEqual({ storeId });
});

it('refuses acceptance by another address', async () => {
  const { server, membershipId } = await createInvitation();
  const { api } = await signInUser(server);

  await expect(api.memberships.accept.mutate({ membershipId })).rejects.toMatchObject({
    data: { code: 'INVITATION_NOT_AVAILABLE' },
  });
});

it('refuses acceptance of a revoked invitation', async () => {
  const { owner, invitee, storeId, membershipId } = await createInvitation();

  await owner.api.memberships.remove.mutate({ storeId, membershipId });

  await expect(invitee.api.memberships.accept.mutate({ membershipId })).rejects.toMatchObject({
    data: { code: 'INVITATION_NOT_AVAILABLE' },
  });
});

it('drops a declined invitation from the employee list', async () => {
  const { owner, invitee, storeId, membershipId } = await createInvitation();

  await invitee.api.memberships.decline.mutate({ membershipId });

  expect(await owner.api.memberships.list.query({ storeId })).toMatchObject([{ role: 'owner' }]);
});

it("refuses to invite a member's address", async () => {
  const owner = await createOwner(await createTestServer());

  await expect(inviteStaff(owner, owner.email.toUpperCase())).rejects.toMatchObject({
    data: { code: 'ALREADY_MEMBER' },
  });
});

it('gives a returning member only the permissions of the new invitation', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const { api, email, storeId, membershipId } = await addStaff(server, owner, ['viewFinance']);
  await owner.api.memberships.remove.mutate({ storeId, membershipId });

  const invitation = await inviteStaff(owner, email);
  await api.memberships.accept.mutate({ membershipId: invitation.membershipId });

  const [, employee] = await owner.api.memberships.list.query({ storeId });
  expect(employee).toMatchObject({ status: 'active', permissions: ['manageCounts'] });
});

it('refuses a resend within 60 seconds', async () => {
  const { owner, storeId, membershipId } = await createInvitation();

  await expect(
    owner.api.memberships.resend.mutate({ storeId, membershipId }),
  ).rejects.toMatchObject({
    data: { code: 'RESEND_TOO_SOON' },
  });
});

it('sends the mail again after 60 seconds', async () => {
  const { server, owner, invitee, storeId, membershipId } = await createInvitation();
  server.clock.advanceTime(60_000);

  await owner.api.memberships.resend.mutate({ storeId, membershipId });

  await expect.poll(() => listInvitationMail(server, invitee.email)).toHaveLength(2);
});

it("refuses a sender's 31st invitation of the day, from any store", async () => {
  const owner = await createOwner(await createTestServer());
  await Promise.all(Array.from({ length: 30 }, () => inviteStaff(owner)));

  await expect(inviteStaff(await createStoreFor(owner))).rejects.toMatchObject({
    data: { code: 'RATE_LIMITED' },
  });
});

it("refuses an address's 11th invitation of the day, from any sender", async () => {
  const server = await createTestServer();
  const email = createEmail();
  await Promise.all(
    Array.from({ length: 10 }, async () => inviteStaff(await createOwner(server), email)),
  );

  await expect(inviteStaff(await createOwner(server), email)).rejects.toMatchObject({
    data: { code: 'RATE_LIMITED' },
  });
});

it("resets a sender's limit after 24 hours", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  await Promise.all(Array.from({ length: 30 }, () => inviteStaff(owner)));

  server.clock.advanceTime(24 * 60 * 60_000);

  expect(await inviteStaff(owner)).toHaveProperty('membershipId');
});
