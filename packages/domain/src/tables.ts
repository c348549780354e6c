import type { AccessoryTables } from './accessories/tables';
import type { AliasRow } from './aliases/tables';
import type { AuditEntryRow } from './audit/tables';
import type { CashMovementRow } from './cash/tables';
import type { CountTables } from './counts/tables';
import type { CustomerRow } from './customers/tables';
import type { DeviceRow } from './devices/tables';
import type { DocumentTables } from './documents/tables';
import type { MemberProfileRow } from './memberships/tables';
import type { ReceivableRow } from './receivables/tables';
import type { RejectedMutationRow } from './rejected-mutations/tables';
import type { SmsConfirmationTables } from './sms-confirmations/tables';
import type { DeviceTransactionRow } from './transactions/tables';

/** The tables that exist both in PostgreSQL and in the phone's replica. */
export interface StoreTables
  extends AccessoryTables, CountTables, DocumentTables, SmsConfirmationTables {
  alias: AliasRow;
  auditEntry: AuditEntryRow;
  cashMovement: CashMovementRow;
  customer: CustomerRow;
  device: DeviceRow;
  deviceTransaction: DeviceTransactionRow;
  memberProfile: MemberProfileRow;
  receivable: ReceivableRow;
  rejectedMutation: RejectedMutationRow;
}

export type SyncedTableName = keyof StoreTables;
