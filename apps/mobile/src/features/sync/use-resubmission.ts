import type { MutationInput, MutationName, MutationOutput } from '@phone-shop/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRunMutation } from '../../data';
import { parseMutationInput, useUnsavedMutations } from './use-unsaved-mutations';

interface Resubmission<Name extends MutationName> {
  /** The rejected input that the form starts from, or null for a new entry. */
  rejectedInput: MutationInput<Name> | null;
  saveMutation: (
    input: MutationInput<Name>,
  ) => Promise<MutationOutput<Name> & { mutationId: string }>;
}

/**
 * Lets a form edit the mutation named by the route's `rejectedMutationId`. Saving runs it under a
 * new id at its original time, and dismisses the rejection.
 */
export function useResubmission<Name extends MutationName>(name: Name): Resubmission<Name> {
  const { rejectedMutationId } = useLocalSearchParams<{ rejectedMutationId?: string }>();
  const runMutation = useRunMutation();
  // The list is already cached by the "Needs attention" screen, which opened the form.
  const [mutation] = useState(useUnsavedMutations()?.find(({ id }) => id === rejectedMutationId));

  return {
    rejectedInput: mutation ? parseMutationInput(mutation, name) : null,
    async saveMutation(input) {
      const output = await runMutation(name, input, mutation?.createdAt);
      if (mutation) {
        await runMutation('rejectedMutations.dismiss', { rejectedMutationId: mutation.id });
      }
      return output;
    },
  };
}
