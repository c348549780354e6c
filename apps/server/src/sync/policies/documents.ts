import { selectVisibleFileName, type DocumentTables } from '@phone-shop/domain';
import type { SyncPolicies } from './sync-policy';

export const documentPolicies: SyncPolicies<DocumentTables> = {
  document: {
    columns: [
      'type',
      'mimeType',
      'deviceId',
      'customerId',
      'transactionId',
      'requiredPermission',
      'publicPurchaseId',
      'uploadedAt',
      'createdBy',
      'createdAt',
      'deletedAt',
    ],
    redactedColumns: { fileName: selectVisibleFileName },
  },
};
