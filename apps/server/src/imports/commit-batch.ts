import { getBusinessDate, requireRow, type ImportSettings } from '@phone-shop/domain';
import type { ServerContext } from '../server-context';
import { parseBatch } from '../spreadsheets/read-spreadsheet';
import { runStoreMutation, type StoreAccess } from '../sync/run-store-mutation';
import { createRowClassifier, IMPORTERS } from './classify-rows';
import { getBatchOrThrow, getSheetsOrThrow } from './upload-records';

interface CommitRequest extends ImportSettings {
  uploadId: string;
  commitId: string;
  batchIndex: number;
}

/** Classifies the batch again under the store lock, because the store can change after a preview. */
export async function commitBatch(
  server: ServerContext,
  access: StoreAccess,
  { uploadId, commitId, batchIndex, ...settings }: CommitRequest,
): Promise<{ addedCount: number }> {
  const { sheetIndex, kind } = settings;
  const sheets = await getSheetsOrThrow(server, access.storeId, uploadId);
  const sheet = requireRow(sheets[sheetIndex], `sheetIndex=${sheetIndex}`);
  const classifyRows = createRowClassifier(sheet, settings, getBusinessDate(server.clock.getNow()));
  const batchKey = { uploadId, sheetIndex, batchIndex };

  return runStoreMutation(server, access, async (context) => {
    const batch = await getBatchOrThrow(context.transaction, batchKey);
    if (batch.commitId === commitId) {
      return { addedCount: batch.addedCount };
    }

    const { accepted } = await classifyRows(context, parseBatch(batch.rowsJson));
    const items = accepted.map(({ item }) => item);
    if (items.length > 0) {
      await IMPORTERS[kind].insertItems(context, items);
    }
    await context.transaction
      .updateTable('importBatch')
      .set({ commitId, addedCount: items.length })
      .where((builder) => builder.and(batchKey))
      .execute();
    return { addedCount: items.length };
  });
}
