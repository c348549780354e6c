import { MAX_PENDING_ROW_COUNT, type PullPage, type RowIds } from '@phone-shop/domain';
import { sql } from 'kysely';
import { applyPull, stageRows } from './apply-pull';
import { hasQueuedMutation, requeueAfterRestore } from './replica/outbox';
import { findStoreState } from './replica/store-state';
import { revokeLostAccess } from './revoke-lost-access';
import { discardPartialPull, refreshOutboxState, type SyncContext } from './sync-context';

async function listPendingRows(
  { database, syncedColumns }: SyncContext,
  storeId: string,
): Promise<RowIds[]> {
  const selections = [...syncedColumns.keys()].map(
    (tableName) => sql`
      select ${sql.lit(tableName)} as tableName, group_concat(id) as ids
      from ${sql.table(tableName)} where storeId = ${storeId} and version is null`,
  );
  const { rows } = await sql<{
    tableName: string;
    ids: string | null;
  }>`${sql.join(selections, sql` union all `)}`.execute(database);
  return rows.flatMap(({ tableName, ids }) => (ids ? [{ tableName, ids: ids.split(',') }] : []));
}

async function stagePage(context: SyncContext, storeId: string, page: PullPage): Promise<void> {
  const { isReload, totalRowCount, rowCount } = context.partialPulls.get(storeId) ?? {
    ...page,
    rowCount: 0,
  };
  await stageRows(context.database, storeId, page.tables);

  const newRowCount = page.tables.reduce((total, { rows }) => total + rows.length, rowCount);
  context.partialPulls.set(storeId, {
    storeEpoch: page.storeEpoch,
    cursor: page.cursor,
    isReload,
    totalRowCount,
    rowCount: newRowCount,
  });
  if (totalRowCount) {
    const progress = Math.min(1, newRowCount / totalRowCount);
    context.state.setState(({ loadProgress }) => ({
      loadProgress: { ...loadProgress, [storeId]: progress },
    }));
  }
}

/** Requests the store's next page. Returns true once the replica equals the server's state. */
export async function pullNextPage(context: SyncContext, storeId: string): Promise<boolean> {
  const partialPull = context.partialPulls.get(storeId);
  const start = partialPull ?? (await findStoreState(context.database, storeId));
  const pendingRows = await listPendingRows(context, storeId);
  // A reload replaces every row, so it needs no list of pending rows.
  const exceedsPendingLimit = pendingRows.flatMap(({ ids }) => ids).length > MAX_PENDING_ROW_COUNT;
  const mustStartReload = exceedsPendingLimit && !partialPull?.isReload;

  const response = await context.transport.pull({
    storeId,
    storeEpoch: start?.storeEpoch ?? null,
    cursor: mustStartReload ? null : (start?.cursor ?? null),
    pendingRows: exceedsPendingLimit ? [] : pendingRows,
  });
  if (response.status === 'store_restored') {
    await discardPartialPull(context, storeId);
    await requeueAfterRestore(context.database, storeId, response.storeEpoch);
    await refreshOutboxState(context);
    return false;
  }

  await revokeLostAccess(context, storeId, response.membership);
  if (response.isReload || !partialPull) {
    await discardPartialPull(context, storeId);
  }
  if (response.cursor.position) {
    await stagePage(context, storeId, response);
    return false;
  }

  const isReload = response.isReload || Boolean(partialPull?.isReload);
  const isApplied = await applyPull(context, {
    storeId,
    lastPage: response,
    isReload,
    pendingRows,
  });
  return isApplied && !(await hasQueuedMutation(context.database, storeId));
}
