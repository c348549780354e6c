import type { ServerContext } from '../server-context';
import type { ServerMutationContext } from '../sync/run-store-mutation';

export async function writeNotifications(
  _server: ServerContext,
  _context: ServerMutationContext,
): Promise<void> {}
