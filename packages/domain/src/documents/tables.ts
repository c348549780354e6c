import type { SyncedRow } from '../operations/synced-row';
import type { Timestamp } from '../values/period';

export const DOCUMENT_TYPES = ['photo', 'id', 'invoice', 'warranty', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** The stored formats. The server converts every accepted image to JPEG. */
export const DOCUMENT_MIME_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type DocumentMimeType = (typeof DOCUMENT_MIME_TYPES)[number];

export interface DocumentRow extends SyncedRow {
  type: DocumentType;
  mimeType: DocumentMimeType;
  /** The name of a picked file. Redacted for a member who may not open the file. */
  fileName: string | null;
  deviceId: string | null;
  customerId: string | null;
  transactionId: string | null;
  /** What opening the file requires. Every member sees that the document exists. */
  requiredPermission: 'member' | 'viewFinance' | 'viewIdDocuments';
  /** The photo is public while this equals the device's `purchaseId`, which a new cycle changes. */
  publicPurchaseId: string | null;
  /** Null until the server has stored the file. */
  uploadedAt: Timestamp | null;
  createdBy: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface DocumentTables {
  document: DocumentRow;
}
