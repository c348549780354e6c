import {
  MAX_PUSH_MUTATION_COUNT,
  MAX_REQUEST_BODY_BYTES,
  type ErrorCode,
  type MutationOutcome,
} from '@phone-shop/domain';
import type { Selectable } from 'kysely';
import type { OutboxRow, ReplicaDatabase } from './tables';

export type OutboxEntry = Selectable<OutboxRow>;

const MAX_FAILURE_COUNT = 3;
const RETENTION_MS = 30 * 24 * 60 * 60_000;
// A UTF-16 code unit is at most three UTF-8 bytes, which leaves a quarter for the envelope.
const MAX_BATCH_INPUT_LENGTH = MAX_REQUEST_BODY_BYTES / 4;

/** Returns the oldest queued mutations that fit in one push request. */
export async function getNextBatch(
  database: ReplicaDatabase,
  storeId: string,
): Promise<OutboxEntry[]> {
  const entries = await database
    .selectFrom('outbox')
    .selectAll()
    .where('status', '=', 'queued')
    .where('storeId', '=', storeId)
    .orderBy('sequenceNumber')
    .limit(MAX_PUSH_MUTATION_COUNT)
    .execute();

  let inputLength = 0;
  return entries.filter((entry, index) => {
    inputLength += entry.inputJson.length;
    return index === 0 || inputLength <= MAX_BATCH_INPUT_LENGTH;
  });
}

export async function hasQueuedMutation(
  database: ReplicaDatabase,
  storeId: string,
): Promise<boolean> {
  const entry = await database
    .selectFrom('outbox')
    .select('id')
    .where('status', '=', 'queued')
    .where('storeId', '=', storeId)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export async function recordOutcomes(
  database: ReplicaDatabase,
  outcomes: MutationOutcome[],
  now: Date,
): Promise<void> {
  const mutationIds = outcomes.map(({ mutationId }) => mutationId);
  const rejections = outcomes.filter((outcome) => outcome.status === 'rejected');
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('outbox')
      .set({ status: 'acknowledged', settledAt: now.toISOString() })
      .where('id', 'in', mutationIds)
      .execute();
    for (const { mutationId, errorCode } of rejections) {
      await transaction
        .updateTable('outbox')
        .set({ status: 'rejected', errorCode })
        .where('id', '=', mutationId)
        .execute();
    }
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

/** After a database restore, queues the retained mutations again. The server skips those it has. */
export async function requeueAfterRestore(
  database: ReplicaDatabase,
  storeId: string,
  storeEpoch: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('outbox')
      .set({ status: 'queued', settledAt: null, failureCount: 0 })
      .where('status', '=', 'acknowledged')
      .where('storeId', '=', storeId)
      .execute();
    await transaction
      .updateTable('storeState')
      .set({ storeEpoch, cursorJson: null })
      .where('storeId', '=', storeId)
      .execute();
  });
}

export async function deleteExpiredEntries(database: ReplicaDatabase, now: Date): Promise<void> {
  const expiry = new Date(now.getTime() - RETENTION_MS).toISOString();
  await database.deleteFrom('outbox').where('settledAt', '<', expiry).execute();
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
