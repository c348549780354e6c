import {
  DomainError,
  executeMutation,
  getCreationColumns,
  isMutationName,
  type ErrorCode,
  type MutationOutcome,
  type PushRequest,
  type PushResponse,
  type QueuedMutation,
} from '@phone-shop/domain';
import { sql } from 'kysely';
import type { Session } from '../auth/sessions';
import { getMembershipOrThrow } from '../memberships/membership-records';
import { writeNotifications } from '../notifications/write-notifications';
import type { ServerContext } from '../server-context';
import { loadOutcomes, saveOutcomes } from './mutation-outcomes';
import { createMutationContext, type ServerMutationContext } from './run-store-mutation';
import { lockStore } from './store-lock';

/** Keeps the whole input for the author and the owners, because money has already changed hands. */
async function rejectMutation(
  context: ServerMutationContext,
  mutation: QueuedMutation,
  errorCode: ErrorCode,
): Promise<MutationOutcome> {
  await context.database
    .insertInto('rejectedMutation')
    .values({
      ...getCreationColumns(context),
      id: mutation.id,
      operationName: mutation.name,
      inputJson: JSON.stringify(mutation.input ?? {}),
      errorCode,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  context.publishEvent({
    type: 'mutation_rejected',
    mutationId: mutation.id,
    operationName: mutation.name,
  });
  return { mutationId: mutation.id, status: 'rejected', errorCode };
}

async function applyInSavepoint(
  context: ServerMutationContext,
  mutation: QueuedMutation,
): Promise<MutationOutcome> {
  if (!isMutationName(mutation.name)) {
    return rejectMutation(context, mutation, 'INVALID_INPUT');
  }
  await sql`savepoint mutation`.execute(context.transaction);
  try {
    const result = await executeMutation(context, mutation.name, mutation.input);
    await sql`release savepoint mutation`.execute(context.transaction);
    return { mutationId: mutation.id, status: 'applied', result };
  } catch (error) {
    if (!(error instanceof DomainError) || error.code === 'SERVICE_UNAVAILABLE') {
      throw error;
    }
    await sql`rollback to savepoint mutation`.execute(context.transaction);
    context.events.length = 0;
    return rejectMutation(context, mutation, error.code);
  }
}

/** Applies a phone's queued mutations in order, each at most once, in one transaction. */
export function pushMutations(
  server: ServerContext,
  session: Session,
  request: PushRequest,
): Promise<PushResponse> {
  return server.database.transaction().execute(async (transaction) => {
    const lock = await lockStore(transaction, request.storeId, session.id);
    const { status, ...membership } = await getMembershipOrThrow(
      transaction,
      request.storeId,
      session.userId,
    );
    if (request.storeEpoch !== lock.storeEpoch) {
      return { status: 'store_restored', storeEpoch: lock.storeEpoch };
    }

    const outcomes = await loadOutcomes(
      lock,
      request.mutations.map(({ id }) => id),
    );
    const newOutcomes: MutationOutcome[] = [];
    for (const mutation of request.mutations) {
      if (outcomes.has(mutation.id)) {
        continue;
      }
      const context = createMutationContext(server, lock, membership, mutation);
      const outcome =
        status === 'active'
          ? await applyInSavepoint(context, mutation)
          : await rejectMutation(context, mutation, 'MEMBERSHIP_REMOVED');
      await writeNotifications(server, context);
      outcomes.set(mutation.id, outcome);
      newOutcomes.push(outcome);
    }
    await saveOutcomes(lock, newOutcomes);
    return {
      status: 'processed',
      outcomes: request.mutations.flatMap(({ id }) => outcomes.get(id) ?? []),
    };
  });
}
