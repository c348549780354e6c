import { DomainError, updateRow, type StoreDocument } from '@phone-shop/domain';
import { enqueueJob } from '../jobs/job';
import type { ServerContext } from '../server-context';
import { runStoreMutation } from '../sync/run-store-mutation';
import { convertUpload } from './convert-upload';
import { writeDocumentFile } from './document-files';
import { deleteDocumentFilesJob } from './jobs';

async function isDocumentDeleted(server: ServerContext, documentId: string): Promise<boolean> {
  const document = await server.database
    .selectFrom('document')
    .select('id')
    .where('id', '=', documentId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return document === undefined;
}

/** Stores the document's file, and only then marks it as uploaded. A repeated upload is ignored. */
export async function storeUpload(
  server: ServerContext,
  userId: string,
  { id: documentId, storeId, mimeType, uploadedAt }: StoreDocument,
  content: Buffer,
): Promise<void> {
  if (uploadedAt !== null) {
    return;
  }
  const key = { storeId, documentId };
  const { file, thumbnail } = await convertUpload(content, mimeType);
  await writeDocumentFile(server, key, 'file', file);
  if (thumbnail) {
    await writeDocumentFile(server, key, 'thumbnail', thumbnail);
  }

  // The job of a concurrent deletion may have run before the files were written.
  if (await isDocumentDeleted(server, documentId)) {
    await enqueueJob(server.database, deleteDocumentFilesJob, key);
    throw new DomainError('NOT_FOUND', `documentId=${documentId} was deleted during the upload`);
  }
  await runStoreMutation(server, { storeId, userId, permission: 'member' }, (context) =>
    updateRow(context, 'document', documentId, { uploadedAt: context.occurredAt }),
  );
}
