import { getCreationColumns, type MutationContext } from '../operations/context';
import { insertRow } from '../operations/rows';
import { deriveId } from '../operations/synced-row';
import type { AuditChange, AuditEntryRow, AuditRecordType, AuditValue } from './tables';

export interface AuditedRecord {
  recordType: AuditRecordType;
  recordId: string;
  recordName: string;
  deviceId?: string | null;
}

async function insertAuditEntry(
  context: MutationContext,
  action: AuditEntryRow['action'],
  record: AuditedRecord,
  changes: AuditChange[],
): Promise<string> {
  const id = deriveId(context.mutationId, `audit/${record.recordId}`);
  await insertRow(context, 'auditEntry', {
    ...getCreationColumns(context),
    ...record,
    id,
    action,
    changesJson: JSON.stringify(changes),
  });
  return id;
}

/** Records each field of `newValues` that differs from `previousValues`. */
export async function recordUpdate<Field extends string>(
  context: MutationContext,
  record: AuditedRecord,
  previousValues: Record<NoInfer<Field>, AuditValue>,
  newValues: Partial<Record<Field, AuditValue>>,
): Promise<void> {
  const changes = (Object.keys(newValues) as Field[]).flatMap((field) => {
    const previousValue = previousValues[field];
    const newValue = newValues[field];
    return newValue === undefined || newValue === previousValue
      ? []
      : [{ field, previousValue, newValue }];
  });
  if (changes.length > 0) {
    await insertAuditEntry(context, 'updated', record, changes);
  }
}

export async function recordDeletion(
  context: MutationContext,
  record: AuditedRecord,
  amountKurus: number | null = null,
): Promise<void> {
  const changes =
    amountKurus === null
      ? []
      : [{ field: 'amountKurus', previousValue: amountKurus, newValue: null }];
  const auditEntryId = await insertAuditEntry(context, 'deleted', record, changes);
  const { recordType, recordName } = record;
  context.publishEvent({ type: 'record_deleted', recordType, recordName, auditEntryId });
}
