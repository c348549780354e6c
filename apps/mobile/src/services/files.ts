import type { FileTransfer, UploadStorage } from '@phone-shop/sync';

/** The picker's temporary copy is already deleted, so `bytes` is the app's only copy. */
export interface PickedFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface FileUploadRequest extends FileTransfer {
  url: string;
  headers: Record<string, string>;
}

export interface FileServices {
  /** Returns null if the user cancels. Rejects with `FILE_TOO_LARGE` above `MAX_FILE_BYTES`. */
  pickFile: (options: { mimeTypes: string[] }) => Promise<PickedFile | null>;
  /** Returns JPEG images of at most `MAX_IMAGE_SIDE_PIXELS`, and none if the user cancels. */
  pickImages: (source: 'camera' | 'gallery') => Promise<Uint8Array[] | 'permission_denied'>;
  /** Sends a PUT request. Unlike `fetch`, it reports progress. Rejects on a network failure. */
  uploadFile: (request: FileUploadRequest) => Promise<{ status: number; body: string }>;
  uploadStorage: UploadStorage;
  /** Deletes the copies that were written for the share sheet. */
  deleteSharedFiles: () => void;
}
