import {
  assertPermission,
  DomainError,
  executeMutation,
  mutations,
  type MutationName,
  type MutationResult,
  type QueuedMutation,
} from '@phone-shop/domain';
import { createNotMemberError } from '../memberships/membership-records';
import { writeNotifications } from '../notifications/write-notifications';
import type { ServerContext } from '../server-context';
import { commitWrites, type WriteScope } from './group-commit';
import { createMutationContext, type StoreAccess } from './run-store-mutation';

type DirectMutation = QueuedMutation & { name: MutationName };

async function applyMutationOnce(
  server: ServerContext,
  { lock, member: { status, ...membership }, outcomes }: WriteScope,
  mutation: DirectMutation,
): Promise<MutationResult> {
  if (status !== 'active') {
    throw createNotMemberError(lock.storeId);
  }
  assertPermission(membership, mutations[mutation.name].permission);

  const outcome = outcomes.get(mutation.id);
  if (outcome?.status === 'rejected') {
    throw new DomainError(outcome.errorCode, `mutationId=${mutation.id} was already rejected`);
  }
  if (outcome) {
    return outcome.result;
  }

  const context = createMutationContext(server, lock, membership, mutation);
  const result = await executeMutation(context, mutation.name, mutation.input);
  await writeNotifications(server, context);
  outcomes.set(mutation.id, { mutationId: mutation.id, status: 'applied', result });
  return result;
}

/** Applies one API call. The caller receives a refusal, so, unlike a pushed one, it is not kept. */
export function applyDirectMutation(
  server: ServerContext,
  { storeId, userId }: Omit<StoreAccess, 'permission'>,
  mutation: DirectMutation,
): Promise<MutationResult> {
  return commitWrites(server.pool, {
    storeId,
    userId,
    mutationIds: [mutation.id],
    applyWrites: (scope) => applyMutationOnce(server, scope, mutation),
  });
}
