import {
  DomainError,
  executeMutation,
  mutations,
  type MutationName,
  type MutationResult,
  type QueuedMutation,
} from '@phone-shop/domain';
import type { ServerContext } from '../server-context';
import { loadOutcomes, saveOutcomes } from './mutation-outcomes';
import { runStoreMutation, type StoreAccess } from './run-store-mutation';

/** Applies one API call. The caller receives a refusal, so, unlike a pushed one, it is not kept. */
export function applyDirectMutation(
  server: ServerContext,
  caller: Omit<StoreAccess, 'permission'>,
  mutation: QueuedMutation & { name: MutationName },
): Promise<MutationResult> {
  const access = { ...caller, permission: mutations[mutation.name].permission };
  return runStoreMutation(
    server,
    access,
    async (context) => {
      const outcome = (await loadOutcomes(context, [mutation.id])).get(mutation.id);
      if (outcome?.status === 'rejected') {
        throw new DomainError(outcome.errorCode, `mutationId=${mutation.id} was already rejected`);
      }
      if (outcome) {
        return outcome.result;
      }
      const result = await executeMutation(context, mutation.name, mutation.input);
      await saveOutcomes(context, [{ mutationId: mutation.id, status: 'applied', result }]);
      return result;
    },
    mutation,
  );
}
