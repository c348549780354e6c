import type { CountTables } from '@phone-shop/domain';
import type { SyncPolicies } from './sync-policy';

// A count holds list prices and no costs, so every member receives all of it.
export const countPolicies: SyncPolicies<CountTables> = {
  countMissingDevice: {
    columns: ['countId', 'deviceId', 'listPriceKurus', 'stockedAt', 'deletedAt'],
  },
  countScan: {
    columns: [
      'countId',
      'code',
      'matchKey',
      'result',
      'deviceId',
      'listPriceKurus',
      'createdBy',
      'createdAt',
      'deletedAt',
    ],
  },
  stockCount: {
    columns: [
      'status',
      'notCountedCount',
      'notCountedValueKurus',
      'createdBy',
      'createdAt',
      'finishedAt',
    ],
  },
};
