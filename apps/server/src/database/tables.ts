import type { StoreTables } from '@phone-shop/domain';
import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AuthTables } from '../auth/tables';
import type { ImportTables } from '../imports/tables';
import type { MembershipTables } from '../memberships/tables';
import type { NotificationTables } from '../notifications/tables';
import type { SmsServerTables } from '../sms-confirmations/tables';
import type { SyncTables } from '../sync/tables';

export interface ServerTables
  extends
    StoreTables,
    AccountTables,
    AuthTables,
    MembershipTables,
    SmsServerTables,
    NotificationTables,
    ImportTables,
    SyncTables {}

export type ServerDatabase = Kysely<ServerTables>;
