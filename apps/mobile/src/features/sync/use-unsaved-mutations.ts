import {
  mutations,
  validateInput,
  type ErrorCode,
  type MutationInput,
  type MutationName,
  type Timestamp,
} from '@phone-shop/domain';
import { useAccount, useLocalQuery, useSyncState } from '../../data';

/** A mutation that the server rejected or repeatedly failed on. */
export interface UnsavedMutation {
  id: string;
  status: 'rejected' | 'failed';
  operationName: string;
  inputJson: string;
  errorCode: ErrorCode;
  memberName: string | null;
  createdAt: Timestamp;
}

/** Returns undefined while the replica is being read. */
export function useUnsavedMutations(): UnsavedMutation[] | undefined {
  const { user } = useAccount();
  const failedMutations = useSyncState((state) => state.failedMutations);
  const rejectedMutations = useLocalQuery('rejectedMutations.list', {}).data;
  return (
    rejectedMutations && [
      ...failedMutations.map(({ id, name, inputJson, errorCode, occurredAt }) => ({
        id,
        status: 'failed' as const,
        operationName: name,
        inputJson,
        errorCode: errorCode ?? 'INTERNAL_ERROR',
        memberName: user.name,
        createdAt: occurredAt,
      })),
      ...rejectedMutations.map((mutation) => ({ ...mutation, status: 'rejected' as const })),
    ]
  );
}

/** Returns the mutation's input if it is a valid input of the operation `name`, or null. */
export function parseMutationInput<Name extends MutationName>(
  mutation: UnsavedMutation,
  name: Name,
): MutationInput<Name> | null {
  if (mutation.operationName !== name) {
    return null;
  }
  try {
    return validateInput<MutationInput<Name>>(
      mutations[name].input,
      JSON.parse(mutation.inputJson),
    );
  } catch {
    return null;
  }
}
