import { DomainError, type DocumentKey, type FileVariant } from '@phone-shop/domain';
import type { ServerContext } from '../server-context';
import { decryptFile, encryptFile } from './encryption';

function getDirectoryPath({ storeId, documentId }: DocumentKey): string {
  return `${storeId}/${documentId}`;
}

function throwStorageError(cause: unknown): never {
  throw new DomainError('SERVICE_UNAVAILABLE', 'Document storage is unavailable', { cause });
}

export async function writeDocumentFile(
  { config, fileStorage }: ServerContext,
  key: DocumentKey,
  variant: FileVariant,
  content: Buffer,
): Promise<void> {
  const path = `${getDirectoryPath(key)}/${variant}`;
  await fileStorage
    .writeFile(path, encryptFile(config.secret, path, content))
    .catch(throwStorageError);
}

export async function readDocumentFile(
  { config, fileStorage }: ServerContext,
  key: DocumentKey,
  variant: FileVariant,
): Promise<Buffer> {
  const path = `${getDirectoryPath(key)}/${variant}`;
  const content = await fileStorage.readFile(path).catch(throwStorageError);
  if (!content) {
    throw new DomainError('NOT_FOUND', `documentId=${key.documentId} has no variant=${variant}`);
  }
  return decryptFile(config.secret, path, content);
}

export function deleteDocumentFiles(
  { fileStorage }: ServerContext,
  key: DocumentKey,
): Promise<void> {
  return fileStorage.deleteDirectory(getDirectoryPath(key));
}
