import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createOwner } from '../../../../test/support/api-users';
import { addStaff } from '../../../../test/support/members';
import { createTestServer } from '../../../../test/support/test-server';

it("rejects a removed member's 1,001st mutation without storing it", async () => {
  const server = await createTestServer();
  const { database } = server.context;
  const owner = await createOwner(server);
  const { api, storeId, userId, membershipId } = await addStaff(server, owner);
  const { storeEpoch } = await api.sync.pull.query({
    storeId,
    storeEpoch: null,
    cursor: null,
    pendingRows: [],
  });
  await owner.api.memberships.remove.mutate({ storeId, membershipId });
  await sql`
    insert into "rejectedMutation"
      (id, "storeId", version, "operationName", "inputJson", "errorCode", "createdBy", "createdAt")
    select gen_random_uuid(), ${storeId}, 1, 'cash.add', '{}', 'MEMBERSHIP_REMOVED', ${userId}, now()
    from generate_series(1, 1000)
  `.execute(database);
  const mutation = { id: randomUUID(), name: 'cash.add', occurredAt: new Date().toISOString() };

  const response = await api.sync.push.mutate({ storeId, storeEpoch, mutations: [mutation] });

  expect(response).toMatchObject({ outcomes: [{ errorCode: 'MEMBERSHIP_REMOVED' }] });
  expect(
    await database
      .selectFrom('rejectedMutation')
      .select('id')
      .where('id', '=', mutation.id)
      .execute(),
  ).toEqual([]);
});
