import {
  DomainError,
  executeMutation,
  getCreationColumns,
  isMutationName,
  redactRejectedInput,
  type ErrorCode,
  type MutationOutcome,
  type PushRequest,
  type PushResponse,
  type QueuedMutation,
} from '@phone-shop/domain';
import { sql } from 'kysely';
import type { Session } from '../auth/session-loader';
import { writeNotifications } from '../notifications/write-notifications';
import type { ServerContext } from '../server-context';
import { commitWrites, type WriteScope } from './group-commit';
import { createMutationContext, type ServerMutationContext } from './run-store-mutation';

// Keeps a removed member from filling the owners' list of rejected mutations.
const MAX_REMOVED_MEMBER_REJECTION_COUNT = 1000;

type ApplyMutation = (
  context: ServerMutationContext,
  mutation: QueuedMutation,
) => Promise<MutationOutcome>;

function isRejection(error: unknown): error is DomainError {
  return error instanceof DomainError && error.code !== 'SERVICE_UNAVAILABLE';
}

/** Keeps the whole input for the author and the owners, because money has already changed hands. */
async function rejectMutation(
  context: ServerMutationContext,
  mutation: QueuedMutation,
  errorCode: ErrorCode,
): Promise<MutationOutcome> {
  const input = await redactRejectedInput(context, mutation.name, mutation.input ?? {});
  await context.database
    .insertInto('rejectedMutation')
    .values({
      ...getCreationColumns(context),
      id: mutation.id,
      operationName: mutation.name,
      inputJson: JSON.stringify(input),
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

async function applyOrThrow(
  context: ServerMutationContext,
  mutation: QueuedMutation,
): Promise<MutationOutcome> {
  if (!isMutationName(mutation.name)) {
    throw new DomainError('INVALID_INPUT', `name=${mutation.name} is not a mutation`);
  }
  const result = await executeMutation(context, mutation.name, mutation.input);
  return { mutationId: mutation.id, status: 'applied', result };
}

async function applyInSavepoint(
  context: ServerMutationContext,
  mutation: QueuedMutation,
): Promise<MutationOutcome> {
  await sql`savepoint mutation`.execute(context.transaction);
  try {
    const outcome = await applyOrThrow(context, mutation);
    await sql`release savepoint mutation`.execute(context.transaction);
    return outcome;
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await sql`rollback to savepoint mutation`.execute(context.transaction);
    context.events.length = 0;
    return rejectMutation(context, mutation, error.code);
  }
}

async function hasReachedRejectionLimit({ lock, member }: WriteScope): Promise<boolean> {
  const { rejectionCount } = await lock.transaction
    .selectFrom('rejectedMutation')
    .select(({ fn }) => fn.countAll<number>().as('rejectionCount'))
    .where('storeId', '=', lock.storeId)
    .where('createdBy', '=', member.userId)
    .where('errorCode', '=', 'MEMBERSHIP_REMOVED')
    .executeTakeFirstOrThrow();
  return rejectionCount >= MAX_REMOVED_MEMBER_REJECTION_COUNT;
}

async function applyPush(
  server: ServerContext,
  scope: WriteScope,
  request: PushRequest,
  applyMutation: ApplyMutation,
): Promise<PushResponse> {
  const { lock, outcomes } = scope;
  const { status, ...membership } = scope.member;
  if (request.storeEpoch !== lock.storeEpoch) {
    return { status: 'store_restored', storeEpoch: lock.storeEpoch };
  }

  const isOverLimit = status !== 'active' && (await hasReachedRejectionLimit(scope));
  for (const mutation of request.mutations) {
    if (isOverLimit || outcomes.has(mutation.id)) {
      continue;
    }
    const context = createMutationContext(server, lock, membership, mutation);
    const outcome =
      status === 'active'
        ? await applyMutation(context, mutation)
        : await rejectMutation(context, mutation, 'MEMBERSHIP_REMOVED');
    await writeNotifications(server, context);
    outcomes.set(mutation.id, outcome);
  }
  // A mutation over the limit is answered but not stored. An error would make the phone retry it,
  // and so delay the erasure of the store from that phone.
  return {
    status: 'processed',
    outcomes: request.mutations.map(
      ({ id }) =>
        outcomes.get(id) ?? { mutationId: id, status: 'rejected', errorCode: 'MEMBERSHIP_REMOVED' },
    ),
  };
}

/** Applies a phone's queued mutations in order, each at most once, in one transaction. */
export async function pushMutations(
  server: ServerContext,
  session: Session,
  request: PushRequest,
): Promise<PushResponse> {
  function commitPush(applyMutation: ApplyMutation): Promise<PushResponse> {
    return commitWrites(server.pool, {
      storeId: request.storeId,
      userId: session.userId,
      originSessionId: session.id,
      mutationIds: request.mutations.map(({ id }) => id),
      applyWrites: (scope) => applyPush(server, scope, request, applyMutation),
    });
  }

  // A savepoint costs two round trips and rejections are rare, so the first attempt uses none.
  try {
    return await commitPush(applyOrThrow);
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    return commitPush(applyInSavepoint);
  }
}
