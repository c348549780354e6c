import { assertPermission } from '../memberships/permissions';
import type { MutationContext, QueryContext } from './context';
import type { Mutation, MutationResult, Query } from './define-operation';
import {
  mutations,
  queries,
  type MutationName,
  type MutationOutput,
  type QueryName,
  type QueryOutput,
} from './registry';
import { validateInput } from './schemas';

export async function executeQuery<Name extends QueryName>(
  context: QueryContext,
  name: Name,
  input: unknown,
): Promise<QueryOutput<Name>> {
  const query: Query<unknown, unknown> = queries[name];
  assertPermission(context.membership, query.permission);
  const output = await query.runQuery(context, validateInput(query.input, input));
  return output as QueryOutput<Name>;
}

export async function executeMutation<Name extends MutationName>(
  context: MutationContext,
  name: Name,
  input: unknown,
): Promise<MutationOutput<Name>> {
  const mutation: Mutation<unknown, MutationResult> = mutations[name];
  assertPermission(context.membership, mutation.permission);
  const output = await mutation.applyMutation(context, validateInput(mutation.input, input));
  return output as MutationOutput<Name>;
}
