import { randomUUID } from 'node:crypto';
import { requireRow } from '@phone-shop/domain';
import type { ServerDatabase } from '../database/tables';
import type { ServerContext } from '../server-context';
import type { ParsedSheet } from '../spreadsheets/read-spreadsheet';
import { describeSheet, type StoredSheet } from './describe-sheet';
import type { ImportBatchRow } from './tables';

const UPLOAD_LIFETIME_MS = 2 * 60 * 60_000;

type BatchKey = Pick<ImportBatchRow, 'uploadId' | 'sheetIndex' | 'batchIndex'>;

/** Replaces the user's previous upload to the store, and returns the id of the new one. */
export async function saveUpload(
  server: ServerContext,
  owner: { storeId: string; createdBy: string },
  sheets: ParsedSheet[],
): Promise<string> {
  const uploadId = randomUUID();
  const expiresAt = new Date(server.clock.getNow().getTime() + UPLOAD_LIFETIME_MS).toISOString();
  const storedSheets: StoredSheet[] = [];
  for (const sheet of sheets) {
    storedSheets.push(await describeSheet(sheet));
  }

  await server.database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('importUpload')
      .where((builder) => builder.and(owner))
      .execute();
    await transaction
      .insertInto('importUpload')
      .values({ ...owner, id: uploadId, sheetsJson: JSON.stringify(storedSheets), expiresAt })
      .execute();
    for (const [sheetIndex, { serializedBatches }] of sheets.entries()) {
      for (const [batchIndex, rowsJson] of serializedBatches.entries()) {
        await transaction
          .insertInto('importBatch')
          .values({ uploadId, sheetIndex, batchIndex, rowsJson, addedCount: 0 })
          .execute();
      }
    }
  });
  return uploadId;
}

export async function getSheetsOrThrow(
  server: ServerContext,
  storeId: string,
  uploadId: string,
): Promise<StoredSheet[]> {
  const upload = await server.database
    .selectFrom('importUpload')
    .select('sheetsJson')
    .where('storeId', '=', storeId)
    .where('id', '=', uploadId)
    .where('expiresAt', '>', server.clock.getNow().toISOString())
    .executeTakeFirst();
  return JSON.parse(requireRow(upload, `uploadId=${uploadId}`).sheetsJson) as StoredSheet[];
}

/** Does not check the store. The caller has called `getSheetsOrThrow` for the upload. */
export async function getBatchOrThrow(
  database: ServerDatabase,
  key: BatchKey,
): Promise<ImportBatchRow> {
  const batch = await database
    .selectFrom('importBatch')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return requireRow(batch, `batchIndex=${key.batchIndex} of uploadId=${key.uploadId}`);
}
