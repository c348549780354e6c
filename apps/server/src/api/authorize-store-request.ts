import {
  assertPermission,
  validateInput,
  type QueryContext,
  type RequiredPermission,
  type SyncedTableName,
} from '@phone-shop/domain';
import type { FastifyRequest } from 'fastify';
import { authenticateRequest } from '../auth/sessions';
import { getActiveMembershipOrThrow } from '../memberships/membership-records';
import type { ServerContext } from '../server-context';
import { storeInputSchema } from './trpc';

/** Requires `permission` in the store that an HTTP route's `storeId` parameter names. */
export async function authorizeStoreRequest(
  server: ServerContext,
  request: FastifyRequest,
  permission: RequiredPermission,
): Promise<QueryContext> {
  const { userId } = await authenticateRequest(server, request.headers.authorization);
  const { storeId } = validateInput(storeInputSchema, request.params);
  const membership = await getActiveMembershipOrThrow(server.database, storeId, userId);
  assertPermission(membership, permission);
  return { database: server.database.$pickTables<SyncedTableName>(), storeId, membership };
}
