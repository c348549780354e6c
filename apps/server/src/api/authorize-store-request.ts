import {
  assertPermission,
  validateInput,
  type QueryContext,
  type RequiredPermission,
} from '@phone-shop/domain';
import type { FastifyRequest } from 'fastify';
import { authenticateRequest, getSessionMembershipOrThrow } from '../auth/sessions';
import type { ServerContext } from '../server-context';
import { storeInputSchema } from './trpc';

/** Requires `permission` in the store that an HTTP route's `storeId` parameter names. */
export async function authorizeStoreRequest(
  server: ServerContext,
  request: FastifyRequest,
  permission: RequiredPermission,
): Promise<QueryContext> {
  const session = await authenticateRequest(server, request.headers.authorization);
  const { storeId } = validateInput(storeInputSchema, request.params);
  const membership = getSessionMembershipOrThrow(session, storeId);
  assertPermission(membership, permission);
  return { database: server.database, storeId, membership };
}
