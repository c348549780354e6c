import { DomainError } from '../errors';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_SIDE_PIXELS = 1600;

export const FILE_VARIANTS = ['file', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

export interface DocumentKey {
  storeId: string;
  documentId: string;
}

/** Returns the URL path that a member uploads the file to, or downloads a variant from. */
export function getDocumentUrlPath(
  { storeId, documentId }: DocumentKey,
  variant: FileVariant = 'file',
): string {
  return `/stores/${storeId}/documents/${documentId}/${variant}`;
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new DomainError('FILE_TOO_LARGE', `byteCount=${byteCount} exceeds ${MAX_FILE_BYTES}`);
  }
}
