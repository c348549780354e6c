import { DomainError, type Membership, type MutationOutcome } from '@phone-shop/domain';
import { sql } from 'kysely';
import type pg from 'pg';
import { runPipelinedTransaction } from '../database/pipelined-transaction';
import type { ServerDatabase } from '../database/tables';
import { createNotMemberError } from '../memberships/membership-records';
import type { MembershipStatus } from '../memberships/tables';
import { saveOutcomes, selectOutcomes } from './mutation-outcomes';
import { lockStore, type StoreLock } from './store-lock';

const MAX_GROUP_SIZE = 32;

type Member = Membership & { status: MembershipStatus };

export interface WriteScope {
  /** Each request of a group has a `version` of its own. */
  lock: StoreLock;
  /** The caller's current or former membership, read under the lock. */
  member: Member;
  /** The outcomes of processed mutations, by id. The request adds its own, which are then saved. */
  outcomes: Map<string, MutationOutcome>;
}

export interface WriteRequest<Result> {
  storeId: string;
  userId: string;
  /** The session whose long poll need not wake. */
  originSessionId?: string;
  mutationIds: string[];
  /** Runs again after a rollback, so it must have no effect outside the transaction. */
  applyWrites(scope: WriteScope): Promise<Result>;
}

interface QueuedRequest extends WriteRequest<unknown> {
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** A store has a queue only while one of its groups is running. */
const queuesByPool = new WeakMap<pg.Pool, Map<string, QueuedRequest[]>>();

/** Not part of the lock statement, whose snapshot precedes the commit of the previous lock holder. */
async function loadGroupState(
  { transaction, storeId }: StoreLock,
  group: QueuedRequest[],
): Promise<{ members: Member[]; savedOutcomes: Map<string, MutationOutcome> }> {
  const userIds = group.map(({ userId }) => userId);
  const mutationIds = group.flatMap((request) => request.mutationIds);
  const {
    rows: [state],
  } = await sql<{ members: Member[] | null; outcomes: MutationOutcome[] }>`
    select json_agg(member) as members, ${selectOutcomes(storeId, mutationIds)} as outcomes
    from (
      select "userId", role, permissions, status from membership
      where "storeId" = ${storeId} and "userId" = any(${userIds})
    ) as member
  `.execute(transaction);
  return {
    members: state?.members ?? [],
    savedOutcomes: new Map(state?.outcomes.map((outcome) => [outcome.mutationId, outcome])),
  };
}

async function applyGroup(
  transaction: ServerDatabase,
  storeId: string,
  group: QueuedRequest[],
): Promise<unknown[]> {
  const originSessionId = group.length === 1 ? group[0]?.originSessionId : undefined;
  const groupLock = await lockStore(transaction, storeId, {
    originSessionId,
    versionCount: group.length,
  });
  const { members, savedOutcomes } = await loadGroupState(groupLock, group);
  const outcomes = new Map(savedOutcomes);

  const results: unknown[] = [];
  for (const [index, request] of group.entries()) {
    const member = members.find(({ userId }) => userId === request.userId);
    if (!member) {
      throw createNotMemberError(storeId);
    }
    const lock = { ...groupLock, version: groupLock.version + index };
    results.push(await request.applyWrites({ lock, member, outcomes }));
  }

  const newOutcomes = [...outcomes.values()].filter(
    ({ mutationId }) => !savedOutcomes.has(mutationId),
  );
  await saveOutcomes(groupLock, newOutcomes);
  return results;
}

/** Settles every request after the commit. If the group fails, each request runs again alone. */
async function commitGroup(pool: pg.Pool, storeId: string, group: QueuedRequest[]): Promise<void> {
  try {
    const results = await runPipelinedTransaction(pool, (transaction) =>
      applyGroup(transaction, storeId, group),
    );
    group.forEach((request, index) => request.resolve(results[index]));
  } catch (error) {
    const isUnavailable = error instanceof DomainError && error.code === 'SERVICE_UNAVAILABLE';
    if (group.length === 1 || isUnavailable) {
      group.forEach((request) => request.reject(error));
      return;
    }
    for (const request of group) {
      await commitGroup(pool, storeId, [request]);
    }
  }
}

async function enqueueRequest(pool: pg.Pool, request: QueuedRequest): Promise<void> {
  const queues = queuesByPool.get(pool) ?? new Map<string, QueuedRequest[]>();
  queuesByPool.set(pool, queues);
  const activeQueue = queues.get(request.storeId);
  if (activeQueue) {
    activeQueue.push(request);
    return;
  }

  const queue = [request];
  queues.set(request.storeId, queue);
  while (queue.length > 0) {
    await commitGroup(pool, request.storeId, queue.splice(0, MAX_GROUP_SIZE));
  }
  queues.delete(request.storeId);
}

/**
 * Runs `request` under the store lock. Requests that arrive during a store's transaction share its
 * next one, so they take one lock, one connection and one commit.
 */
export function commitWrites<Result>(
  pool: pg.Pool,
  request: WriteRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    void enqueueRequest(pool, { ...request, resolve, reject });
  });
}
