import { randomUUID } from 'node:crypto';
import {
  executeQuery,
  idSchema,
  timestampSchema,
  validateInput,
  type MutationName,
  type MutationResult,
  type QueryName,
} from '@phone-shop/domain';
import { authenticateRequest, getSessionMembershipOrThrow } from '../auth/sessions';
import { applyDirectMutation } from '../sync/apply-direct-mutation';
import { storeInputSchema, type RequestContext } from './trpc';

const mutationEnvelopeSchema = storeInputSchema.shape({
  mutationId: idSchema,
  occurredAt: timestampSchema,
});

/** `rawInput` is the input of the shared query, with `storeId` added. */
export async function callQuery(
  { server, authorizationHeader }: RequestContext,
  name: QueryName,
  rawInput: unknown,
): Promise<unknown> {
  const session = await authenticateRequest(server, authorizationHeader);
  const { storeId, ...input } = validateInput(storeInputSchema, rawInput);
  const membership = getSessionMembershipOrThrow(session, storeId);
  return executeQuery({ database: server.database, storeId, membership }, name, input);
}

/** `applyDirectMutation` checks the membership and the permission under the store lock. */
export async function callMutation(
  { server, authorizationHeader }: RequestContext,
  name: MutationName,
  rawInput: unknown,
): Promise<MutationResult> {
  const { userId } = await authenticateRequest(server, authorizationHeader);
  const {
    storeId,
    mutationId = randomUUID(),
    occurredAt = server.clock.getNow().toISOString(),
    ...input
  } = validateInput(mutationEnvelopeSchema, rawInput);
  const mutation = { id: mutationId, name, input, occurredAt };
  return applyDirectMutation(server, { storeId, userId }, mutation);
}
