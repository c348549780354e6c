import type { Timestamp } from '@phone-shop/domain';

interface ImportUploadRow {
  id: string;
  storeId: string;
  /** An array of `StoredSheet`. */
  sheetsJson: string;
  createdBy: string;
  expiresAt: Timestamp;
}

export interface ImportBatchRow {
  uploadId: string;
  sheetIndex: number;
  batchIndex: number;
  /** An array of `SheetRow`. */
  rowsJson: string;
  /** The id and the result of the batch's last commit, which answer a repeated request. */
  commitId: string | null;
  addedCount: number;
}

export interface ImportTables {
  importUpload: ImportUploadRow;
  importBatch: ImportBatchRow;
}
