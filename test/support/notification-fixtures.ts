import { randomUUID } from 'node:crypto';
import type { DomainEvent } from '@phone-shop/domain';
import { runStoreMutation } from '../../apps/server/src/sync/run-store-mutation';
import type { ApiMember, ApiUser } from '../../dev/demo/store-client';
import type { RunningServer } from './start-server';

/** Runs a mutation by `member` that only publishes `event`. */
export function publishEvent(server: RunningServer, member: ApiMember, event: DomainEvent) {
  const access = { storeId: member.storeId, userId: member.userId, permission: 'member' } as const;
  return runStoreMutation(server.context, access, async (context) => context.publishEvent(event));
}

/** Uploads one purchase for each of `inputs` in a single sync request. */
export async function pushPurchases(server: RunningServer, member: ApiMember, inputs: object[]) {
  const { epoch } = await server.context.database
    .selectFrom('store')
    .select('epoch')
    .where('id', '=', member.storeId)
    .executeTakeFirstOrThrow();
  const occurredAt = new Date().toISOString();
  await member.api.sync.push.mutate({
    storeId: member.storeId,
    storeEpoch: epoch,
    mutations: inputs.map((input) => ({
      id: randomUUID(),
      name: 'devices.purchase',
      input,
      occurredAt,
    })),
  });
}

export function pushInvalidPurchases(server: RunningServer, member: ApiMember, count: number) {
  return pushPurchases(
    server,
    member,
    Array.from({ length: count }, () => ({})),
  );
}

export function listNotifications(user: ApiUser) {
  return user.api.notifications.list.query();
}

export async function listNotificationTitles(user: ApiUser) {
  return (await listNotifications(user)).map(({ text }) => text.en.title);
}
