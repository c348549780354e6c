import type { MutationInput, MutationName, MutationOutput, Timestamp } from '@phone-shop/domain';
import { useConnection } from './account-context';
import { useCurrentStore } from './store-context';

export type RunMutation = <Name extends MutationName>(
  name: Name,
  input: MutationInput<Name>,
  occurredAt?: Timestamp,
) => Promise<MutationOutput<Name> & { mutationId: string }>;

/** Returns a function that applies a mutation to the current store's replica and queues it. */
export function useRunMutation(): RunMutation {
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  return (name, input, occurredAt) => syncClient.runMutation(storeId, name, input, occurredAt);
}
