import { DomainError, type ErrorCode } from '@phone-shop/domain';
import {
  getNextBatch,
  recordFailure,
  recordOutcomes,
  requeueAfterRestore,
  type OutboxEntry,
} from './replica/outbox';
import { findStoreState } from './replica/store-state';
import { refreshOutboxState, type SyncContext } from './sync-context';

// Any other error is transient: the batch stays queued and is retried without a limit.
const PERSISTENT_ERROR_CODES: ErrorCode[] = [
  'INTERNAL_ERROR',
  'INVALID_INPUT',
  'PAYLOAD_TOO_LARGE',
  'FORBIDDEN',
];

function isPersistentError(error: unknown): error is DomainError {
  return error instanceof DomainError && PERSISTENT_ERROR_CODES.includes(error.code);
}

/** Returns false if the server was restored, which changes the head of the queue. */
async function sendBatch(
  context: SyncContext,
  storeId: string,
  batch: OutboxEntry[],
): Promise<boolean> {
  const storeState = await findStoreState(context.database, storeId);
  const response = await context.transport.push({
    storeId,
    storeEpoch: storeState?.storeEpoch ?? '',
    mutations: batch.map(({ id, name, inputJson, occurredAt }) => ({
      id,
      name,
      occurredAt,
      input: JSON.parse(inputJson) as unknown,
    })),
  });

  if (response.status === 'store_restored') {
    await requeueAfterRestore(context.database, storeId, response.storeEpoch);
    context.partialPulls.delete(storeId);
    return false;
  }
  await recordOutcomes(context.database, response.outcomes, context.getNow());
  return true;
}

/** Sends a failing batch one mutation at a time, to count the failure against its cause. */
async function sendIndividually(
  context: SyncContext,
  storeId: string,
  batch: OutboxEntry[],
): Promise<void> {
  for (const entry of batch) {
    try {
      const isProcessed = await sendBatch(context, storeId, [entry]);
      if (!isProcessed) {
        return;
      }
    } catch (error) {
      const hasLeftQueue =
        isPersistentError(error) && (await recordFailure(context.database, entry, error.code));
      if (!hasLeftQueue) {
        throw error;
      }
    }
  }
}

/** Sends the next batch of the store's outbox. Returns false if the outbox was empty. */
async function pushNextBatch(
  context: SyncContext,
  storeId: string,
  maxSequenceNumber: number,
): Promise<boolean> {
  const batch = await getNextBatch(context.database, storeId);
  if (!batch[0] || batch[0].sequenceNumber > maxSequenceNumber) {
    return false;
  }
  try {
    await sendBatch(context, storeId, batch);
  } catch (error) {
    if (!isPersistentError(error)) {
      throw error;
    }
    await sendIndividually(context, storeId, batch);
  } finally {
    await refreshOutboxState(context);
  }
  return true;
}

/** Sends the mutations queued so far. Later ones wait, so continuous scanning cannot starve pulls. */
export async function pushOutbox(context: SyncContext, storeId: string): Promise<void> {
  const { maxSequenceNumber } = await context.database
    .selectFrom('outbox')
    .select(({ fn }) => fn.max<number | null>('sequenceNumber').as('maxSequenceNumber'))
    .executeTakeFirstOrThrow();

  let hasSentBatch = true;
  while (hasSentBatch) {
    hasSentBatch = await pushNextBatch(context, storeId, maxSequenceNumber ?? 0);
  }
}
