import type { AuditRecordType } from '../audit/tables';

/** A fact that a mutation reports to the server. The server turns events into notifications. */
export type DomainEvent =
  | { type: 'device_purchased'; deviceId: string; deviceName: string }
  | { type: 'device_sold'; deviceId: string; deviceName: string; priceKurus: number }
  | {
      type: 'record_deleted';
      recordType: AuditRecordType;
      recordName: string;
      auditEntryId: string;
    }
  | { type: 'mutation_rejected'; mutationId: string; operationName: string }
  | { type: 'count_finished'; countId: string; countedCount: number; notCountedCount: number }
  | { type: 'sms_failed'; deviceId: string; deviceName: string }
  | { type: 'invitation_sent'; membershipId: string; inviteEmail: string }
  | { type: 'invitation_accepted'; membershipId: string };

export const NOTIFICATION_TARGET_TYPES = [
  'device',
  'count',
  'audit_entry',
  'rejected_mutation',
  'invitation',
  'membership',
  'notification_list',
] as const;

/** The record that a tap on a notification opens. */
export interface NotificationTarget {
  storeId: string;
  targetType: (typeof NOTIFICATION_TARGET_TYPES)[number];
  targetId: string;
}
