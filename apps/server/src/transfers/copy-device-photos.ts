import {
  deriveId,
  DomainError,
  FILE_VARIANTS,
  getCreationColumns,
  insertRow,
  type DocumentKey,
  type DocumentRow,
  type MutationContext,
} from '@phone-shop/domain';
import { readDocumentFile, writeDocumentFile } from '../documents/document-files';
import type { ServerContext } from '../server-context';

/** One store of a transfer, with the id that the device has in it. */
interface DeviceContext extends MutationContext {
  deviceId: string;
}

/** Includes deleted photos. */
function listUploadedPhotos({
  database,
  storeId,
  deviceId,
}: DeviceContext): Promise<DocumentRow[]> {
  return database
    .selectFrom('document')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('deviceId', '=', deviceId)
    .where('type', '=', 'photo')
    .where('mimeType', '=', 'image/jpeg')
    .where('uploadedAt', 'is not', null)
    .execute();
}

async function getPurchaseId({ database, deviceId }: DeviceContext): Promise<string> {
  const { purchaseId } = await database
    .selectFrom('device')
    .select('purchaseId')
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return purchaseId;
}

/** Returns false if a file is missing or corrupt, which must not block the transfer permanently. */
async function copyFiles(
  server: ServerContext,
  sourceKey: DocumentKey,
  destinationKey: DocumentKey,
): Promise<boolean> {
  try {
    for (const variant of FILE_VARIANTS) {
      const content = await readDocumentFile(server, sourceKey, variant);
      await writeDocumentFile(server, destinationKey, variant, content);
    }
    return true;
  } catch (err) {
    if (err instanceof DomainError && err.code === 'SERVICE_UNAVAILABLE') {
      throw err;
    }
    server.logger.warn({ err }, 'A transfer skipped an unreadable photo');
    return false;
  }
}

/** Copies the uploaded photos that `destination` has never had. A public photo stays public. */
export async function copyDevicePhotos(
  server: ServerContext,
  source: DeviceContext,
  destination: DeviceContext,
): Promise<void> {
  const sourcePurchaseId = await getPurchaseId(source);
  const destinationPurchaseId = await getPurchaseId(destination);
  // A copy keeps `createdAt`, which identifies the photo when the device returns to a store.
  const knownTimestamps = (await listUploadedPhotos(destination)).map(({ createdAt }) => createdAt);
  const newPhotos = (await listUploadedPhotos(source)).filter(
    ({ createdAt, deletedAt }) => deletedAt === null && !knownTimestamps.includes(createdAt),
  );

  for (const photo of newPhotos) {
    const copyId = deriveId(photo.id, destination.deviceId);
    const isCopied = await copyFiles(
      server,
      { storeId: source.storeId, documentId: photo.id },
      { storeId: destination.storeId, documentId: copyId },
    );
    if (isCopied) {
      await insertRow(destination, 'document', {
        ...photo,
        ...getCreationColumns(destination),
        id: copyId,
        deviceId: destination.deviceId,
        transactionId: null,
        publicPurchaseId:
          photo.publicPurchaseId === sourcePurchaseId ? destinationPurchaseId : null,
        createdAt: photo.createdAt,
      });
    }
  }
}
