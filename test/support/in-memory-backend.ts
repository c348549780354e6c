import { randomUUID } from 'node:crypto';
import {
  executeMutation,
  executeQuery,
  type Membership,
  type Permission,
  type QueryContext,
  type SyncedTableName,
} from '@phone-shop/domain';
import { openReplica } from '@phone-shop/sync';
import type { StoreClient } from '../../dev/demo/store-client';
import { createSqlJsDriver } from './sql-js';

export type TestMember = StoreClient & { userId: string };

export interface TestStore extends TestMember {
  addStaff(permissions?: Permission[]): Promise<TestMember>;
}

function createMember(
  database: QueryContext['database'],
  storeId: string,
  membership: Membership,
): TestMember {
  const context = { database, storeId, membership };
  return {
    storeId,
    userId: membership.userId,
    runQuery: (name, input) => executeQuery(context, name, input),
    runMutation: (name, input, occurredAt = new Date().toISOString()) =>
      database.transaction().execute((transaction) => {
        const mutation = {
          mutationId: randomUUID(),
          occurredAt,
          version: 1,
          publishEvent: () => undefined,
        };
        return executeMutation(
          { ...context, ...mutation, database: transaction },
          name,
          JSON.parse(JSON.stringify(input)),
        );
      }),
  };
}

/** The shared operations over in-memory SQLite, with no server. */
export async function createInMemoryBackend() {
  const replica = await openReplica(await createSqlJsDriver().openDatabase('backend'));
  const database = replica.$pickTables<SyncedTableName>();
  return {
    database,
    createStore(): TestStore {
      const storeId = randomUUID();
      return {
        ...createMember(database, storeId, {
          userId: randomUUID(),
          role: 'owner',
          permissions: [],
        }),
        addStaff: async (permissions = []) =>
          createMember(database, storeId, { userId: randomUUID(), role: 'staff', permissions }),
      };
    },
  };
}
