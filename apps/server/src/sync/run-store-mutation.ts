import { randomUUID } from 'node:crypto';
import {
  assertPermission,
  type DomainEvent,
  type Membership,
  type MutationContext,
  type QueuedMutation,
  type RequiredPermission,
} from '@phone-shop/domain';
import { getActiveMembershipOrThrow } from '../memberships/membership-records';
import { writeNotifications } from '../notifications/write-notifications';
import type { ServerContext } from '../server-context';
import { lockStore, type StoreLock } from './store-lock';

/** Adds `transaction`, which also reaches the tables that exist only on the server. */
export interface ServerMutationContext extends MutationContext, StoreLock {
  version: number;
  events: DomainEvent[];
}

export interface StoreAccess {
  storeId: string;
  userId: string;
  permission: RequiredPermission;
}

type MutationIdentity = Pick<QueuedMutation, 'id' | 'occurredAt'>;

export function createMutationContext(
  server: ServerContext,
  lock: StoreLock,
  membership: Membership,
  mutation?: MutationIdentity,
): ServerMutationContext {
  const now = server.clock.getNow().toISOString();
  const events: DomainEvent[] = [];
  return {
    ...lock,
    database: lock.transaction,
    membership,
    mutationId: mutation?.id ?? randomUUID(),
    // A time in the future comes from a phone whose clock is ahead, and is clamped.
    occurredAt: mutation && mutation.occurredAt < now ? mutation.occurredAt : now,
    events,
    publishEvent: (event) => events.push(event),
  };
}

/** Runs `applyMutation` in one transaction, under the store lock and after the permission check. */
export function runStoreMutation<Result>(
  server: ServerContext,
  { storeId, userId, permission }: StoreAccess,
  applyMutation: (context: ServerMutationContext) => Promise<Result>,
  mutation?: MutationIdentity,
): Promise<Result> {
  return server.database.transaction().execute(async (transaction) => {
    const lock = await lockStore(transaction, storeId);
    const membership = await getActiveMembershipOrThrow(transaction, storeId, userId);
    assertPermission(membership, permission);

    const context = createMutationContext(server, lock, membership, mutation);
    const result = await applyMutation(context);
    await writeNotifications(server, context);
    return result;
  });
}
