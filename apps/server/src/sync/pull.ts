import type {
  Membership,
  PullCursor,
  PullPage,
  PullRequest,
  PullResponse,
  RowIds,
  TableRows,
} from '@phone-shop/domain';
import { createNotMemberError, getMembershipOrThrow } from '../memberships/membership-records';
import type { ServerContext } from '../server-context';
import { SYNCED_TABLE_NAMES } from './policies';
import {
  countVisibleRows,
  listChangedRowKeys,
  readVisibleRows,
  type PullScope,
} from './visible-rows';

export const PULL_PAGE_SIZE = 2000;

function getAccessEpoch({ role, permissions }: Membership): string {
  return [role, ...permissions.toSorted()].join(',');
}

async function readPage(
  scope: PullScope,
  cursor: PullCursor,
  pendingRows: RowIds[],
): Promise<{ tables: TableRows[]; position: PullCursor['position'] }> {
  const keys = await listChangedRowKeys(scope, cursor, PULL_PAGE_SIZE);
  const position = keys[PULL_PAGE_SIZE - 1] ?? null;
  // The phone drops its pending rows when it applies the last page, so only that page needs them.
  const requestedRows = position ? [] : pendingRows;

  const tables: TableRows[] = [];
  for (const tableName of SYNCED_TABLE_NAMES) {
    const ids = [
      ...keys.filter((key) => key.tableName === tableName).map((key) => key.id),
      ...requestedRows.filter((rows) => rows.tableName === tableName).flatMap((rows) => rows.ids),
    ];
    if (ids.length > 0) {
      tables.push(await readVisibleRows(scope, tableName, ids));
    }
  }
  return { tables, position };
}

/** Reads one page of the store's changes from a single snapshot. */
export function pullChanges(
  server: ServerContext,
  userId: string,
  request: PullRequest,
): Promise<PullResponse> {
  const { storeId } = request;
  return server.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (snapshot) => {
      const { status, ...membership } = await getMembershipOrThrow(snapshot, storeId, userId);
      const store = await snapshot
        .selectFrom('store')
        .select(['version', 'epoch'])
        .where('id', '=', storeId)
        .executeTakeFirstOrThrow();
      if (request.storeEpoch !== null && request.storeEpoch !== store.epoch) {
        return { status: 'store_restored', storeEpoch: store.epoch };
      }
      // A former member also learns of a restore, so that their lost mutations are listed.
      if (status !== 'active') {
        throw createNotMemberError(storeId);
      }

      const scope = { snapshot, storeId, membership };
      const accessEpoch = getAccessEpoch(membership);
      const validCursor = request.cursor?.accessEpoch === accessEpoch ? request.cursor : null;
      const cursor = validCursor ?? { accessEpoch, version: 0, position: null };
      const { tables, position } = await readPage(scope, cursor, request.pendingRows);
      const isReload = validCursor === null;
      return {
        status: 'page',
        storeEpoch: store.epoch,
        membership,
        isReload,
        tables,
        cursor: { accessEpoch, version: position ? cursor.version : store.version, position },
        totalRowCount: isReload && position ? await countVisibleRows(scope) : null,
      } satisfies PullPage;
    });
}
