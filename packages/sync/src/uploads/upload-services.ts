import type { DocumentKey } from '@phone-shop/domain';

/** Holds files until the server has them. They survive a restart, and the system never evicts them. */
export interface UploadStorage {
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  readFile(name: string): Promise<Uint8Array>;
  /** Also succeeds if the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

export interface FileTransfer {
  bytes: Uint8Array;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Rejects with a `DomainError`. A network failure has the code `SERVICE_UNAVAILABLE`. */
export type UploadTransport = (key: DocumentKey, transfer: FileTransfer) => Promise<void>;
