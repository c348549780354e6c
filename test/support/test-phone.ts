import { randomUUID } from 'node:crypto';
import type { PullPage } from '@phone-shop/domain';
import { createSyncTransport } from '@phone-shop/mobile/api';
import { SyncClient } from '@phone-shop/sync';
import { onTestFinished, vi } from 'vitest';
import type { ApiMember, StoreClient } from '../../dev/demo/store-client';
import { createSqlJsDriver } from './sql-js';

/** Opens the member's replica without syncing. Reusing `sqlite` simulates an app restart. */
export async function openTestPhone(member: ApiMember, sqlite = createSqlJsDriver()) {
  const { storeId } = member;
  const transport = createSyncTransport(member.api);
  const client = await SyncClient.open({
    sqlite: await sqlite.openDatabase('replica'),
    transport,
    createId: randomUUID,
    getNow: () => new Date(),
  });
  onTestFinished(() => client.loop.stop());

  const storeClient: StoreClient = {
    storeId,
    runQuery: (name, input) => client.runQuery(storeId, name, input),
    runMutation: (name, input, occurredAt) => client.runMutation(storeId, name, input, occurredAt),
  };
  return { ...storeClient, client, transport, sqlite, syncAll: () => client.loop.syncAll() };
}

/** Returns a phone that has the member's store. It syncs only when the test calls `syncAll`. */
export async function createTestPhone(member: ApiMember) {
  const phone = await openTestPhone(member);
  await phone.syncAll();
  return phone;
}

type TestPhone = Awaited<ReturnType<typeof openTestPhone>>;

/** Delivers the next pull's rows as the first of two pages. The second page is empty. */
export function splitNextPull({ transport }: TestPhone) {
  const { pull } = transport;
  return vi.spyOn(transport, 'pull').mockImplementationOnce(async (request) => {
    const page = (await pull(request)) as PullPage;
    const position = { version: page.cursor.version + 1, tableName: 'alias', id: randomUUID() };
    return { ...page, cursor: { ...page.cursor, position } };
  });
}

/** Runs a sync that stages the first page of a pull, and fails before the last. */
export async function interruptNextPull(phone: TestPhone) {
  splitNextPull(phone).mockRejectedValueOnce(new Error('The connection closed'));
  await Promise.allSettled([phone.syncAll()]);
}
