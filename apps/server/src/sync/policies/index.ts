import type { StoreTables, SyncedTableName } from '@phone-shop/domain';
import { accessoryPolicies } from './accessories';
import { countPolicies } from './counts';
import { documentPolicies } from './documents';
import { smsConfirmationPolicies } from './sms-confirmations';
import type { SyncPolicies } from './sync-policy';
import { tradingPolicies } from './trading';

export const SYNC_POLICIES: SyncPolicies<StoreTables> = {
  ...tradingPolicies,
  ...accessoryPolicies,
  ...countPolicies,
  ...documentPolicies,
  ...smsConfirmationPolicies,
};

/** In code-unit order, which is the table order of a pull. */
export const SYNCED_TABLE_NAMES = (Object.keys(SYNC_POLICIES) as SyncedTableName[]).sort();
