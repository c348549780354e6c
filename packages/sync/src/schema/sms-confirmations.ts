import { buildSyncedTableSql } from './synced-table';

export const smsConfirmationSchemaSql = `
  ${buildSyncedTableSql(
    'smsConfirmation',
    `purchaseId text, customerId text, identifier text, phone text, status text, sendCount integer,
    attemptCount integer, sentAt text, expiresAt text, verifiedAt text, createdBy text,
    createdAt text`,
  )}
  create index smsConfirmation_purchase on smsConfirmation (storeId, purchaseId);
  create index smsConfirmation_customer on smsConfirmation (storeId, customerId);
`;
