import type { StoreTables } from '@phone-shop/domain';
import type { SyncPolicies } from './sync-policy';

export const smsConfirmationPolicies = {
  smsConfirmation: {
    columns: [
      'purchaseId',
      'customerId',
      'identifier',
      'phone',
      'status',
      'sendCount',
      'attemptCount',
      'sentAt',
      'expiresAt',
      'verifiedAt',
      'createdBy',
      'createdAt',
    ],
  },
} satisfies Partial<SyncPolicies<StoreTables>>;
