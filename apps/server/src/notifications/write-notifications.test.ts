import { randomUUID } from 'node:crypto';
import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import { expect, it } from 'vitest';
import { createOwner } from '../../../../test/support/api-users';
import { purchaseDevice } from '../../../../test/support/factories';
import { addStaff } from '../../../../test/support/members';
import { createTestServer } from '../../../../test/support/test-server';
import type { ServerTables } from '../database/tables';
import { createMutationContext } from '../sync/run-store-mutation';
import { writeNotifications } from './write-notifications';

function createRecordingDatabase(statements: string[]) {
  return new Kysely<ServerTables>({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new DummyDriver(),
      createIntrospector: (database) => new PostgresIntrospector(database),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    log: ({ query }) => void statements.push(query.sql),
  });
}

it("executes no statement for an owner's purchase", async () => {
  const server = await createTestServer();
  const statements: string[] = [];
  const transaction = createRecordingDatabase(statements);
  const context = createMutationContext(
    server.context,
    { transaction, storeId: randomUUID(), storeEpoch: randomUUID(), version: 1 },
    { userId: randomUUID(), role: 'owner', permissions: [] },
  );
  context.publishEvent({ type: 'device_purchased', deviceId: randomUUID(), deviceName: 'A54' });

  await writeNotifications(server.context, context);

  expect(statements).toEqual([]);
});

it("changes the recipient's account version, which makes their phones fetch the list", async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const { version } = await owner.api.account.get.query();

  await purchaseDevice(staff);

  expect((await owner.api.account.get.query()).version).toBeGreaterThan(version);
});
