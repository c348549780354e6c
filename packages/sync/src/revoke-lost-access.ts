import { hasPermission, PERMISSIONS, type Membership } from '@phone-shop/domain';
import { clearCachedResponses } from './replica/cache';
import { publishReload, type SyncContext } from './sync-context';

function hasLostAccess(previous: Membership, current: Membership): boolean {
  return (['owner', ...PERMISSIONS] as const).some(
    (permission) => hasPermission(previous, permission) && !hasPermission(current, permission),
  );
}

/**
 * Removes the permissions that `current` lacks without waiting for the reload, which a long download
 * or a queued mutation can postpone. Queries redact by membership, so the old rows are then hidden.
 * An added permission waits for the reload, which brings its rows.
 */
export async function revokeLostAccess(
  context: SyncContext,
  storeId: string,
  current: Membership,
): Promise<void> {
  const previous = context.state.getState().memberships[storeId];
  if (!previous || !hasLostAccess(previous, current)) {
    return;
  }

  const permissions = current.permissions.filter((name) => hasPermission(previous, name));
  const membership = { ...current, permissions };
  await context.database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('storeState')
      .set({ membershipJson: JSON.stringify(membership), cursorJson: null })
      .where('storeId', '=', storeId)
      .execute();
    await clearCachedResponses(transaction);
  });
  publishReload(context, storeId, membership);
}
