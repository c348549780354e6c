import {
  DomainError,
  executeMutation,
  type MutationName,
  type MutationResult,
  type Timestamp,
} from '@phone-shop/domain';
import { sql, type RawBuilder } from 'kysely';
import type { ReplicaDatabase } from './replica/tables';
import { createQueryContext, refreshOutboxState, type SyncContext } from './sync-context';
import { TableTrackingPlugin } from './table-tracking-plugin';

interface LocalMutation {
  name: MutationName;
  inputJson: string;
  /** Defaults to now. */
  occurredAt?: Timestamp;
}

type LocalResult = MutationResult & { mutationId: string };

/**
 * A phone whose clock is behind must not date an action before a purchase or sale that it already
 * shows. A count would otherwise classify the device by its earlier state.
 */
function selectCurrentTime(context: SyncContext, storeId: string): RawBuilder<Timestamp> {
  return sql`max(${context.getNow().toISOString()}, coalesce(
    (select max(statusChangedAt) from device where storeId = ${storeId} and deletedAt is null), ''
  ))`;
}

/** A repeated row id is a `CONFLICT`, as on the server. SQLite drivers report it only as text. */
function throwMutationError(cause: unknown): never {
  if (String(cause).includes('UNIQUE constraint failed')) {
    throw new DomainError('CONFLICT', 'The mutation violates a unique constraint', { cause });
  }
  throw cause;
}

function insertOutboxEntry(
  context: SyncContext,
  transaction: ReplicaDatabase,
  storeId: string,
  { name, inputJson, occurredAt }: LocalMutation,
): Promise<{ mutationId: string; occurredAt: Timestamp }> {
  return transaction
    .insertInto('outbox')
    .values({
      id: context.createId(),
      storeId,
      name,
      inputJson,
      occurredAt: occurredAt ?? selectCurrentTime(context, storeId),
      status: 'queued',
      failureCount: 0,
    })
    .returning(['id as mutationId', 'occurredAt'])
    .executeTakeFirstOrThrow();
}

/** Applies the mutations to the replica and appends them to the outbox, in one transaction. */
export async function runLocalMutations(
  context: SyncContext,
  storeId: string,
  mutations: LocalMutation[],
): Promise<LocalResult[]> {
  const writeTracker = new TableTrackingPlugin('write');
  const results: LocalResult[] = [];

  await context.database
    .transaction()
    .execute(async (transaction) => {
      for (const mutation of mutations) {
        const entry = await insertOutboxEntry(context, transaction, storeId, mutation);
        const mutationContext = {
          ...createQueryContext(context, transaction.withPlugin(writeTracker), storeId),
          ...entry,
          version: null,
          publishEvent: () => undefined,
        };
        // Parsing the JSON drops undefined fields, so the phone runs exactly what the server will.
        const input: unknown = JSON.parse(mutation.inputJson);
        const output: MutationResult = await executeMutation(mutationContext, mutation.name, input);
        results.push({ mutationId: entry.mutationId, ...output });
      }
    })
    .catch(throwMutationError);

  context.publishChange({ storeId, tableNames: writeTracker.tableNames, isReload: false });
  await refreshOutboxState(context);
  return results;
}
