import {
  MAX_PUSH_MUTATION_COUNT,
  MAX_REQUEST_BODY_BYTES,
  type ErrorCode,
  type MutationOutcome,
} from '@phone-shop/domain';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { OutboxRow, ReplicaDatabase, ReplicaTables } from './tables';

export type OutboxEntry = Selectable<OutboxRow>;

const SETTLED_STATUSES: OutboxRow['status'][] = ['acknowledged', 'rejected', 'deferred'];
const MAX_FAILURE_COUNT = 3;
const RETENTION_MS = 30 * 24 * 60 * 60_000;
// A UTF-16 code unit is at most three UTF-8 bytes, which leaves a quarter for the envelope.
const MAX_BATCH_INPUT_LENGTH = MAX_REQUEST_BODY_BYTES / 4;

export function selectQueuedMutations(
  database: ReplicaDatabase,
  storeId: string,
): SelectQueryBuilder<ReplicaTables, 'outbox', object> {
  return database
    .selectFrom('outbox')
    .where('status', '=', 'queued')
    .where('storeId', '=', storeId);
}

/** Returns the oldest queued mutations that fit in one push request. */
export async function getNextBatch(
  database: ReplicaDatabase,
  storeId: string,
): Promise<OutboxEntry[]> {
  const entries = await selectQueuedMutations(database, storeId)
    .selectAll()
    .orderBy('sequenceNumber')
    .limit(MAX_PUSH_MUTATION_COUNT)
    .execute();

  const batch: OutboxEntry[] = [];
  let inputLength = 0;
  for (const entry of entries) {
    inputLength += entry.inputJson.length;
    if (batch.length > 0 && inputLength > MAX_BATCH_INPUT_LENGTH) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

export async function hasQueuedMutation(
  database: ReplicaDatabase,
  storeId: string,
): Promise<boolean> {
  const entry = await selectQueuedMutations(database, storeId)
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export async function hasOutboxEntry(database: ReplicaDatabase, storeId: string): Promise<boolean> {
  const entries = database.selectFrom('outbox').select('id').where('storeId', '=', storeId);
  return (await entries.limit(1).executeTakeFirst()) !== undefined;
}

export async function recordOutcomes(
  database: ReplicaDatabase,
  outcomes: MutationOutcome[],
  now: Date,
): Promise<void> {
  const settledAt = now.toISOString();
  const appliedIds = outcomes
    .filter(({ status }) => status === 'applied')
    .map(({ mutationId }) => mutationId);
  const rejections = outcomes.filter((outcome) => outcome.status === 'rejected');
  await database.transaction().execute(async (transaction) => {
    for (const { mutationId, errorCode } of rejections) {
      const replayStatus = errorCode === 'NOT_FOUND' ? 'deferred' : 'rejected';
      await transaction
        .updateTable('outbox')
        .set({
          status: sql`iif(settledAt is null, 'rejected', ${replayStatus})`,
          errorCode,
          settledAt,
        })
        .where('id', '=', mutationId)
        .execute();
    }
    await transaction
      .updateTable('outbox')
      .set({ status: 'acknowledged', settledAt })
      .where('id', 'in', appliedIds)
      .execute();
  });
}

/** Counts a server failure that `entry` caused. Returns true if the entry left the queue. */
export async function recordFailure(
  database: ReplicaDatabase,
  entry: OutboxEntry,
  errorCode: ErrorCode,
): Promise<boolean> {
  const failureCount = entry.failureCount + 1;
  const status = failureCount < MAX_FAILURE_COUNT ? 'queued' : 'failed';
  await database
    .updateTable('outbox')
    .set({ failureCount, status, errorCode })
    .where('id', '=', entry.id)
    .execute();
  return status === 'failed';
}

const dismissedMutationIds = sql<string>`(
  select inputJson ->> 'rejectedMutationId' from outbox where name = 'rejectedMutations.dismiss'
  union all
  select id from rejectedMutation where coalesce(authorDismissedAt, ownerDismissedAt) is not null
)`;

/**
 * After a database restore, queues the retained mutations again. The server skips those it has.
 * A rejection that nobody has dismissed is included, because the backup may lack it too.
 */
export async function requeueAfterRestore(
  database: ReplicaDatabase,
  storeId: string,
  storeEpoch: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('outbox')
      .set({ status: 'queued', errorCode: null, failureCount: 0 })
      .where('status', 'in', SETTLED_STATUSES)
      .where('name', '!=', 'rejectedMutations.dismiss')
      .where('id', 'not in', dismissedMutationIds)
      .where('storeId', '=', storeId)
      .execute();
    await transaction
      .updateTable('storeState')
      .set({ storeEpoch, cursorJson: null })
      .where('storeId', '=', storeId)
      .execute();
  });
}

/** Once the `rejectedMutation` rows are erased, `requeueAfterRestore` cannot exclude these entries. */
export async function deleteDismissedEntries(database: ReplicaDatabase): Promise<void> {
  await database
    .deleteFrom('outbox')
    .where('status', 'in', ['rejected', 'deferred'])
    .where('id', 'in', dismissedMutationIds)
    .execute();
}

export async function deleteExpiredEntries(database: ReplicaDatabase, now: Date): Promise<void> {
  const expiry = new Date(now.getTime() - RETENTION_MS).toISOString();
  await database
    .deleteFrom('outbox')
    .where('status', 'in', SETTLED_STATUSES)
    .where('settledAt', '<', expiry)
    .execute();
}

export interface OutboxSummary {
  queuedCount: number;
  failedMutations: OutboxEntry[];
}

export async function getOutboxSummary(database: ReplicaDatabase): Promise<OutboxSummary> {
  const failedMutations = await database
    .selectFrom('outbox')
    .selectAll()
    .where('status', '=', 'failed')
    .execute();
  const { queuedCount } = await database
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('queuedCount'))
    .where('status', '=', 'queued')
    .executeTakeFirstOrThrow();
  return { queuedCount, failedMutations };
}
