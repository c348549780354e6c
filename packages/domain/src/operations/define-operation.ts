import type { RequiredPermission } from '../memberships/permissions';
import type { MutationContext, QueryContext } from './context';
import type { InputSchema } from './schemas';

export interface Query<Input, Output> {
  permission: RequiredPermission;
  input: InputSchema<Input>;
  runQuery(context: QueryContext, input: Input): Promise<Output>;
}

/** The server records a mutation's result to answer a repeated request, so it holds only ids. */
export type MutationResult = Record<string, string>;

export interface Mutation<Input, Output extends MutationResult> {
  permission: RequiredPermission;
  input: InputSchema<Input>;
  applyMutation(context: MutationContext, input: Input): Promise<Output>;
}

export function defineQuery<Input, Output>(query: Query<Input, Output>): Query<Input, Output> {
  return query;
}

export function defineMutation<Input, Output extends MutationResult>(
  mutation: Mutation<Input, Output>,
): Mutation<Input, Output> {
  return mutation;
}
